// Reads the guided route and what remains of it.

import { createSelector } from '@reduxjs/toolkit';
import { getReliableHeading } from '../../helpers/fixQuality';
import type { GeoPoint } from '../../helpers/geo';
import {
  buildGuidedRoute,
  type Step,
} from '../../helpers/guidance/guidedRoute';
import { findNextIndex } from '../../helpers/guidance/offsetSearch';
import {
  buildTimeProfile,
  computeRemainingSeconds,
} from '../../helpers/guidance/remainingTime';
import { locateOffset } from '../../helpers/guidance/routeLine';
import type {
  RouteProgress,
  RouteStatus,
} from '../../helpers/guidance/routeProgress';
import { getSosLocation } from '../../helpers/sos/sosEvents';
import type {
  OutingResponse,
  RouteReport,
  SosResponse,
} from '../../services/api/generatedApi';
import { selectOuting } from '../outings/outingSelectors';
import { selectActiveSosEvents } from '../sos/sosSelectors';
import type { RootState } from '../types';
import type { GuidedTrip } from './guidanceSlice';

export interface DirectedPoint extends GeoPoint {
  heading: number | null;
}

/** A manoeuvre stays on the screen while it is being made. */
const STEP_COMPLETION_METERS = 10;
const NO_REPORTS: RouteReport[] = [];

export function selectGuidedTrip(state: RootState): GuidedTrip | null {
  return state.guidance.trip;
}

export function selectRouteProgress(state: RootState): RouteProgress | null {
  return state.guidance.progress;
}

export function selectRouteStatus(state: RootState): RouteStatus | undefined {
  return state.guidance.progress?.status;
}

export function selectOffsetMeters(state: RootState): number {
  return state.guidance.progress?.offsetMeters ?? 0;
}

export function selectIsGuiding(state: RootState): boolean {
  return state.guidance.trip !== null && selectRouteStatus(state) !== 'arrived';
}

/** Whether the phone's current position on the route is known. */
export function selectIsTracking(state: RootState): boolean {
  return (
    selectRouteStatus(state) === 'onRoute' && !state.guidance.hasLostSignal
  );
}

export function selectGuidedOuting(
  state: RootState
): OutingResponse | undefined {
  const source = selectGuidedTrip(state)?.source;
  return source?.type === 'outing' ? selectOuting(state, source.id) : undefined;
}

export function selectGuidedSos(state: RootState): SosResponse | undefined {
  const source = selectGuidedTrip(state)?.source;
  return source?.type === 'sos'
    ? selectActiveSosEvents(state).find(({ id }) => id === source.id)
    : undefined;
}

/** The sender of an SOS can have moved since the route was planned. */
export function selectLatestDestination(
  state: RootState
): GeoPoint | undefined {
  const sos = selectGuidedSos(state);
  return (sos && getSosLocation(sos)) ?? selectGuidedTrip(state)?.destination;
}

export function selectRouteReports(state: RootState): RouteReport[] {
  return state.guidance.conditions?.reports ?? NO_REPORTS;
}

export const selectGuidedRoute = createSelector(
  [selectGuidedTrip, (state: RootState) => state.guidance.directions],
  (trip, directions) =>
    trip &&
    directions &&
    buildGuidedRoute(directions, trip.destination, trip.travelMode)
);

export function selectIsDriving(state: RootState): boolean {
  return (
    selectIsGuiding(state) && selectGuidedRoute(state)?.travelMode === 'drive'
  );
}

const selectTimeProfile = createSelector(
  [
    selectGuidedRoute,
    (state: RootState) => state.guidance.conditions?.segments,
  ],
  (route, segments) =>
    route && segments && buildTimeProfile(route.line, segments)
);

export function selectRemainingSeconds(state: RootState): number | null {
  const profile = selectTimeProfile(state);
  return profile
    ? computeRemainingSeconds(profile, selectOffsetMeters(state))
    : null;
}

function selectNextStepIndex(state: RootState): number {
  return findNextIndex(
    selectGuidedRoute(state)?.steps ?? [],
    selectOffsetMeters(state) - STEP_COMPLETION_METERS
  );
}

export function selectNextStep(state: RootState): Step | undefined {
  return selectGuidedRoute(state)?.steps[selectNextStepIndex(state)];
}

/** The step after the next one. The exit of a roundabout is part of its entry here. */
export function selectFollowingStep(state: RootState): Step | undefined {
  const steps = selectGuidedRoute(state)?.steps ?? [];
  const index = selectNextStepIndex(state) + 1;
  return steps[index]?.type === 'exit_roundabout'
    ? steps[index + 1]
    : steps[index];
}

/** On the route, this is the point of its line, with its bearing there. */
export const selectGuidedPoint = createSelector(
  [selectGuidedRoute, selectRouteProgress],
  (route, progress): DirectedPoint | null => {
    if (!route || !progress?.fix) {
      return null;
    }
    const { fix, offsetMeters, status } = progress;
    if (status !== 'onRoute') {
      return { lat: fix.lat, lng: fix.lng, heading: getReliableHeading(fix) };
    }
    const { point, bearing } = locateOffset(route.line, offsetMeters);
    return { ...point, heading: bearing };
  }
);
