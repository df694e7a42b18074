// The rules of Leave by: which outings get one, and when its notification is due.

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../config/time';
import type {
  ItineraryChoices,
  OutingResponse,
  TravelMode,
} from '../../services/api/generatedApi';
import { findParticipant } from './participants';

/** Everything that a reminder depends on, except the origin, which is never kept. */
export interface DepartureRequest extends Pick<
  OutingResponse,
  'title' | 'startAt' | 'destLat' | 'destLng'
> {
  outingId: string;
  travelMode: TravelMode;
}

/** Times are Unix milliseconds by the server's clock. */
export interface DepartureReminder {
  request: DepartureRequest;
  /** Null without a fix, a route, or an itinerary that arrives in time. */
  departureTimeMs: number | null;
  notificationTimeMs: number | null;
  computedAtMs: number;
}

const NOTIFICATION_LEAD_MS = 5 * MINUTE_MS;
const NEAR_START_THRESHOLD_MS = 3 * HOUR_MS;
const SHORT_MAX_AGE_MS = 2 * MINUTE_MS;
const LONG_MAX_AGE_MS = 15 * MINUTE_MS;

export function needsDepartureReminder(
  outing: OutingResponse,
  userId: string
): boolean {
  return (
    outing.kind === 'meetup' &&
    outing.state !== 'ended' &&
    findParticipant(outing, userId)?.status === 'accepted'
  );
}

export function computeDepartureTimeMs(
  startAt: string,
  travelSeconds: number | null
): number | null {
  return travelSeconds === null
    ? null
    : Date.parse(startAt) - travelSeconds * SECOND_MS;
}

/** The server lists the latest itinerary first, and none when walking all the way is shorter. */
export function computeTransitDepartureTimeMs(
  startAt: string,
  { itineraries: [latestItinerary], walkSeconds }: ItineraryChoices
): number | null {
  return latestItinerary
    ? Date.parse(latestItinerary.departureAt)
    : computeDepartureTimeMs(startAt, walkSeconds);
}

export function isReminderOutdated(
  { request, departureTimeMs, computedAtMs }: DepartureReminder,
  nowMs: number
): boolean {
  const isStartNear =
    Date.parse(request.startAt) - nowMs < NEAR_START_THRESHOLD_MS;
  const maxAgeMs =
    isStartNear || departureTimeMs === null
      ? SHORT_MAX_AGE_MS
      : LONG_MAX_AGE_MS;
  return nowMs - computedAtMs >= maxAgeMs;
}

function computeNotificationTimeMs(
  departureTimeMs: number,
  previousTimeMs: number | null,
  nowMs: number
): number | null {
  const hasFired = previousTimeMs !== null && previousTimeMs <= nowMs;
  if (hasFired) {
    return previousTimeMs;
  }
  const timeMs = departureTimeMs - NOTIFICATION_LEAD_MS;
  if (timeMs > nowMs) {
    return timeMs;
  }
  // A pending notification that a longer travel time made overdue fires at once.
  return previousTimeMs === null ? null : nowMs + SECOND_MS;
}

/** `previous` is the reminder for the same `request`. A null `departureTimeMs` keeps its times. */
export function buildReminder(
  request: DepartureRequest,
  departureTimeMs: number | null,
  previous: DepartureReminder | undefined,
  nowMs: number
): DepartureReminder {
  const previousNotificationTimeMs = previous?.notificationTimeMs ?? null;
  return {
    request,
    departureTimeMs: departureTimeMs ?? previous?.departureTimeMs ?? null,
    notificationTimeMs:
      departureTimeMs === null
        ? previousNotificationTimeMs
        : computeNotificationTimeMs(
            departureTimeMs,
            previousNotificationTimeMs,
            nowMs
          ),
    computedAtMs: nowMs,
  };
}
