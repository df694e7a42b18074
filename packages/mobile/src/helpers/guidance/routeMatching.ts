// Finds where on the route a fix lies. Only the part that was reachable since the
// last match is searched, so a route that crosses itself is followed in order.

import {
  computeElapsedSeconds,
  getReliableHeading,
  isStationary,
  isWithinError,
} from '../fixQuality';
import type { LocationFix } from '../geo';
import type { GuidedRoute, GuidedTravelMode } from './guidedRoute';
import { isSameDirection, listProjections, type Projection } from './routeLine';

export interface RouteMatch {
  offsetMeters: number;
  /** The timestamp of the fix that last lay on the route. */
  matchTimeMs: number;
}

const MAX_SPEEDS_MPS: Record<GuidedTravelMode, number> = {
  drive: 55,
  walk: 10,
};
const SEARCH_MARGIN_METERS = 20;

// A projection's cost is its distance from the fix plus these penalties.
const WRONG_DIRECTION_PENALTY_METERS = 25;
const PENALTY_PER_UNEXPECTED_METER = 0.3;
const MAX_OFFSET_PENALTY_METERS = 30;

/** The error that an offset predicted from the speed gains in one second. */
const PREDICTION_ERROR_MPS = 5;

function predictOffsetMeters(lastMatch: RouteMatch, fix: LocationFix): number {
  return (
    lastMatch.offsetMeters +
    (fix.speedMps ?? 0) * computeElapsedSeconds(lastMatch.matchTimeMs, fix)
  );
}

/** With `canMoveBack`, the search reaches as far behind the last match as ahead of it. */
export function findBestProjection(
  route: GuidedRoute,
  lastMatch: RouteMatch,
  fix: LocationFix,
  canMoveBack: boolean
): Projection {
  const reachMeters =
    SEARCH_MARGIN_METERS +
    MAX_SPEEDS_MPS[route.travelMode] *
      computeElapsedSeconds(lastMatch.matchTimeMs, fix);
  const predictedOffsetMeters = predictOffsetMeters(lastMatch, fix);
  const heading = getReliableHeading(fix);

  function computeCost({
    distanceMeters,
    offsetMeters,
    bearing,
  }: Projection): number {
    const offsetPenalty = Math.min(
      MAX_OFFSET_PENALTY_METERS,
      Math.abs(offsetMeters - predictedOffsetMeters) *
        PENALTY_PER_UNEXPECTED_METER
    );
    const directionPenalty = isSameDirection(bearing, heading)
      ? 0
      : WRONG_DIRECTION_PENALTY_METERS;
    return distanceMeters + offsetPenalty + directionPenalty;
  }

  return listProjections(
    route.line,
    fix,
    lastMatch.offsetMeters - (canMoveBack ? reachMeters : SEARCH_MARGIN_METERS),
    lastMatch.offsetMeters + reachMeters
  ).reduce((best, projection) =>
    computeCost(projection) < computeCost(best) ? projection : best
  );
}

/**
 * Weighs the measured offset against the one that the speed predicts. The result
 * never decreases, and noise does not carry a waiting car past its turn.
 */
export function smoothOffsetMeters(
  lastMatch: RouteMatch,
  fix: LocationFix,
  measuredOffsetMeters: number
): number {
  if (
    isStationary(fix) &&
    isWithinError(fix, measuredOffsetMeters - lastMatch.offsetMeters)
  ) {
    return lastMatch.offsetMeters;
  }
  const predictedOffsetMeters = predictOffsetMeters(lastMatch, fix);
  const predictionErrorMeters =
    PREDICTION_ERROR_MPS *
    Math.max(1, computeElapsedSeconds(lastMatch.matchTimeMs, fix));
  const measurementWeight =
    fix.speedMps === null
      ? 1
      : Math.min(1, predictionErrorMeters / fix.accuracyM);
  return Math.max(
    lastMatch.offsetMeters,
    predictedOffsetMeters +
      measurementWeight * (measuredOffsetMeters - predictedOffsetMeters)
  );
}

/** The offset on entering the route. Noise does not skip a turn in its first metres. */
export function findEntryOffsetMeters(
  lastMatch: RouteMatch,
  fix: LocationFix,
  measuredOffsetMeters: number
): number {
  return isWithinError(fix, measuredOffsetMeters - lastMatch.offsetMeters)
    ? lastMatch.offsetMeters
    : measuredOffsetMeters;
}
