// A route's line, addressed by offset: the distance along it from its start.

import CheapRuler from 'cheap-ruler';
import { convertToGeoJsonPosition, type GeoPoint } from '../geo';
import { getItem } from '../lists';
import { findInterval, findNextIndex } from './offsetSearch';

export interface RouteLocation {
  point: GeoPoint;
  offsetMeters: number;
  /** The direction of travel on reaching `point`, in degrees clockwise from north. */
  bearing: number;
}

/** One location for each point of the plan's polyline. */
export type RouteLine = RouteLocation[];

/** The point of one straight piece of the line that is nearest to a given point. */
export interface Projection extends Omit<RouteLocation, 'point'> {
  distanceMeters: number;
}

const SAME_DIRECTION_DEGREES = 60;

export function buildRouteLine(points: GeoPoint[]): RouteLine {
  let offsetMeters = 0;
  return points.map((point, index) => {
    const ruler = new CheapRuler(point.lat, 'meters');
    const start = convertToGeoJsonPosition(points[index - 1] ?? point);
    const end = convertToGeoJsonPosition(point);
    offsetMeters += ruler.distance(start, end);
    return {
      point,
      offsetMeters,
      bearing: (ruler.bearing(start, end) + 360) % 360,
    };
  });
}

export function getLengthMeters(line: RouteLine): number {
  return getItem(line, line.length - 1).offsetMeters;
}

export function locateOffset(
  line: RouteLine,
  offsetMeters: number
): RouteLocation {
  const { start, end, fraction } = findInterval(line, offsetMeters);
  return {
    point: {
      lat: start.point.lat + (end.point.lat - start.point.lat) * fraction,
      lng: start.point.lng + (end.point.lng - start.point.lng) * fraction,
    },
    offsetMeters: Math.min(offsetMeters, end.offsetMeters),
    bearing: end.bearing,
  };
}

export function sliceLine(
  line: RouteLine,
  startOffsetMeters: number,
  endOffsetMeters: number
): RouteLine {
  return [
    locateOffset(line, startOffsetMeters),
    ...line.slice(
      findNextIndex(line, startOffsetMeters),
      findNextIndex(line, endOffsetMeters)
    ),
    locateOffset(line, endOffsetMeters),
  ];
}

/** Projects `point` onto each straight piece of the line between the two offsets. */
export function listProjections(
  line: RouteLine,
  point: GeoPoint,
  startOffsetMeters: number,
  endOffsetMeters: number
): Projection[] {
  const ruler = new CheapRuler(point.lat, 'meters');
  const position = convertToGeoJsonPosition(point);
  const section = sliceLine(
    line,
    Math.max(0, startOffsetMeters),
    endOffsetMeters
  );

  return section.slice(1).map((end, index) => {
    const start = getItem(section, index);
    const nearest = ruler.pointOnLine(
      [
        convertToGeoJsonPosition(start.point),
        convertToGeoJsonPosition(end.point),
      ],
      position
    );
    return {
      offsetMeters:
        start.offsetMeters +
        (end.offsetMeters - start.offsetMeters) * nearest.t,
      bearing: end.bearing,
      distanceMeters: nearest.dist,
    };
  });
}

/** An unknown `heading` matches every bearing. */
export function isSameDirection(
  bearing: number,
  heading: number | null
): boolean {
  if (heading === null) {
    return true;
  }
  const difference = Math.abs(bearing - heading);
  return Math.min(difference, 360 - difference) <= SAME_DIRECTION_DEGREES;
}
