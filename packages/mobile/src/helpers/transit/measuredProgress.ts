// Advances a rider's progress by one GPS observation.

import { MINUTE_MS, SECOND_MS } from '../../config/time';
import type {
  ItineraryLeg,
  RideLeg,
  WalkLeg,
} from '../../services/api/generatedApi';
import { computeDistanceMeters, type GeoPoint } from '../geo';
import {
  countRemainingStops,
  getAlightingStop,
  getLeg,
  getStop,
  type TransitProgress,
} from './progress';
import {
  computeRideDelayMs,
  findReachedStopIndex,
  isAtStop,
  isBetweenPoints,
  isOffRide,
} from './rideLocation';
import { enterNextLeg } from './timetableProgress';

interface Observation extends GeoPoint {
  timeMs: number;
  isAtVehicleSpeed: boolean;
  /** Null after a gap, in which the rider may have completed whole legs. */
  previousPoint: GeoPoint | null;
}

const WALKING_SPEED_MPS = 1.4;
const MISSED_STOP_DISTANCE_METERS = 200;
const MAX_VEHICLE_LATENESS_MS = 10 * MINUTE_MS;

function measureRide(
  ride: RideLeg,
  legIndex: number,
  lastStopIndex: number,
  observation: Observation
): TransitProgress {
  const reachedIndex = findReachedStopIndex(ride, lastStopIndex, observation);
  const stopIndex = reachedIndex ?? lastStopIndex;
  const delayMs = computeRideDelayMs(
    ride,
    stopIndex,
    observation,
    observation.timeMs
  );
  if (reachedIndex !== null || !isOffRide(ride, stopIndex, observation)) {
    return { legIndex, stopIndex, delayMs, disruption: null };
  }
  const isAlightingNext = countRemainingStops(ride, stopIndex) === 1;
  const disruption = isAlightingNext ? 'missedStop' : 'offRoute';
  return { legIndex, stopIndex, delayMs, disruption };
}

function isAlongRide(ride: RideLeg, point: GeoPoint): boolean {
  return findReachedStopIndex(ride, 0, point) !== null;
}

/** The direction tells this ride from a previous one that ends on the same street. */
function hasBoarded(ride: RideLeg, observation: Observation): boolean {
  const boardingStop = getStop(ride, 0);
  if (isAtStop(observation, boardingStop) || !isAlongRide(ride, observation)) {
    return false;
  }
  const { isAtVehicleSpeed, previousPoint } = observation;
  if (previousPoint === null) {
    return isAtVehicleSpeed || findReachedStopIndex(ride, 0, observation) !== 0;
  }
  return (
    isAtVehicleSpeed &&
    computeDistanceMeters(observation, boardingStop) >
      computeDistanceMeters(previousPoint, boardingStop)
  );
}

function hasStayedOnBoard(ride: RideLeg, observation: Observation): boolean {
  return (
    observation.isAtVehicleSpeed &&
    computeDistanceMeters(observation, getAlightingStop(ride)) >
      MISSED_STOP_DISTANCE_METERS
  );
}

function computeWalkDelayMs(walk: WalkLeg, observation: Observation): number {
  const walkMeters = computeDistanceMeters(walk.origin, walk.destination);
  const remainingMeters = computeDistanceMeters(observation, walk.destination);
  const durationMs = Date.parse(walk.arrivalAt) - Date.parse(walk.departureAt);
  const remainingMs =
    remainingMeters < walkMeters
      ? (durationMs * remainingMeters) / walkMeters
      : durationMs +
        ((remainingMeters - walkMeters) / WALKING_SPEED_MPS) * SECOND_MS;
  return observation.timeMs + remainingMs - Date.parse(walk.arrivalAt);
}

function measureWalk(
  legs: ItineraryLeg[],
  walk: WalkLeg,
  progress: TransitProgress,
  observation: Observation
): TransitProgress {
  const walking = {
    ...progress,
    delayMs: computeWalkDelayMs(walk, observation),
  };
  if (progress.legIndex === legs.length - 1) {
    return walking;
  }
  const waiting = enterNextLeg(legs, walking);
  return isAtStop(observation, walk.destination)
    ? waiting
    : { ...walking, disruption: waiting.disruption };
}

function measureWait(
  ride: RideLeg,
  progress: TransitProgress,
  observation: Observation
): TransitProgress {
  // In a traffic jam, a vehicle can reach its next stop at walking speed.
  if (
    isAtStop(observation, getStop(ride, 1)) &&
    !isAtStop(observation, getStop(ride, 0))
  ) {
    return measureRide(ride, progress.legIndex, 0, observation);
  }
  const delayMs = Math.max(
    0,
    observation.timeMs - Date.parse(ride.departureAt)
  );
  const disruption =
    delayMs > MAX_VEHICLE_LATENESS_MS
      ? 'missedConnection'
      : progress.disruption;
  return { ...progress, delayMs, disruption };
}

function isAlongLeg(leg: ItineraryLeg, point: GeoPoint): boolean {
  return leg.kind === 'ride'
    ? isAlongRide(leg, point)
    : isBetweenPoints(point, leg.origin, leg.destination);
}

function measureOnFoot(
  legs: ItineraryLeg[],
  progress: TransitProgress,
  observation: Observation
): TransitProgress {
  const { legIndex } = progress;
  const leg = getLeg(legs, legIndex);
  const rideIndex = leg.kind === 'ride' ? legIndex : legIndex + 1;
  const nextRide = legs[rideIndex];
  if (nextRide?.kind === 'ride' && hasBoarded(nextRide, observation)) {
    return measureRide(nextRide, rideIndex, 0, observation);
  }
  const previousLeg = legs[legIndex - 1];
  if (
    previousLeg?.kind === 'ride' &&
    hasStayedOnBoard(previousLeg, observation)
  ) {
    return { ...progress, disruption: 'missedStop' };
  }
  if (progress.disruption === 'missedStop') {
    const hasReturned =
      !observation.isAtVehicleSpeed && isAlongLeg(leg, observation);
    return hasReturned ? { ...progress, disruption: null } : progress;
  }
  return leg.kind === 'walk'
    ? measureWalk(legs, leg, progress, observation)
    : measureWait(leg, progress, observation);
}

function skipCompletedLegs(
  legs: ItineraryLeg[],
  progress: TransitProgress,
  point: GeoPoint
): TransitProgress {
  const legIndex = legs.findIndex(
    (leg, index) => index >= progress.legIndex && isAlongLeg(leg, point)
  );
  return legIndex > progress.legIndex
    ? { legIndex, stopIndex: null, delayMs: 0, disruption: null }
    : progress;
}

export function measureProgress(
  legs: ItineraryLeg[],
  lastProgress: TransitProgress,
  observation: Observation
): TransitProgress {
  const progress = observation.previousPoint
    ? lastProgress
    : skipCompletedLegs(legs, lastProgress, observation);
  const { legIndex, stopIndex } = progress;
  const leg = getLeg(legs, legIndex);
  if (leg.kind === 'walk' || stopIndex === null) {
    return measureOnFoot(legs, progress, observation);
  }
  if (countRemainingStops(leg, stopIndex) > 0) {
    return measureRide(leg, legIndex, stopIndex, observation);
  }
  const isApproachingStop =
    observation.isAtVehicleSpeed &&
    isAtStop(observation, getAlightingStop(leg));
  return isApproachingStop || legIndex === legs.length - 1
    ? progress
    : measureOnFoot(legs, enterNextLeg(legs, progress), observation);
}
