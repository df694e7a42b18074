// Where guidance leads: an outing's destination, or the latest location of an SOS's sender.

import type { ReactElement } from 'react';
import { isStale } from '../../helpers/outings/participantProgress';
import { getSosLocation } from '../../helpers/sos/sosEvents';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import { selectGuidedSos } from '../../store/guidance/guidanceSelectors';
import type { GuidedTrip } from '../../store/guidance/guidanceSlice';
import { useAppSelector } from '../../store/hooks';
import { DestinationMarker } from '../map/DestinationMarker';
import { UserMarker } from '../map/UserMarker';

interface GuidedDestinationMarkerProps {
  trip: GuidedTrip;
}

export function GuidedDestinationMarker({
  trip,
}: GuidedDestinationMarkerProps): ReactElement {
  const { t, nowMs } = useWordingContext();
  const sos = useAppSelector(selectGuidedSos);
  const location = sos && getSosLocation(sos);

  return sos && location ? (
    <UserMarker
      user={sos.user}
      point={location}
      caption={t('sos.symbol')}
      isStale={isStale(location.locatedAt, nowMs)}
    />
  ) : (
    <DestinationMarker point={trip.destination} name={trip.destinationName} />
  );
}
