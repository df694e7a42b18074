// Where a rider is along an itinerary, and accessors for its legs and stops.

import type {
  ItineraryLeg,
  RideLeg,
  RideStop,
} from '../../services/api/generatedApi';
import { getItem } from '../lists';

type Disruption = 'missedConnection' | 'missedStop' | 'offRoute';

export interface TransitProgress {
  legIndex: number;
  /** The last stop that the ride reached. Null while walking or waiting. */
  stopIndex: number | null;
  /** How much later than planned the current leg ends. Negative when early. */
  delayMs: number;
  disruption: Disruption | null;
}

export function getLeg(legs: ItineraryLeg[], legIndex: number): ItineraryLeg {
  return getItem(legs, legIndex);
}

export function getStop(ride: RideLeg, stopIndex: number): RideStop {
  return getItem(ride.stops, stopIndex);
}

export function getAlightingStop(ride: RideLeg): RideStop {
  return getStop(ride, ride.stops.length - 1);
}

export function countRemainingStops(ride: RideLeg, stopIndex: number): number {
  return ride.stops.length - 1 - stopIndex;
}
