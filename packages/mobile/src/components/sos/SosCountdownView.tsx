// The SOS screen during the seconds in which the user can still cancel.
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../config/time';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useBackButton } from '../../hooks/common/useBackButton';
import { useRingProgress } from '../../hooks/sos/useRingProgress';
import { SOS_COUNTDOWN_SECONDS } from '../../store/sos/sosSlice';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ScreenLayout } from '../common/ScreenLayout';
import { SosRing } from './SosRing';

interface SosCountdownViewProps {
  remainingSeconds: number;
  onCancel(): void;
}

export function SosCountdownView({
  remainingSeconds,
  onCancel,
}: SosCountdownViewProps): ReactElement {
  const { t } = useTranslation();
  const { progress, animateProgress } = useRingProgress(
    remainingSeconds / SOS_COUNTDOWN_SECONDS
  );
  useAnnouncement(t('sos.countdown.announcement'));

  useEffect(
    () =>
      animateProgress(
        (remainingSeconds - 1) / SOS_COUNTDOWN_SECONDS,
        SECOND_MS
      ),
    [animateProgress, remainingSeconds]
  );

  // There is no way back, since leaving could be mistaken for cancelling.
  useBackButton(() => {});

  return (
    <ScreenLayout
      title={t('sos.title')}
      footer={<Button label={t('sos.cancel')} onPress={onCancel} />}
    >
      <View style={styles.countdown}>
        <SosRing label={String(remainingSeconds)} progress={progress} />
        <AppText variant="sheetTitle" isCentered>
          {t('sos.countdown.title')}
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: spacing.md },
});
