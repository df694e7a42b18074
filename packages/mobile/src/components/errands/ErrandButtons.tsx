// The user's actions on one errand, and the reason for a refusal.

import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  listErrandActions,
  type ErrandAction,
} from '../../helpers/errands/errandActions';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useSession } from '../../hooks/session/useSession';
import type { ErrandResponse } from '../../services/api/generatedApi';
import { sendErrandAction } from '../../store/errands/errandThunks';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ErrorNotice } from '../common/ErrorNotice';

interface ErrandButtonsProps {
  errand: ErrandResponse;
}

export function ErrandButtons({ errand }: ErrandButtonsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const actions = listErrandActions(errand, useSession().userId);
  const [pressedAction, setPressedAction] = useState<ErrandAction>();
  const submission = useAsyncAction(sendAction);
  // The tab stays mounted, so a refusal would otherwise be shown indefinitely.
  useFocusEffect(submission.clearError);

  function sendAction(action: ErrandAction): Promise<void> {
    return dispatch(sendErrandAction(errand.id, action));
  }

  function handlePress(action: ErrandAction): void {
    setPressedAction(action);
    if (action !== 'cancel') {
      submission.run(action);
    }
  }

  return (
    <>
      <ErrorNotice error={submission.error} />
      {actions.length > 0 && (
        <View style={styles.buttons}>
          {actions.map(action => (
            <Button
              key={action}
              label={t(`errands.actions.${action}`)}
              variant={action === 'cancel' ? 'destructive' : 'secondary'}
              isCompact
              isLoading={submission.isRunning && pressedAction === action}
              style={styles.button}
              onPress={() => handlePress(action)}
            />
          ))}
        </View>
      )}
      {pressedAction === 'cancel' && (
        <ConfirmationSheet
          {...t('errands.cancellation', { returnObjects: true })}
          onConfirm={() => sendAction('cancel')}
          onClose={() => setPressedAction(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
