// Points, GPS fixes and the distances between them.

import { distance } from '@turf/distance';

export interface GeoPoint {
  lat: number;
  lng: number;
}

export interface LocationFix extends GeoPoint {
  accuracyM: number;
  speedMps: number | null;
  /** Degrees clockwise from north. */
  heading: number | null;
  /** Unix time in milliseconds, by the phone's clock. */
  timestampMs: number;
}

/** Drops every other field, such as a fix's speed and time. */
export function extractPoint({ lat, lng }: GeoPoint): GeoPoint {
  return { lat, lng };
}

export function convertToGeoJsonPosition(point: GeoPoint): [number, number] {
  return [point.lng, point.lat];
}

export function computeDistanceMeters(from: GeoPoint, to: GeoPoint): number {
  return distance(
    convertToGeoJsonPosition(from),
    convertToGeoJsonPosition(to),
    { units: 'meters' }
  );
}
