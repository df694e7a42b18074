// Why a message was not sent, with Try again and Delete. Nothing for any other message.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ThreadMessage } from '../../helpers/chat/threadMessages';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { entryRemoved } from '../../store/chat/outboxSlice';
import { retryMessage } from '../../store/chat/outboxThunks';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface FailedMessageActionsProps {
  message: ThreadMessage;
}

export function FailedMessageActions({
  message,
}: FailedMessageActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reason = useErrorMessage(message.error);

  if (reason === undefined) {
    return null;
  }
  return (
    <>
      <AppText
        role="alert"
        variant="detail"
        color="danger"
        style={styles.reason}
      >
        {t('chat.failureReason', { reason })}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label={t('chat.delete')}
          variant="destructive"
          isCompact
          onPress={() => dispatch(entryRemoved(message.id))}
        />
        <Button
          label={t('common.retry')}
          variant="secondary"
          isCompact
          onPress={() => dispatch(retryMessage(message))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { paddingVertical: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
});
