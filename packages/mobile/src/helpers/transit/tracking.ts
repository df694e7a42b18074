// The state of a transit trip, and its transitions on a fix and on the passage of time.

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../config/time';
import type { ItineraryLeg } from '../../services/api/generatedApi';
import { computeMinSpeedMps, isOutlier, isTooInaccurate } from '../fixQuality';
import type { LocationFix } from '../geo';
import { measureProgress } from './measuredProgress';
import { countRemainingStops, getLeg, type TransitProgress } from './progress';
import { isAtStop } from './rideLocation';
import { estimateArrivalTimeMs, projectProgress } from './timetableProgress';

/** Every time in it is by the server's clock, as the timetable is. */
export interface TransitTracking {
  /** What GPS last confirmed. */
  measured: TransitProgress;
  /** What the timetable implies while there is no GPS. The next fix discards it. */
  estimated: TransitProgress | null;
  lastFix: LocationFix | null;
  /** The last ride whose get-off alert is due. It never decreases. */
  alertedLegIndex: number | null;
  atDestinationSinceMs: number | null;
}

/** Faster than someone who runs for a bus. */
const MIN_VEHICLE_SPEED_MPS = 4;
const GPS_TIMEOUT_MS = 30 * SECOND_MS;
const DELAY_RESOLUTION_MS = 10 * SECOND_MS;
const ARRIVAL_DURATION_MS = 30 * SECOND_MS;
const ESTIMATED_ARRIVAL_MARGIN_MS = 15 * MINUTE_MS;
const MAX_TRIP_DELAY_MS = 3 * HOUR_MS;

export const INITIAL_TRACKING: TransitTracking = {
  measured: { legIndex: 0, stopIndex: null, delayMs: 0, disruption: null },
  estimated: null,
  lastFix: null,
  alertedLegIndex: null,
  atDestinationSinceMs: null,
};

export function getProgress(tracking: TransitTracking): TransitProgress {
  return tracking.estimated ?? tracking.measured;
}

function findRecentFix(
  { lastFix }: TransitTracking,
  timeMs: number
): LocationFix | null {
  const isRecent =
    lastFix !== null &&
    Math.abs(timeMs - lastFix.timestampMs) <= GPS_TIMEOUT_MS;
  return isRecent ? lastFix : null;
}

/** Keeps the identity of a progress, so that most fixes cause no render and no write. */
function reuseIfUnchanged(
  previous: TransitProgress | null,
  next: TransitProgress
): TransitProgress {
  const isUnchanged =
    previous?.legIndex === next.legIndex &&
    previous.stopIndex === next.stopIndex &&
    previous.disruption === next.disruption &&
    Math.abs(previous.delayMs - next.delayMs) < DELAY_RESOLUTION_MS;
  return isUnchanged ? previous : next;
}

function markDueAlert(
  legs: ItineraryLeg[],
  tracking: TransitTracking
): TransitTracking {
  const { legIndex, stopIndex } = getProgress(tracking);
  const leg = getLeg(legs, legIndex);
  const isDue =
    leg.kind === 'ride' &&
    stopIndex !== null &&
    countRemainingStops(leg, stopIndex) <= 1 &&
    legIndex > (tracking.alertedLegIndex ?? -1);
  return isDue ? { ...tracking, alertedLegIndex: legIndex } : tracking;
}

export function applyFix(
  legs: ItineraryLeg[],
  tracking: TransitTracking,
  fix: LocationFix
): TransitTracking {
  const recentFix = findRecentFix(tracking, fix.timestampMs);
  if (isTooInaccurate(fix) || (recentFix && isOutlier(fix, recentFix))) {
    return tracking;
  }
  const minSpeedMps = recentFix ? computeMinSpeedMps(fix, recentFix) : 0;
  const measured = measureProgress(legs, tracking.measured, {
    lat: fix.lat,
    lng: fix.lng,
    timeMs: fix.timestampMs,
    isAtVehicleSpeed:
      Math.max(fix.speedMps ?? 0, minSpeedMps) >= MIN_VEHICLE_SPEED_MPS,
    previousPoint: recentFix,
  });
  const leg = getLeg(legs, measured.legIndex);
  const isAtDestination =
    measured.legIndex === legs.length - 1 &&
    leg.kind === 'walk' &&
    isAtStop(fix, leg.destination);
  return markDueAlert(legs, {
    measured: reuseIfUnchanged(tracking.measured, measured),
    estimated: null,
    lastFix: fix,
    alertedLegIndex: tracking.alertedLegIndex,
    atDestinationSinceMs: isAtDestination
      ? (tracking.atDestinationSinceMs ?? fix.timestampMs)
      : null,
  });
}

export function applyElapsedTime(
  legs: ItineraryLeg[],
  tracking: TransitTracking,
  timeMs: number
): TransitTracking {
  if (findRecentFix(tracking, timeMs)) {
    return tracking;
  }
  const estimated = reuseIfUnchanged(
    tracking.estimated,
    projectProgress(legs, tracking.measured, timeMs)
  );
  return markDueAlert(legs, { ...tracking, estimated });
}

export function isTripDone(
  legs: ItineraryLeg[],
  { atDestinationSinceMs, estimated }: TransitTracking,
  timeMs: number
): boolean {
  if (atDestinationSinceMs !== null) {
    return timeMs - atDestinationSinceMs >= ARRIVAL_DURATION_MS;
  }
  const estimatedArrivalMs =
    estimated && estimateArrivalTimeMs(legs, estimated);
  if (estimatedArrivalMs !== null) {
    return timeMs - estimatedArrivalMs >= ESTIMATED_ARRIVAL_MARGIN_MS;
  }
  // An abandoned trip must not keep the GPS running.
  const plannedArrivalMs = Date.parse(getLeg(legs, legs.length - 1).arrivalAt);
  return timeMs - plannedArrivalMs >= MAX_TRIP_DELAY_MS;
}
