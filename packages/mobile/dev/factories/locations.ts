// Points, GPS fixes and the region.

import type { GeoPoint, LocationFix } from '../../src/helpers/geo';
import type { RegionResponse } from '../../src/services/api/generatedApi';

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** The centre of the sample town. */
export const DEFAULT_POINT: GeoPoint = { lat: 36, lng: 10 };

export function buildLocationFix(
  overrides: Partial<LocationFix> = {}
): LocationFix {
  return {
    ...DEFAULT_POINT,
    accuracyM: 5,
    speedMps: 0,
    heading: null,
    timestampMs: Date.now(),
    ...overrides,
  };
}

export function offsetPoint(
  { lat, lng }: GeoPoint,
  {
    northMeters = 0,
    eastMeters = 0,
  }: { northMeters?: number; eastMeters?: number }
): GeoPoint {
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
  return {
    lat: lat + northMeters / METERS_PER_LATITUDE_DEGREE,
    lng: lng + eastMeters / metersPerLongitudeDegree,
  };
}

export function buildGridPoint(eastMeters: number, northMeters = 0): GeoPoint {
  return offsetPoint(DEFAULT_POINT, { eastMeters, northMeters });
}

export function buildRegion(): RegionResponse {
  return {
    southWest: offsetPoint(DEFAULT_POINT, {
      northMeters: -10_000,
      eastMeters: -10_000,
    }),
    northEast: offsetPoint(DEFAULT_POINT, {
      northMeters: 10_000,
      eastMeters: 10_000,
    }),
    center: DEFAULT_POINT,
    timeZone: 'Africa/Tunis',
    timetablePublishers: ['Belrive Buses'],
  };
}
