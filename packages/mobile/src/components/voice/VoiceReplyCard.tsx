// Shows what can be said while the microphone listens, then the reply for a few seconds.

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../config/time';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { replyChanged } from '../../store/voice/voiceSlice';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../map/FloatingCard';

const REPLY_DURATION_MS = 5 * SECOND_MS;

export function VoiceReplyCard(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isListening, reply } = useAppSelector(state => state.voice);

  useEffect(() => {
    if (reply !== null) {
      const timer = setTimeout(
        () => dispatch(replyChanged(null)),
        REPLY_DURATION_MS
      );
      return () => clearTimeout(timer);
    }
  }, [dispatch, reply]);

  if (!isListening && reply === null) {
    return null;
  }

  return (
    <FloatingCard style={styles.card}>
      <AppText variant="cardTitle">
        {isListening ? t('voice.listening') : reply}
      </AppText>
      {isListening && (
        <AppText variant="secondary">{t('voice.examples')}</AppText>
      )}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: spacing.xs },
});
