// API responses that describe location shares and positions.

import type {
  EndedShareResponse,
  OwnShareResponse,
  OwnTripSummary,
  PositionResponse,
  VisibleShareResponse,
} from '../../src/services/api/generatedApi';
import { DEFAULT_POINT } from './locations';
import { buildOuting } from './outings';
import { buildTimestamp } from './timestamps';
import { OTHER_USER } from './users';

export function buildPosition(
  overrides: Partial<PositionResponse> = {}
): PositionResponse {
  return {
    userId: OTHER_USER.id,
    ...DEFAULT_POINT,
    accuracyM: 5,
    speedMps: null,
    heading: null,
    at: buildTimestamp(),
    ...overrides,
  };
}

export function buildOwnShare(
  overrides: Partial<OwnShareResponse> = {}
): OwnShareResponse {
  return {
    id: 'share-own',
    outingId: null,
    shareMode: 'm15',
    audience: [OTHER_USER.id],
    audienceUsers: [OTHER_USER],
    startsAt: buildTimestamp(),
    endsAt: buildTimestamp(15),
    stoppedAt: null,
    isSendingDevice: true,
    trip: null,
    ...overrides,
  };
}

export function buildVisibleShare(
  overrides: Partial<VisibleShareResponse> = {}
): VisibleShareResponse {
  return {
    id: 'share-other',
    user: OTHER_USER,
    startsAt: buildTimestamp(),
    endsAt: buildTimestamp(15),
    sharingStatus: 'live',
    trip: null,
    transitLine: null,
    transitStopsRemaining: null,
    position: buildPosition(),
    ...overrides,
  };
}

export function buildEndedShare(
  overrides: Partial<EndedShareResponse> = {}
): EndedShareResponse {
  return {
    user: OTHER_USER,
    outingId: buildOuting().id,
    stoppedAt: buildTimestamp(),
    hasArrived: false,
    ...overrides,
  };
}

export function buildTripSummary(
  overrides: Partial<OwnTripSummary> = {}
): OwnTripSummary {
  const { id, title, destName, destLat, destLng } = buildOuting();
  return {
    outingId: id,
    title,
    destName,
    isHomeTrip: false,
    destLat,
    destLng,
    travelMode: 'drive',
    etaSeconds: null,
    etaUpdatedAt: null,
    ...overrides,
  };
}

/** The signed-in user's share for the default outing. */
export function buildOwnTripShare(
  overrides: Partial<OwnShareResponse> = {}
): OwnShareResponse {
  const trip = buildTripSummary();
  return buildOwnShare({ outingId: trip.outingId, trip, ...overrides });
}
