// Decodes the geometry of a route plan.

import { decode } from '@mapbox/polyline';
import type { GeoPoint } from './geo';

const POLYLINE_PRECISION_DIGITS = 6;

export function parseRouteGeometry(polyline: string): GeoPoint[] {
  return decode(polyline, POLYLINE_PRECISION_DIGITS).map(([lat, lng]) => ({
    lat,
    lng,
  }));
}
