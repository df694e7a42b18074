// The SOS screen while the user's SOS is active: who has it, and the way to end it.
import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { isSosShareOpen } from '../../helpers/sos/sosEvents';
import { describeOwnSosSharing } from '../../helpers/sos/sosText';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { SosResponse } from '../../services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOwnFix } from '../../store/location/locationSlice';
import { selectIsGranted } from '../../store/permissions/permissionsSlice';
import { sosCountdownStarted } from '../../store/sos/sosSlice';
import { resolveOwnSos } from '../../store/sos/sosThunks';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Notice } from '../common/Notice';
import { ScreenLayout } from '../common/ScreenLayout';
import { PermissionNotice } from '../permissions/PermissionNotice';
import { EmergencyActions } from './EmergencyActions';
import { SosHeadline } from './SosHeadline';
import { SosRecipientCard } from './SosRecipientCard';

interface SentSosViewProps {
  sos: SosResponse;
}

export function SentSosView({ sos }: SentSosViewProps): ReactElement {
  const wording = useWordingContext();
  const { t, nowMs } = wording;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isLocationGranted = useAppSelector(state =>
    selectIsGranted(state, 'location')
  );
  // The sender gets no position event for a later fix of their own.
  const hasLocation = useAppSelector(
    state => sos.locatedAt !== null || selectOwnFix(state) !== null
  );
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ScreenLayout
      title={t('sos.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <EmergencyActions />
          <Button
            label={t('sos.safe.action')}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <SosHeadline
        icon={Siren}
        tone="danger"
        title={t('sos.sent.title')}
        detail={
          hasLocation
            ? describeOwnSosSharing(sos, wording)
            : t('sos.locationUnavailable')
        }
      />
      {!isSosShareOpen(sos, nowMs) && (
        <Button
          label={t('sos.sent.sendAgain')}
          variant="emergency"
          onPress={() => dispatch(sosCountdownStarted())}
        />
      )}
      <SosRecipientCard recipients={sos.recipients} />
      <PermissionNotice name="location" message={t('sos.locationDenied')} />
      {isLocationGranted && <PermissionNotice name="backgroundLocation" />}
      <Notice tone="neutral" message={t('sos.deliveryLimit')} />
      {isConfirming && (
        <ConfirmationSheet
          title={t('sos.safe.title')}
          message={t('sos.safe.message')}
          confirmLabel={t('sos.end.action')}
          isDestructive={false}
          onConfirm={() => dispatch(resolveOwnSos(sos))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
