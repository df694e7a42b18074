// Reads a share that the user may see as the trip of a participant.
import type { TFunction } from 'i18next';

import type {
  EndedShareResponse,
  ParticipantResponse,
  TripSummary,
  VisibleShareResponse,
} from '../../services/api/generatedApi';

export function convertToParticipant({
  user,
  trip,
  sharingStatus,
  startsAt,
  endsAt,
}: VisibleShareResponse): ParticipantResponse {
  return {
    user,
    status: 'on_the_way',
    travelMode: trip?.travelMode ?? 'walk',
    etaSeconds: trip?.etaSeconds ?? null,
    etaUpdatedAt: trip?.etaUpdatedAt ?? null,
    sharingStatus,
    shareStartsAt: startsAt,
    shareEndsAt: endsAt,
  };
}

export function convertEndedShareToParticipant({
  user,
  hasArrived,
}: EndedShareResponse): ParticipantResponse {
  return {
    user,
    status: hasArrived ? 'arrived' : 'on_the_way',
    // A row in either phase shows no travel mode.
    travelMode: 'walk',
    etaSeconds: null,
    etaUpdatedAt: null,
    sharingStatus: 'ended',
    shareStartsAt: null,
    shareEndsAt: null,
  };
}

export function describeTripDestination(
  { isHomeTrip, destName }: TripSummary,
  t: TFunction
): string {
  return isHomeTrip
    ? t('destinations.viewedTrip')
    : t('sharing.toDestination', { destName });
}

/** A user can have several open shares, but has one position. */
export function keepLatestSharePerUser(
  shares: VisibleShareResponse[]
): VisibleShareResponse[] {
  return [...new Map(shares.map(share => [share.user.id, share])).values()];
}
