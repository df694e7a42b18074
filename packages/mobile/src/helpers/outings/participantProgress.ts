// Where each participant stands at a given time, and the order of arrival.
import { MINUTE_MS, SECOND_MS } from '../../config/time';
import type { ParticipantResponse } from '../../services/api/generatedApi';

/** In the order of the card's rows. */
const TRIP_PHASES = [
  'arrived',
  'estimated',
  'onTheWay',
  'estimateUnavailable',
  'noSignal',
  'paused',
  'ended',
  'accepted',
  'invited',
  'declined',
] as const;

export type TripPhase = (typeof TRIP_PHASES)[number];

export interface ParticipantProgress {
  participant: ParticipantResponse;
  phase: TripPhase;
  /** Null unless the estimate is fresh. */
  arrivalTimeMs: number | null;
  /** Counts down while the estimate is fresh, then holds the last known value. */
  remainingSeconds: number | null;
}

const STALE_AGE_MS = 3 * MINUTE_MS;

export function isStale(updatedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(updatedAt) > STALE_AGE_MS;
}

function getTripPhase(
  participant: ParticipantResponse,
  nowMs: number
): TripPhase {
  const { status, sharingStatus, shareEndsAt, etaSeconds, etaUpdatedAt } =
    participant;
  if (status !== 'on_the_way') {
    return status;
  }
  if (
    sharingStatus === 'ended' ||
    (shareEndsAt !== null && Date.parse(shareEndsAt) <= nowMs)
  ) {
    return 'ended';
  }
  if (sharingStatus === 'paused') {
    return 'paused';
  }
  const lastSignalAt = etaUpdatedAt ?? participant.shareStartsAt;
  if (lastSignalAt !== null && isStale(lastSignalAt, nowMs)) {
    return 'noSignal';
  }
  if (etaUpdatedAt === null) {
    return 'onTheWay';
  }
  return etaSeconds === null ? 'estimateUnavailable' : 'estimated';
}

export function computeProgress(
  participant: ParticipantResponse,
  nowMs: number
): ParticipantProgress {
  const phase = getTripPhase(participant, nowMs);
  const { etaSeconds, etaUpdatedAt } = participant;
  if (phase !== 'estimated' || etaSeconds === null || etaUpdatedAt === null) {
    const remainingSeconds =
      phase === 'noSignal' || phase === 'paused' ? etaSeconds : null;
    return { participant, phase, arrivalTimeMs: null, remainingSeconds };
  }
  const arrivalTimeMs = Math.max(
    nowMs,
    Date.parse(etaUpdatedAt) + etaSeconds * SECOND_MS
  );
  return {
    participant,
    phase,
    arrivalTimeMs,
    remainingSeconds: (arrivalTimeMs - nowMs) / SECOND_MS,
  };
}

export function listProgressByArrival(
  participants: ParticipantResponse[],
  nowMs: number
): ParticipantProgress[] {
  return participants
    .map(participant => computeProgress(participant, nowMs))
    .sort(
      (first, second) =>
        TRIP_PHASES.indexOf(first.phase) - TRIP_PHASES.indexOf(second.phase) ||
        (first.arrivalTimeMs ?? 0) - (second.arrivalTimeMs ?? 0)
    );
}
