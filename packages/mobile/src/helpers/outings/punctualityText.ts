// Describes when to leave for a meet-up, and how late a participant will be.

import { MINUTE_MS, SECOND_MS } from '../../config/time';
import type { OutingResponse } from '../../services/api/generatedApi';
import type { WordingContext } from '../formatting/formatters';

export function describeDepartureTime(
  departureTimeMs: number,
  { t, formatters, nowMs }: WordingContext
): string {
  return departureTimeMs <= nowMs
    ? t('outings.departure.leaveNow')
    : t('outings.departure.leaveBy', {
        time: formatters.formatClockTime(departureTimeMs),
      });
}

/** Counts whole clock minutes, so that the figure agrees with the two times on the card. */
export function describeLateness(
  outing: OutingResponse,
  arrivalTimeMs: number | null,
  { t, formatters }: WordingContext
): string | undefined {
  if (outing.kind !== 'meetup' || outing.isHomeTrip || arrivalTimeMs === null) {
    return undefined;
  }
  const lateMinutes =
    Math.floor(arrivalTimeMs / MINUTE_MS) -
    Math.floor(Date.parse(outing.startAt) / MINUTE_MS);
  return lateMinutes > 0
    ? t('outings.late', {
        duration: formatters.formatTravelTime(
          (lateMinutes * MINUTE_MS) / SECOND_MS
        ),
      })
    : undefined;
}
