// Looks up an outing's participants and destination.
import type {
  OutingResponse,
  ParticipantResponse,
  TravelMode,
  UserRole,
} from '../../services/api/generatedApi';
import type { GeoPoint } from '../geo';

export function findParticipant(
  outing: OutingResponse,
  userId: string
): ParticipantResponse | undefined {
  return outing.participants.find(({ user }) => user.id === userId);
}

export function isAttending({ status }: ParticipantResponse): boolean {
  return status !== 'invited' && status !== 'declined';
}

export function getDefaultTravelMode(role?: UserRole): TravelMode {
  return role === 'child' ? 'walk' : 'drive';
}

export function getDestinationPoint(
  outing: Pick<OutingResponse, 'destLat' | 'destLng'>
): GeoPoint {
  return { lat: outing.destLat, lng: outing.destLng };
}

/** An ended outing is still open while an answer or a trip can resume it. */
export function isOutingOpen(outing: OutingResponse, nowMs: number): boolean {
  const { closesAt, endedAt } = outing;
  return (
    Date.parse(closesAt) > Math.max(nowMs, endedAt ? Date.parse(endedAt) : 0)
  );
}
