// A decorative line icon in a palette colour.
import type { LucideIcon } from 'lucide-react-native';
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
  /** For icons that point along the reading direction, such as chevrons. */
  isMirrored?: boolean;
}

const STROKE_WIDTH = 1.75;

export function Icon({
  glyph: Glyph,
  color = 'text',
  size = sizes.icon,
  isMirrored = false,
}: IconProps): ReactElement {
  const palette = usePalette();
  const isFlipped = useIsRightToLeft() && isMirrored;
  return (
    <View aria-hidden style={isFlipped && styles.flipped}>
      <Glyph color={palette[color]} size={size} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  flipped: { transform: [{ scaleX: -1 }] },
});
