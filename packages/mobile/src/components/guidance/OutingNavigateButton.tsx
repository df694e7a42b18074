// Navigate on the Outing card: the main action of a driver or walker who is
// sharing, and a round button over the map for everyone else.

import type { ReactElement } from 'react';
import {
  findParticipant,
  getDestinationPoint,
} from '../../helpers/outings/participants';
import { useNavigateAction } from '../../hooks/guidance/useNavigateAction';
import { useSession } from '../../hooks/session/useSession';
import type { OutingResponse } from '../../services/api/generatedApi';
import { selectTravelMode } from '../../store/departures/departureSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectOutingShare } from '../../store/sharing/sharingSelectors';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface OutingNavigateButtonProps {
  outing: OutingResponse;
  placement: 'footer' | 'map';
}

export function OutingNavigateButton({
  outing,
  placement,
}: OutingNavigateButtonProps): ReactElement | null {
  const { userId } = useSession();
  const participant = findParticipant(outing, userId);
  const sharedTrip = useAppSelector(
    state => selectOutingShare(state, outing.id)?.trip
  );
  const travelMode = useAppSelector(
    state => sharedTrip?.travelMode ?? selectTravelMode(state, outing)
  );
  const action = useNavigateAction({
    source: { type: 'outing', id: outing.id },
    destination: getDestinationPoint(outing),
    destinationName: outing.destName,
    travelMode: travelMode === 'drive' ? 'drive' : 'walk',
  });

  if (sharedTrip && travelMode !== 'transit') {
    return placement === 'footer' ? <Button {...action} /> : null;
  }
  const isGoing =
    participant?.status === 'accepted' || participant?.status === 'on_the_way';
  return placement === 'map' && isGoing ? (
    <IconButton {...action} variant="floating" />
  ) : null;
}
