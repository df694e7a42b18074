// Where a rider is along an itinerary, and accessors for its legs and stops.

import type {
  ItineraryLeg,
  RideLeg,
  RideStop,
} from '../../services/api/generatedApi';

export type Disruption = 'missedConnection' | 'missedStop' | 'offRoute';

export interface TransitProgress {
  legIndex: number;
  /** The last stop that the ride reached. Null while walking or waiting. */
  stopIndex: number | null;
  /** How much later than planned the current leg ends. Negative when early. */
  delayMs: number;
  disruption: Disruption | null;
}

function getElement<Element>(elements: Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index is ${index}; length is ${elements.length}`);
  }
  return element;
}

export function getLeg(legs: ItineraryLeg[], legIndex: number): ItineraryLeg {
  return getElement(legs, legIndex);
}

export function getStop(ride: RideLeg, stopIndex: number): RideStop {
  return getElement(ride.stops, stopIndex);
}

export function getAlightingStop(ride: RideLeg): RideStop {
  return getStop(ride, ride.stops.length - 1);
}

export function countRemainingStops(ride: RideLeg, stopIndex: number): number {
  return ride.stops.length - 1 - stopIndex;
}
