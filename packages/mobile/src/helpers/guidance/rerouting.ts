// Decides when to ask for a new route.

import { computeElapsedSeconds } from '../fixQuality';
import { computeDistanceMeters, type LocationFix } from '../geo';
import { isAwayFromRoute, type RouteProgress } from './routeProgress';

export interface RouteRequest {
  origin: LocationFix;
  hasFailed: boolean;
}

const MIN_REQUEST_INTERVAL_SECONDS = 5;
const MIN_REQUEST_DISTANCE_METERS = 50;
const FAILED_REQUEST_RETRY_SECONDS = 15;

export function isRerouteDue(
  progress: RouteProgress,
  lastRequest: RouteRequest | null
): boolean {
  const { fix } = progress;
  if (fix === null || !isAwayFromRoute(progress)) {
    return false;
  }
  if (lastRequest === null) {
    return true;
  }
  const elapsedSeconds = computeElapsedSeconds(
    lastRequest.origin.timestampMs,
    fix
  );
  if (lastRequest.hasFailed && elapsedSeconds >= FAILED_REQUEST_RETRY_SECONDS) {
    return true;
  }
  const movedMeters =
    computeDistanceMeters(lastRequest.origin, fix) - fix.accuracyM;
  return (
    elapsedSeconds >= MIN_REQUEST_INTERVAL_SECONDS &&
    movedMeters >= MIN_REQUEST_DISTANCE_METERS
  );
}
