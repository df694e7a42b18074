// What a recipient does about an SOS: acknowledge it, call its sender and navigate to them.
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getSosLocation,
  isAwaitingAcknowledgement,
} from '../../helpers/sos/sosEvents';
import { getDisplayName } from '../../helpers/users';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useDialer } from '../../hooks/common/useDialer';
import { useSession } from '../../hooks/session/useSession';
import type { SosResponse } from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { acknowledgeSos } from '../../store/sos/sosThunks';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { SosNavigateButton } from '../guidance/SosNavigateButton';

interface SosAlertActionsProps {
  sos: SosResponse;
}

export function SosAlertActions({ sos }: SosAlertActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openDialer = useDialer();
  const { userId } = useSession();
  const acknowledgement = useAsyncAction(() =>
    dispatch(acknowledgeSos(sos.id))
  );
  const { phone } = sos.user;
  const location = getSosLocation(sos);
  return (
    <>
      <ErrorNotice error={acknowledgement.error} />
      <View style={styles.row}>
        {phone !== null && (
          <Button
            label={t('sos.alert.call')}
            accessibilityLabel={t('common.callUser', {
              name: getDisplayName(sos.user, t),
            })}
            icon={Phone}
            variant="secondary"
            onPress={() => openDialer(phone)}
            style={styles.rowAction}
          />
        )}
        {location && (
          <SosNavigateButton
            sos={sos}
            location={location}
            style={styles.rowAction}
          />
        )}
      </View>
      {isAwaitingAcknowledgement(sos, userId) && (
        <Button
          label={t('notifications.labels.actions.acknowledgeSos')}
          icon={Check}
          variant="emergency"
          isLoading={acknowledgement.isRunning}
          onPress={acknowledgement.run}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  rowAction: { flex: 1 },
});
