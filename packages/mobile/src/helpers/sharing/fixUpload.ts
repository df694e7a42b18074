// Decides which fixes are worth sending, and in what form.
import { MINUTE_MS, SECOND_MS } from '../../config/time';
import type { LocationFix as FixRequest } from '../../services/api/generatedApi';
import { computeDistanceMeters, type GeoPoint, type LocationFix } from '../geo';

const MOVING_UPLOAD_INTERVAL_MS = 5 * SECOND_MS;
const STATIONARY_UPLOAD_INTERVAL_MS = 30 * SECOND_MS;
const STATIONARY_RADIUS_METERS = 15;
/** Wider than the server's arrival radius, whose timer needs frequent fixes. */
const DESTINATION_APPROACH_METERS = 150;
const MAX_FIX_AGE_MS = MINUTE_MS;

export function isUploadDue(
  fix: LocationFix,
  lastUploadedFix: LocationFix | null,
  destinations: GeoPoint[]
): boolean {
  if (lastUploadedFix === null) {
    return true;
  }
  const isMoving =
    computeDistanceMeters(fix, lastUploadedFix) > STATIONARY_RADIUS_METERS;
  const isApproaching = destinations.some(
    destination =>
      computeDistanceMeters(fix, destination) <= DESTINATION_APPROACH_METERS
  );
  const intervalMs =
    isMoving || isApproaching
      ? MOVING_UPLOAD_INTERVAL_MS
      : STATIONARY_UPLOAD_INTERVAL_MS;
  // The difference is negative after the phone's clock is set back.
  return Math.abs(fix.timestampMs - lastUploadedFix.timestampMs) >= intervalMs;
}

/**
 * A watcher may start with a cached fix from before the share. A receiver may
 * also date a fix by satellite time, which matches the server, not the phone.
 */
export function isFixCurrent(
  fix: LocationFix,
  phoneTimeMs: number,
  serverTimeMs: number
): boolean {
  return [phoneTimeMs, serverTimeMs].some(
    timeMs => Math.abs(timeMs - fix.timestampMs) <= MAX_FIX_AGE_MS
  );
}

function roundNumber(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

export function buildFixRequest(
  fix: LocationFix,
  serverTimeMs: number
): FixRequest {
  return {
    lat: roundNumber(fix.lat, 5),
    lng: roundNumber(fix.lng, 5),
    accuracyM: Math.ceil(fix.accuracyM),
    speedMps: fix.speedMps === null ? undefined : roundNumber(fix.speedMps, 1),
    heading: fix.heading === null ? undefined : Math.round(fix.heading),
    at: new Date(serverTimeMs).toISOString(),
  };
}
