// Whether the phone's text size is too large for side-by-side labels on a small screen.
import { useWindowDimensions } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/tokens';

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
