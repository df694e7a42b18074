// The actions of a participant who has accepted and not yet arrived.
import { useState, type ReactElement } from 'react';
import { useEnsurePermission } from '../../context/PermissionPromptContext';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import {
  useDeclareArrivalMutation,
  type OutingResponse,
} from '../../services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsDenied } from '../../store/permissions/permissionsSlice';
import { selectOutingShare } from '../../store/sharing/sharingSelectors';
import { shareStopped } from '../../store/sharing/sharingSlice';
import { AppText } from '../common/AppText';
import { ButtonPair } from '../common/ButtonPair';
import { ErrorNotice } from '../common/ErrorNotice';
import { OutingNavigateButton } from '../guidance/OutingNavigateButton';
import { StartTripSheet } from '../sharing/StartTripSheet';
import { TransitTripButton } from '../transit/TransitTripButton';

interface TripActionsProps {
  outing: OutingResponse;
  isOnTheWay: boolean;
}

export function TripActions({
  outing,
  isOnTheWay,
}: TripActionsProps): ReactElement | null {
  const { t, formatters, nowMs } = useWordingContext();
  const dispatch = useAppDispatch();
  const ensurePermission = useEnsurePermission();
  const share = useAppSelector(state => selectOutingShare(state, outing.id));
  const isLocationDenied = useAppSelector(state =>
    selectIsDenied(state, 'location')
  );
  const [declareArrival, arrival] = useDeclareArrivalMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const preparation = useAsyncAction(async () => {
    if (await ensurePermission('location')) {
      await ensurePermission('backgroundLocation');
      setIsSheetOpen(true);
    }
  });
  const arrivalButton = {
    label: t('outings.declareArrival'),
    isLoading: arrival.isLoading,
    onPress: () => declareArrival(outing.id),
  };

  // A home trip ends with its share, also before the server knows of the stop.
  if (outing.isHomeTrip && !share) {
    return null;
  }
  if (nowMs < Date.parse(outing.opensAt)) {
    return (
      <AppText variant="secondary" isCentered>
        {t('outings.tripOpensAt', {
          time: formatters.formatDayAndTime(outing.opensAt, nowMs),
        })}
      </AppText>
    );
  }
  return (
    <>
      <ErrorNotice error={arrival.error ?? preparation.error} />
      <OutingNavigateButton outing={outing} placement="footer" />
      {share?.isSendingDevice && share.trip?.travelMode === 'transit' && (
        <TransitTripButton outing={outing} />
      )}
      {share ? (
        <ButtonPair
          secondary={arrivalButton}
          primary={{
            label: t('sharing.stop'),
            variant: 'destructive',
            onPress: () => dispatch(shareStopped(share.id)),
          }}
        />
      ) : (
        <ButtonPair
          secondary={arrivalButton}
          primary={{
            label: t(isOnTheWay ? 'sharing.shareAgain' : 'sharing.startTrip'),
            isDisabled: isLocationDenied,
            onPress: preparation.run,
          }}
        />
      )}
      {isSheetOpen && (
        <StartTripSheet outing={outing} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
