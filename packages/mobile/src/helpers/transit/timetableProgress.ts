// What the timetable predicts from a known progress: connections, later stops and the arrival.

import { MINUTE_MS } from '../../config/time';
import type { ItineraryLeg } from '../../services/api/generatedApi';
import { getLeg, type TransitProgress } from './progress';

/** A rider can hurry, and a vehicle is seldom early. */
const CONNECTION_TOLERANCE_MS = 1.5 * MINUTE_MS;

function computeLegEndMs(
  legs: ItineraryLeg[],
  { legIndex, delayMs }: TransitProgress
): number {
  return Date.parse(getLeg(legs, legIndex).arrivalAt) + delayMs;
}

/** A walk inherits the delay. A ride leaves on time, with or without the rider. */
export function enterNextLeg(
  legs: ItineraryLeg[],
  progress: TransitProgress
): TransitProgress {
  const legIndex = progress.legIndex + 1;
  const leg = getLeg(legs, legIndex);
  const latenessMs =
    computeLegEndMs(legs, progress) - Date.parse(leg.departureAt);
  const isMissed = leg.kind === 'ride' && latenessMs > CONNECTION_TOLERANCE_MS;
  return {
    legIndex,
    stopIndex: null,
    delayMs: leg.kind === 'walk' ? latenessMs : 0,
    disruption: isMissed ? 'missedConnection' : null,
  };
}

/** Returns where the rider is at `timeMs` if the rest of the trip runs to the timetable. */
export function projectProgress(
  legs: ItineraryLeg[],
  progress: TransitProgress,
  timeMs: number
): TransitProgress {
  if (progress.disruption) {
    return progress;
  }
  const isLastLeg = progress.legIndex === legs.length - 1;
  if (!isLastLeg && timeMs >= computeLegEndMs(legs, progress)) {
    return projectProgress(legs, enterNextLeg(legs, progress), timeMs);
  }
  const leg = getLeg(legs, progress.legIndex);
  const scheduledTimeMs = timeMs - progress.delayMs;
  if (leg.kind === 'walk' || scheduledTimeMs < Date.parse(leg.departureAt)) {
    return progress;
  }
  const reachedStops = leg.stops.filter(
    stop => Date.parse(stop.arrivalAt) <= scheduledTimeMs
  );
  return {
    ...progress,
    stopIndex: Math.max(progress.stopIndex ?? 0, reachedStops.length - 1),
  };
}

/** Returns null if the itinerary no longer leads to the destination. */
export function estimateArrivalTimeMs(
  legs: ItineraryLeg[],
  progress: TransitProgress
): number | null {
  const finalProgress = projectProgress(legs, progress, Infinity);
  return finalProgress.disruption ? null : computeLegEndMs(legs, finalProgress);
}
