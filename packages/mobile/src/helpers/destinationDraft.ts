// Converts between the saved destination and the form that edits it.

import type {
  CircleMemberResponse,
  SavedDestinationDetails,
  TravelMode,
  UserRole,
} from '../services/api/generatedApi';
import type { Destination } from './outings/outingDraft';
import { getDefaultTravelMode } from './outings/participants';

export interface DestinationDraft {
  destination: Destination | null;
  travelMode: TravelMode;
  audience: string[];
}

/** Without a saved destination, a child's parents are preselected, and nobody for an adult. */
export function createDestinationDraft(
  savedDestination: SavedDestinationDetails | null,
  circlePeers: CircleMemberResponse[],
  ownRole: UserRole
): DestinationDraft {
  if (savedDestination) {
    const { name, lat, lng, travelMode, audience } = savedDestination;
    return { destination: { name, point: { lat, lng } }, travelMode, audience };
  }
  const parentIds = circlePeers
    .filter(({ role }) => role === 'parent')
    .map(({ user }) => user.id);
  return {
    destination: null,
    travelMode: getDefaultTravelMode(ownRole),
    audience: ownRole === 'child' ? parentIds : [],
  };
}

/** Returns null until a destination is chosen. */
export function convertToDestinationDetails({
  destination,
  ...settings
}: DestinationDraft): SavedDestinationDetails | null {
  return (
    destination && { name: destination.name, ...destination.point, ...settings }
  );
}
