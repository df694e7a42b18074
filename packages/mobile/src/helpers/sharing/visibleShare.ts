// Reads a share that the user may see as the trip of a participant.
import type {
  ParticipantResponse,
  VisibleShareResponse,
} from '../../services/api/generatedApi';

export function convertToParticipant({
  user,
  trip,
  sharingStatus,
  endsAt,
}: VisibleShareResponse): ParticipantResponse {
  return {
    user,
    status: 'on_the_way',
    travelMode: trip?.travelMode ?? 'walk',
    etaSeconds: trip?.etaSeconds ?? null,
    etaUpdatedAt: trip?.etaUpdatedAt ?? null,
    sharingStatus,
    shareEndsAt: endsAt,
  };
}

/** A user can have several open shares, but has one position. */
export function keepLatestSharePerUser(
  shares: VisibleShareResponse[]
): VisibleShareResponse[] {
  return [...new Map(shares.map(share => [share.user.id, share])).values()];
}
