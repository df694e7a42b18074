// Keeps the guided trip in step with the outing or SOS that its destination comes from.

import { SECOND_MS } from '../../config/time';
import { isStationary } from '../../helpers/fixQuality';
import { computeDistanceMeters } from '../../helpers/geo';
import { findParticipant } from '../../helpers/outings/participants';
import { showBanner } from '../../services/banners';
import type { ListenerContext } from '../listenerContext';
import { selectTranslator } from '../preferences/preferenceSelectors';
import { selectUserId } from '../session/sessionSelectors';
import { selectSosEvents } from '../sos/sosSelectors';
import type { RootState } from '../types';
import { speakGuidance } from '../voice/speechThunks';
import {
  selectGuidedOuting,
  selectGuidedSos,
  selectGuidedTrip,
  selectIsGuiding,
  selectLatestDestination,
  selectRouteProgress,
} from './guidanceSelectors';
import { arrivalConfirmed, guidanceEnded } from './guidanceSlice';
import { requestRoute } from './guidanceThunks';

const MAX_DESTINATION_DRIFT_METERS = 100;
const MOVED_DESTINATION_INTERVAL_MS = 20 * SECOND_MS;

function selectHasDestinationChanged(state: RootState): boolean {
  const outing = selectGuidedOuting(state);
  const destination = selectGuidedTrip(state)?.destination;
  return (
    outing !== undefined &&
    selectIsGuiding(state) &&
    (outing.destLat !== destination?.lat || outing.destLng !== destination.lng)
  );
}

/** The outing's arrival radius can still hold a turn, so guidance continues until the user stops. */
function selectHasStoppedAfterArrival(state: RootState): boolean {
  const outing = selectGuidedOuting(state);
  const userId = selectUserId(state);
  const fix = selectRouteProgress(state)?.fix;
  if (!outing || !userId || !fix) {
    return false;
  }
  return (
    findParticipant(outing, userId)?.status === 'arrived' && isStationary(fix)
  );
}

function selectHasSosEnded(state: RootState): boolean {
  return (
    selectGuidedTrip(state)?.source.type === 'sos' &&
    selectSosEvents(state) !== undefined &&
    selectGuidedSos(state) === undefined
  );
}

function selectHasSosSenderMoved(state: RootState): boolean {
  const trip = selectGuidedTrip(state);
  const destination = selectLatestDestination(state);
  if (
    !trip ||
    !destination ||
    !selectGuidedSos(state) ||
    !selectIsGuiding(state)
  ) {
    return false;
  }
  return (
    computeDistanceMeters(trip.destination, destination) >
    MAX_DESTINATION_DRIFT_METERS
  );
}

export function startSourceListeners({
  dispatch,
  getState,
  repeatWhile,
  watchState,
}: ListenerContext): void {
  function endGuidance(reason: 'destinationChanged' | 'sosEnded'): void {
    const title = selectTranslator(getState())(`guidance.${reason}`);
    dispatch(guidanceEnded());
    dispatch(speakGuidance(title));
    showBanner({ title });
  }

  watchState(
    selectHasDestinationChanged,
    hasChanged => hasChanged && endGuidance('destinationChanged')
  );
  watchState(
    selectHasStoppedAfterArrival,
    hasStopped => hasStopped && dispatch(arrivalConfirmed())
  );

  watchState(
    selectHasSosEnded,
    hasEnded => hasEnded && endGuidance('sosEnded')
  );
  repeatWhile(selectHasSosSenderMoved, MOVED_DESTINATION_INTERVAL_MS, () => {
    const fix = selectRouteProgress(getState())?.fix;
    return fix && dispatch(requestRoute(fix, 'destinationMoved'));
  });
}
