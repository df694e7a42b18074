// The state of an SOS in large type, with one line of detail.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { AppText } from '../common/AppText';
import type { IconGlyph } from '../common/Icon';
import { IconTile } from '../common/IconTile';

interface SosHeadlineProps {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  detail: string;
}

export function SosHeadline({
  icon,
  tone,
  title,
  detail,
}: SosHeadlineProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.headline}>
      <IconTile glyph={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="screenTitle"
          color={TONE_COLORS[tone].foreground}
        >
          {title}
        </AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
