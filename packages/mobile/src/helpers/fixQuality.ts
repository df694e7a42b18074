// Decides how far a GPS fix can be trusted.

import { SECOND_MS } from '../config/time';
import { computeDistanceMeters, type LocationFix } from './geo';

const MAX_USABLE_ACCURACY_METERS = 100;
const MAX_PLAUSIBLE_SPEED_MPS = 100;
const MIN_MOVING_SPEED_MPS = 0.7;

export function isTooInaccurate(fix: LocationFix): boolean {
  return fix.accuracyM > MAX_USABLE_ACCURACY_METERS;
}

/** A third of all fixes lie outside their `accuracyM`, and hardly any outside twice that. */
export function isWithinError(
  fix: LocationFix,
  deviationMeters: number
): boolean {
  return Math.abs(deviationMeters) < 2 * fix.accuracyM;
}

/** Never negative, also after the phone's clock is set back. */
export function computeElapsedSeconds(
  startTimeMs: number,
  fix: LocationFix
): number {
  return Math.abs(fix.timestampMs - startTimeMs) / SECOND_MS;
}

/** The least speed that explains both fixes, given their accuracy. */
export function computeMinSpeedMps(
  fix: LocationFix,
  previousFix: LocationFix
): number {
  const elapsedSeconds = computeElapsedSeconds(previousFix.timestampMs, fix);
  const minDistanceMeters =
    computeDistanceMeters(previousFix, fix) -
    previousFix.accuracyM -
    fix.accuracyM;
  return minDistanceMeters / Math.max(1, elapsedSeconds);
}

export function isOutlier(fix: LocationFix, previousFix: LocationFix): boolean {
  return computeMinSpeedMps(fix, previousFix) > MAX_PLAUSIBLE_SPEED_MPS;
}

export function isStationary({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps < MIN_MOVING_SPEED_MPS;
}

/** A receiver derives the heading from movement, so a stationary one reports noise. */
export function getReliableHeading(fix: LocationFix): number | null {
  return isStationary(fix) ? null : fix.heading;
}
