// Reads the state of an SOS, and builds the location that a new one carries.
import type { SosLocation, SosResponse } from '../../services/api/generatedApi';
import type { LocationFix } from '../geo';
import { isFixCurrent } from '../sharing/fixUpload';

export function getSosLocation({
  lat,
  lng,
  accuracyM,
  locatedAt,
}: SosResponse): SosLocation | null {
  return lat === null ||
    lng === null ||
    accuracyM === null ||
    locatedAt === null
    ? null
    : { lat, lng, accuracyM, locatedAt };
}

export function isSosShareOpen(sos: SosResponse, nowMs: number): boolean {
  return sos.state === 'active' && Date.parse(sos.shareEndsAt) > nowMs;
}

export function isAwaitingAcknowledgement(
  sos: SosResponse,
  userId: string
): boolean {
  return (
    sos.state === 'active' &&
    sos.userId !== userId &&
    !sos.acks.includes(userId)
  );
}

/** An old fix is better than none, and keeps its age so that recipients can judge it. */
export function buildSosLocation(
  fix: LocationFix,
  phoneTimeMs: number,
  serverTimeMs: number
): SosLocation {
  const ageMs = isFixCurrent(fix, phoneTimeMs, serverTimeMs)
    ? 0
    : phoneTimeMs - fix.timestampMs;
  return {
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: fix.accuracyM,
    locatedAt: new Date(serverTimeMs - ageMs).toISOString(),
  };
}
