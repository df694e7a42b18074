// An icon on a tinted square, which leads a card or a row.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { radii, sizes } from '../../theme/tokens';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { Icon, type IconGlyph } from './Icon';

interface IconTileProps {
  glyph: IconGlyph;
  tone?: Tone;
}

export function IconTile({
  glyph,
  tone = 'accent',
}: IconTileProps): ReactElement {
  const palette = usePalette();
  const { foreground, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: palette[tint] }]}>
      <Icon glyph={glyph} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
