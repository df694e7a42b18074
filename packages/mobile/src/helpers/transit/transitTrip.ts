// A chosen itinerary, with all that the phone needs to follow it offline.

import { SECOND_MS } from '../../config/time';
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

export function computeDurationSeconds({
  departureAt,
  arrivalAt,
}: Itinerary | ItineraryLeg): number {
  return (Date.parse(arrivalAt) - Date.parse(departureAt)) / SECOND_MS;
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
