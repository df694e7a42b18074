// A decorative line icon in a palette colour.
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useIsRightToLeft } from '../../hooks/common/useLocale';
import type { ColorName } from '../../theme/palettes';
import { sizes } from '../../theme/tokens';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

const STROKE_WIDTH = 1.75;
/** These point along the reading direction, so Arabic mirrors them. */
const DIRECTIONAL_GLYPHS = [ChevronLeft, ChevronRight, LogOut, SendHorizontal];

export function Icon({
  glyph: Glyph,
  color = 'text',
  size = sizes.icon,
}: IconProps): ReactElement {
  const palette = usePalette();
  const isFlipped = useIsRightToLeft() && DIRECTIONAL_GLYPHS.includes(Glyph);
  return (
    <View aria-hidden style={isFlipped && styles.flipped}>
      <Glyph color={palette[color]} size={size} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  flipped: { transform: [{ scaleX: -1 }] },
});
