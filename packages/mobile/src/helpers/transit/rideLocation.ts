// Places a point along the stops of a ride, without knowing the roads between them.

import type { RideLeg } from '../../services/api/generatedApi';
import { computeDistanceMeters, type GeoPoint } from '../geo';
import { countRemainingStops, getStop } from './progress';

const STOP_RADIUS_METERS = 60;
/** Makes the first of two passes match. It exceeds any detour within a stop's radius. */
const SKIPPED_STOP_PENALTY_METERS = 150;
const MIN_DETOUR_TOLERANCE_METERS = 150;
/** Of the distance between two stops. A right-angled road adds up to 0.41. */
const DETOUR_TOLERANCE_RATIO = 0.45;
const MIN_OFF_ROUTE_DETOUR_METERS = 1000;

export function isAtStop(point: GeoPoint, stop: GeoPoint): boolean {
  return computeDistanceMeters(point, stop) <= STOP_RADIUS_METERS;
}

/** How much longer the way from `start` to `end` becomes by passing `point`. */
function computeDetourMeters(
  point: GeoPoint,
  start: GeoPoint,
  end: GeoPoint
): number {
  return (
    computeDistanceMeters(start, point) +
    computeDistanceMeters(point, end) -
    computeDistanceMeters(start, end)
  );
}

export function isBetweenPoints(
  point: GeoPoint,
  start: GeoPoint,
  end: GeoPoint
): boolean {
  const toleranceMeters = Math.max(
    MIN_DETOUR_TOLERANCE_METERS,
    DETOUR_TOLERANCE_RATIO * computeDistanceMeters(start, end)
  );
  return computeDetourMeters(point, start, end) <= toleranceMeters;
}

/**
 * Returns the last stop reached at `point`, never before `firstIndex`, or null
 * if `point` is not along that part of the ride.
 */
export function findReachedStopIndex(
  ride: RideLeg,
  firstIndex: number,
  point: GeoPoint
): number | null {
  let reachedIndex = null;
  let minCost = Infinity;
  for (let index = firstIndex; index < ride.stops.length - 1; index += 1) {
    const penalty = (index - firstIndex) * SKIPPED_STOP_PENALTY_METERS;
    if (penalty >= minCost) {
      break;
    }
    const stop = getStop(ride, index);
    const nextStop = getStop(ride, index + 1);
    if (isAtStop(point, nextStop)) {
      return index + 1;
    }
    const cost = penalty + computeDetourMeters(point, stop, nextStop);
    if (cost < minCost) {
      minCost = cost;
      reachedIndex = isBetweenPoints(point, stop, nextStop) ? index : null;
    }
  }
  return reachedIndex;
}

/** Whether `point` is too far from the way after `stopIndex` for a bend in the road. */
export function isOffRide(
  ride: RideLeg,
  stopIndex: number,
  point: GeoPoint
): boolean {
  const stop = getStop(ride, stopIndex);
  const nextStop = getStop(ride, stopIndex + 1);
  return (
    computeDetourMeters(point, stop, nextStop) >
    Math.max(MIN_OFF_ROUTE_DETOUR_METERS, computeDistanceMeters(stop, nextStop))
  );
}

/** How late a vehicle is that passes `point`, after `stopIndex`, at `timeMs`. */
export function computeRideDelayMs(
  ride: RideLeg,
  stopIndex: number,
  point: GeoPoint,
  timeMs: number
): number {
  const stop = getStop(ride, stopIndex);
  const arrivalMs = Date.parse(stop.arrivalAt);
  const departureMs = Date.parse(stop.departureAt);
  if (countRemainingStops(ride, stopIndex) === 0) {
    return timeMs - arrivalMs;
  }
  if (isAtStop(point, stop)) {
    return timeMs - Math.min(Math.max(timeMs, arrivalMs), departureMs);
  }
  const nextStop = getStop(ride, stopIndex + 1);
  const coveredMeters = computeDistanceMeters(stop, point);
  const fraction =
    coveredMeters / (coveredMeters + computeDistanceMeters(point, nextStop));
  const runningTimeMs = Date.parse(nextStop.arrivalAt) - departureMs;
  return timeMs - departureMs - fraction * runningTimeMs;
}
