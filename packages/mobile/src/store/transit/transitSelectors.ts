// Reads the current transit trip.

import { createSelector } from '@reduxjs/toolkit';
import { computeDistanceMeters } from '../../helpers/geo';
import {
  findParticipant,
  getDestinationPoint,
} from '../../helpers/outings/participants';
import { summarizeProgress } from '../../helpers/transit/instructions';
import type { TransitProgress } from '../../helpers/transit/progress';
import { applyTimeZone } from '../../helpers/transit/regionTime';
import { estimateArrivalTimeMs } from '../../helpers/transit/timetableProgress';
import { getProgress } from '../../helpers/transit/tracking';
import type {
  TransitTarget,
  TransitTrip,
} from '../../helpers/transit/transitTrip';
import { selectOuting } from '../outings/outingSelectors';
import {
  selectFormatters,
  selectTranslator,
} from '../preferences/preferenceSelectors';
import {
  selectIsSessionActive,
  selectUserId,
} from '../session/sessionSelectors';
import { selectOutingShare } from '../sharing/sharingSelectors';
import type { RootState } from '../types';

export function selectTransitTrip(state: RootState): TransitTrip | null {
  return selectIsSessionActive(state) ? state.transit.trip : null;
}

export function selectHasTransitTrip(
  state: RootState,
  target: TransitTarget
): boolean {
  const trip = selectTransitTrip(state);
  return (
    trip?.outingId === target.outingId &&
    computeDistanceMeters(trip.destination, target.destination) === 0
  );
}

export function selectTransitProgress(state: RootState): TransitProgress {
  return getProgress(state.transit);
}

export function selectIsProgressEstimated(state: RootState): boolean {
  return state.transit.estimated !== null;
}

export const selectTransitFormatters = createSelector(
  [selectFormatters, selectTransitTrip],
  (formatters, trip) =>
    trip ? applyTimeZone(formatters, trip.timeZone) : formatters
);

export const selectTransitArrivalTimeMs = createSelector(
  [selectTransitTrip, selectTransitProgress],
  (trip, progress) => trip && estimateArrivalTimeMs(trip.legs, progress)
);

export const selectTransitSummary = createSelector(
  [
    selectTransitTrip,
    selectTransitProgress,
    selectTranslator,
    selectTransitFormatters,
  ],
  (trip, progress, t, formatters) =>
    trip && summarizeProgress(trip, progress, t, formatters)
);

/** The end of a share does not count: the rider still needs the get-off alert. */
export function selectIsTransitTripObsolete(state: RootState): boolean {
  const trip = selectTransitTrip(state);
  const userId = selectUserId(state);
  if (!trip || !userId) {
    return false;
  }
  const sharedTrip = selectOutingShare(state, trip.outingId)?.trip;
  if (sharedTrip) {
    return (
      sharedTrip.travelMode !== 'transit' ||
      computeDistanceMeters(getDestinationPoint(sharedTrip), trip.destination) >
        0
    );
  }
  const outing = selectOuting(state, trip.outingId);
  return (
    outing !== undefined &&
    findParticipant(outing, userId)?.status === 'arrived'
  );
}
