// Itineraries on a grid around the default point. Rides take 2 minutes from stop to stop.

import type { GeoPoint } from '../../src/helpers/geo';
import type { TransitTrip } from '../../src/helpers/transit/transitTrip';
import type {
  Itinerary,
  ItineraryChoices,
  OwnShareResponse,
  RideLeg,
  OwnTripSummary,
  WalkLeg,
} from '../../src/services/api/generatedApi';
import { buildGridPoint } from './locations';
import { buildOwnShare, buildTripSummary } from './shares';
import { buildTimestamp } from './timestamps';

const MINUTES_PER_STOP = 2;
const WALK_MINUTES = 3;

/** Line 1 runs east through A to D, and line 2 north through E to G. */
export const GRID_POINTS = {
  ORIGIN: buildGridPoint(0, -200),
  A: buildGridPoint(0),
  B: buildGridPoint(600),
  C: buildGridPoint(1200),
  D: buildGridPoint(1800),
  E: buildGridPoint(1800, 200),
  F: buildGridPoint(1800, 800),
  G: buildGridPoint(1800, 1400),
  DESTINATION: buildGridPoint(2000, 1400),
};

export function buildRideLeg(
  pointsByStopId: Record<string, GeoPoint>,
  { line = '1', departureMinute = 0 } = {}
): RideLeg {
  const buildStopTime = (stopIndex: number): string =>
    buildTimestamp(departureMinute + stopIndex * MINUTES_PER_STOP);
  const stops = Object.entries(pointsByStopId).map(
    ([id, { lat, lng }], stopIndex) => ({
      id,
      name: `Stop ${id}`,
      lat,
      lng,
      arrivalAt: buildStopTime(stopIndex),
      departureAt: buildStopTime(stopIndex),
    })
  );
  return {
    kind: 'ride',
    feedTripId: `trip-${line}`,
    serviceDate: buildTimestamp().slice(0, 10),
    line,
    headsign: 'Harbour',
    vehicleType: 'bus',
    departureAt: buildStopTime(0),
    arrivalAt: buildStopTime(stops.length - 1),
    stops,
  };
}

function buildWalkLeg(
  origin: GeoPoint,
  destination: GeoPoint,
  departureMinute: number
): WalkLeg {
  return {
    kind: 'walk',
    origin,
    destination,
    departureAt: buildTimestamp(departureMinute),
    arrivalAt: buildTimestamp(departureMinute + WALK_MINUTES),
    distanceMeters: 240,
  };
}

/** Line 1 runs from minute 4 to 10, line 2 from 15 to 19, and the last walk ends at 22. */
export function buildItinerary(startMinute = 0): Itinerary {
  const { ORIGIN, A, B, C, D, E, F, G, DESTINATION } = GRID_POINTS;
  return {
    departureAt: buildTimestamp(startMinute),
    arrivalAt: buildTimestamp(startMinute + 22),
    legs: [
      buildWalkLeg(ORIGIN, A, startMinute),
      buildRideLeg({ A, B, C, D }, { departureMinute: startMinute + 4 }),
      buildWalkLeg(D, E, startMinute + 10),
      buildRideLeg(
        { E, F, G },
        { line: '2', departureMinute: startMinute + 15 }
      ),
      buildWalkLeg(G, DESTINATION, startMinute + 19),
    ],
  };
}

export function buildItineraryChoices(
  overrides: Partial<ItineraryChoices> = {}
): ItineraryChoices {
  return {
    timeZone: 'Africa/Tunis',
    itineraries: [buildItinerary(), buildItinerary(10)],
    walkSeconds: 2700,
    ...overrides,
  };
}

export function buildTransitTrip(): TransitTrip {
  return {
    id: 'transit-trip-1',
    outingId: 'outing-1',
    destination: GRID_POINTS.DESTINATION,
    destName: 'Lake Park',
    timeZone: 'Africa/Tunis',
    legs: buildItinerary().legs,
  };
}

/** The share of `buildTransitTrip`'s outing. It lasts one hour. */
export function buildTransitShare(
  tripOverrides: Partial<OwnTripSummary> = {}
): OwnShareResponse {
  const { outingId, destination } = buildTransitTrip();
  return buildOwnShare({
    outingId,
    shareMode: 'trip',
    endsAt: buildTimestamp(60),
    trip: buildTripSummary({
      destLat: destination.lat,
      destLng: destination.lng,
      travelMode: 'transit',
      ...tripOverrides,
    }),
  });
}
