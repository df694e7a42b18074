// A chosen itinerary, with all that the phone needs to follow it offline.

import { startOfMinute } from 'date-fns/startOfMinute';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type {
  Itinerary,
  ItineraryLeg,
  OutingResponse,
  RideLeg,
} from '../../services/api/generatedApi';
import type { GeoPoint } from '../geo';
import { getDestinationPoint } from '../outings/participants';

export interface TransitTrip {
  id: string;
  outingId: string;
  destination: GeoPoint;
  destName: string;
  /** The region's IANA time zone. */
  timeZone: string;
  legs: ItineraryLeg[];
}

export type TransitTarget = Pick<
  TransitTrip,
  'outingId' | 'destination' | 'destName'
>;

export function listRides(legs: ItineraryLeg[]): RideLeg[] {
  return legs.filter(leg => leg.kind === 'ride');
}

/** Identifies an itinerary across repeated searches. */
export function buildItineraryKey({ legs }: Itinerary): string {
  return listRides(legs)
    .map(ride => `${ride.feedTripId} ${ride.departureAt}`)
    .join();
}

export function computeLegSeconds(leg: ItineraryLeg): number {
  return differenceInSeconds(leg.arrivalAt, leg.departureAt);
}

/** Counts whole minutes, so that it agrees with the two clock times beside it. */
export function computeItinerarySeconds({
  departureAt,
  arrivalAt,
}: Itinerary): number {
  return differenceInSeconds(
    startOfMinute(arrivalAt),
    startOfMinute(departureAt)
  );
}

export function buildTransitTarget(outing: OutingResponse): TransitTarget {
  return {
    outingId: outing.id,
    destination: getDestinationPoint(outing),
    destName: outing.destName,
  };
}

export function listLegPoints(leg: ItineraryLeg): GeoPoint[] {
  return leg.kind === 'ride' ? leg.stops : [leg.origin, leg.destination];
}
