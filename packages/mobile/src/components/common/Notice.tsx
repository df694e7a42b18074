// A tinted inline message, with the action that resolves it.
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconGlyph;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  tone = 'warning',
  icon = tone === 'warning' || tone === 'danger' ? TriangleAlert : Info,
  action,
  style,
}: NoticeProps): ReactElement {
  const palette = usePalette();
  const { foreground, tint } = TONE_COLORS[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: palette[tint] }, style]}
    >
      <Icon glyph={icon} color={foreground} size={sizes.smallIcon} />
      <View style={styles.content}>
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          variant="secondary"
          color={foreground}
        >
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText
              variant="row"
              color={foreground}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.notice,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { fontWeight: '600', textDecorationLine: 'underline' },
});
