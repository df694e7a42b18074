// Describes one participant's progress, and the headline of a whole outing.
import type { OutingResponse } from '../../services/api/generatedApi';
import type { WordingContext } from '../formatting/formatters';
import {
  listProgressByArrival,
  type ParticipantProgress,
} from './participantProgress';
import { isAttending } from './participants';

export function describeProgress(
  { phase, participant }: ParticipantProgress,
  { t, formatters, nowMs }: WordingContext
): string {
  if (phase === 'noSignal') {
    const { etaUpdatedAt } = participant;
    return etaUpdatedAt === null
      ? t('outings.noSignalSinceStart')
      : t('outings.phases.noSignal', {
          elapsedTime: formatters.formatElapsedTime(etaUpdatedAt, nowMs),
        });
  }
  return t(`outings.phases.${phase === 'estimated' ? 'onTheWay' : phase}`);
}

function describeHomeTripProgress(
  outing: OutingResponse,
  { t, formatters, nowMs }: WordingContext
): string {
  const [progress] = listProgressByArrival(outing.participants, nowMs);
  if (outing.state === 'ended') {
    return t(
      progress?.phase === 'arrived'
        ? 'destinations.headlines.arrived'
        : 'destinations.headlines.ended'
    );
  }
  return progress?.arrivalTimeMs
    ? t('destinations.headlines.homeBy', {
        time: formatters.formatClockTime(progress.arrivalTimeMs),
      })
    : t('destinations.headlines.onTheWay');
}

function describeGroupProgress(
  outing: OutingResponse,
  { t, formatters, nowMs }: WordingContext
): string {
  const attendees = listProgressByArrival(
    outing.participants.filter(isAttending),
    nowMs
  );
  const total = attendees.length;
  const arrivedCount = attendees.filter(
    ({ phase }) => phase === 'arrived'
  ).length;
  const arrivalTimesMs = attendees.flatMap(
    ({ arrivalTimeMs }) => arrivalTimeMs ?? []
  );

  if (total > 0 && arrivedCount === total) {
    return t('outings.headlines.allArrived');
  }
  if (outing.state === 'ended') {
    return t('outings.headlines.ended');
  }
  if (arrivalTimesMs.length > 0) {
    const known = arrivedCount + arrivalTimesMs.length;
    const time = formatters.formatClockTime(Math.max(...arrivalTimesMs));
    return known === total
      ? t('outings.headlines.allThereBy', { time })
      : t('outings.headlines.someThereBy', { known, total, time });
  }
  if (arrivedCount > 0) {
    return t('outings.headlines.someArrived', { arrivedCount, total });
  }
  return attendees.every(({ phase }) => phase === 'accepted')
    ? t('outings.headlines.notStarted')
    : t('outings.headlines.noEstimates');
}

export function describeOutingProgress(
  outing: OutingResponse,
  wording: WordingContext
): string {
  return outing.isHomeTrip
    ? describeHomeTripProgress(outing, wording)
    : describeGroupProgress(outing, wording);
}
