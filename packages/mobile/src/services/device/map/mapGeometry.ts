// Converts points and insets to the values that react-native-maps takes.

import type { EdgePadding, LatLng } from 'react-native-maps';
import type { GeoPoint } from '../../../helpers/geo';

/** About 500 m: street scale. */
const MIN_SPAN_DEGREES = 0.005;
const MIN_VISIBLE_HEIGHT = 120;

export function convertToLatLng({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

function computeRange(values: number[]): [number, number] {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  const margin = Math.max(0, MIN_SPAN_DEGREES - (maximum - minimum)) / 2;
  return [minimum - margin, maximum + margin];
}

/** The south-west and north-east corners around `points`, which is not empty. */
export function computeBoundingCorners(points: GeoPoint[]): LatLng[] {
  const [south, north] = computeRange(points.map(point => point.lat));
  const [west, east] = computeRange(points.map(point => point.lng));
  return [
    { latitude: south, longitude: west },
    { latitude: north, longitude: east },
  ];
}

/** Shrinks insets that leave no room, since Google Maps then throws on a fit. */
export function computeMapPadding(
  mapHeight: number,
  topInset: number,
  bottomInset: number
): EdgePadding {
  const maxPadding = Math.max(0, mapHeight - MIN_VISIBLE_HEIGHT);
  const top = Math.min(topInset, maxPadding);
  const bottom = Math.min(bottomInset, maxPadding - top);
  return { top, bottom, left: 0, right: 0 };
}
