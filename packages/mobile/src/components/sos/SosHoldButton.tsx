// Confirms an SOS with a 3-second hold. A screen reader's double tap confirms it at once.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SECOND_MS } from '../../config/time';
import { useRingProgress } from '../../hooks/sos/useRingProgress';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { SosRing } from './SosRing';

interface SosHoldButtonProps {
  onConfirm(): void;
}

const HOLD_DURATION_MS = 3 * SECOND_MS;
const RESET_DURATION_MS = 200;
/** The default of 10 would cancel the hold of someone who is running or shaking. */
const MAX_FINGER_DRIFT_POINTS = 100;

export function SosHoldButton({ onConfirm }: SosHoldButtonProps): ReactElement {
  const { t } = useTranslation();
  const { progress, animateProgress } = useRingProgress(0);
  const holdGesture = Gesture.LongPress()
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_FINGER_DRIFT_POINTS)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onTouchesDown(() => animateProgress(1, HOLD_DURATION_MS))
    .onStart(() => onConfirm())
    .onTouchesUp(() => animateProgress(0, RESET_DURATION_MS))
    .onFinalize(() => animateProgress(0, RESET_DURATION_MS));

  return (
    <View style={styles.container}>
      <GestureDetector gesture={holdGesture}>
        <View
          accessible
          role="button"
          aria-label={t('sos.hold.label')}
          accessibilityHint={t('sos.hold.accessibilityHint')}
          // TalkBack performs the action; VoiceOver calls onAccessibilityTap.
          accessibilityActions={[
            { name: 'activate', label: t('sos.hold.label') },
          ]}
          onAccessibilityAction={() => onConfirm()}
          onAccessibilityTap={() => onConfirm()}
        >
          <SosRing label={t('sos.symbol')} progress={progress} />
        </View>
      </GestureDetector>
      <AppText aria-hidden variant="sheetTitle" isCentered>
        {t('sos.hold.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.sm },
});
