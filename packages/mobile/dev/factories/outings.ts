// API responses that describe outings. The signed-in test user organises the default one.

import type {
  OutingResponse,
  ParticipantResponse,
} from '../../src/services/api/generatedApi';
import { DEFAULT_POINT, offsetPoint } from './locations';
import { buildTimestamp } from './timestamps';
import { buildUserSummary, OTHER_USER, OWN_USER_ID } from './users';

export const DEFAULT_DESTINATION = offsetPoint(DEFAULT_POINT, {
  eastMeters: 2000,
});

export function buildParticipant(
  overrides: Partial<ParticipantResponse> = {}
): ParticipantResponse {
  return {
    user: buildUserSummary(),
    status: 'accepted',
    travelMode: 'drive',
    etaSeconds: null,
    etaUpdatedAt: null,
    sharingStatus: 'none',
    shareStartsAt: null,
    shareEndsAt: null,
    ...overrides,
  };
}

export function buildOuting(
  overrides: Partial<OutingResponse> = {}
): OutingResponse {
  return {
    id: 'outing-1',
    organiserId: OWN_USER_ID,
    organiser: buildUserSummary(),
    title: 'Picnic',
    kind: 'meetup',
    isHomeTrip: false,
    destLat: DEFAULT_DESTINATION.lat,
    destLng: DEFAULT_DESTINATION.lng,
    destName: 'Lake Park',
    startAt: buildTimestamp(10),
    shareMode: 'trip',
    shareUntil: null,
    state: 'planned',
    endedAt: null,
    opensAt: buildTimestamp(-60),
    closesAt: buildTimestamp(12 * 60),
    leadId: null,
    participants: [buildParticipant(), buildParticipant({ user: OTHER_USER })],
    withheldInvitationCount: 0,
    interruptedShare: null,
    ...overrides,
  };
}

/** On the way and sharing, with a fresh estimate of 10 minutes. */
export function buildSharingParticipant(
  overrides: Partial<ParticipantResponse> = {}
): ParticipantResponse {
  return buildParticipant({
    status: 'on_the_way',
    sharingStatus: 'live',
    shareStartsAt: buildTimestamp(),
    shareEndsAt: buildTimestamp(15),
    etaSeconds: 600,
    etaUpdatedAt: buildTimestamp(),
    ...overrides,
  });
}
