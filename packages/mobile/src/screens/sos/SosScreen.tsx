// Sends an SOS: the hold, the countdown, the wait for the server, then delivery per member.
import type { ReactElement } from 'react';
import { SentSosView } from '../../components/sos/SentSosView';
import { SosCountdownView } from '../../components/sos/SosCountdownView';
import { SosHoldView } from '../../components/sos/SosHoldView';
import { UnsentSosView } from '../../components/sos/UnsentSosView';
import { useOwnPoint } from '../../hooks/location/useOwnPoint';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectOwnActiveSos,
  selectUnsentSos,
} from '../../store/sos/sosSelectors';
import { unsentSosCancelled } from '../../store/sos/sosSlice';

export function SosScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const unsentSos = useAppSelector(selectUnsentSos);
  const activeSos = useAppSelector(selectOwnActiveSos);
  // Reads a fix now, so that the SOS and the SMS have one.
  useOwnPoint();

  function handleCancel(): void {
    dispatch(unsentSosCancelled());
  }

  if (unsentSos === null) {
    return activeSos ? <SentSosView sos={activeSos} /> : <SosHoldView />;
  }
  return unsentSos.countdownSeconds > 0 ? (
    <SosCountdownView
      remainingSeconds={unsentSos.countdownSeconds}
      onCancel={handleCancel}
    />
  ) : (
    <UnsentSosView error={unsentSos.error} onCancel={handleCancel} />
  );
}
