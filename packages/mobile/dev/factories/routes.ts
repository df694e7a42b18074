// Route plans, road reports and the fixes of a drive, on a grid of metres around the default point.

import { encode } from '@mapbox/polyline';
import type { GeoPoint, LocationFix } from '../../src/helpers/geo';
import {
  buildRouteLine,
  getLengthMeters,
  locateOffset,
} from '../../src/helpers/guidance/routeLine';
import type {
  Manoeuvre,
  RoutePlan,
  RouteReport,
} from '../../src/services/api/generatedApi';
import { buildGridPoint } from './locations';
import { buildTimestamp } from './timestamps';

/** A point of a route, with the manoeuvre that happens there. */
export type Waypoint = [
  eastMeters: number,
  northMeters: number,
  manoeuvre?: Partial<Manoeuvre>,
];

export type TrackPoint = GeoPoint & Partial<LocationFix>;

const PLANNED_SPEED_MPS = 10;

/** 1.5 km east, then 1 km north. */
export const LEFT_TURN_WAYPOINTS: Waypoint[] = [
  [0, 0],
  [1500, 0, { modifier: 'left', roadName: 'Mill Street' }],
  [1500, 1000],
];

function listPoints(waypoints: Waypoint[]): GeoPoint[] {
  return waypoints.map(([eastMeters, northMeters]) =>
    buildGridPoint(eastMeters, northMeters)
  );
}

export function buildManoeuvre(overrides: Partial<Manoeuvre> = {}): Manoeuvre {
  return {
    type: 'turn',
    modifier: null,
    roadName: null,
    roundaboutExit: null,
    drivingSide: 'right',
    pointIndex: 0,
    ...overrides,
  };
}

export function buildRoutePlan(
  waypoints: Waypoint[] = LEFT_TURN_WAYPOINTS,
  reports: RouteReport[] = []
): RoutePlan {
  const points = listPoints(waypoints);
  const endPointIndex = points.length - 1;
  const durationSeconds = Math.round(
    getLengthMeters(buildRouteLine(points)) / PLANNED_SPEED_MPS
  );
  return {
    polyline: encode(
      points.map(({ lat, lng }) => [lat, lng]),
      6
    ),
    manoeuvres: [
      buildManoeuvre({ type: 'depart', roadName: 'Grand Avenue' }),
      ...waypoints.flatMap(([, , manoeuvre], pointIndex) =>
        manoeuvre ? buildManoeuvre({ ...manoeuvre, pointIndex }) : []
      ),
      buildManoeuvre({ type: 'arrive', pointIndex: endPointIndex }),
    ],
    conditions: {
      segments: [
        {
          startPointIndex: 0,
          endPointIndex,
          durationSeconds,
          trafficLevel: null,
        },
      ],
      reports,
    },
  };
}

/** On the first, eastbound road of the default plan. */
export function buildRouteReport(
  overrides: Partial<RouteReport> = {}
): RouteReport {
  const { offsetMeters = 1000 } = overrides;
  return {
    id: 'report-1',
    type: 'crash',
    ...buildGridPoint(offsetMeters, 0),
    heading: 90,
    createdAt: buildTimestamp(),
    expiresAt: buildTimestamp(120),
    confirms: 0,
    denies: 0,
    offsetMeters,
    hasVoted: false,
    ...overrides,
  };
}

/** One point for each second of travel along `waypoints`. */
export function buildTrack(
  waypoints: Waypoint[],
  speedMps = PLANNED_SPEED_MPS
): TrackPoint[] {
  const line = buildRouteLine(listPoints(waypoints));
  const length = Math.round(getLengthMeters(line) / speedMps) + 1;
  return Array.from({ length }, (_, seconds) => {
    const { point, bearing } = locateOffset(line, seconds * speedMps);
    return { ...point, heading: bearing, speedMps };
  });
}

/** Along the first road of the default plan, and on past its turn. */
export function buildEastboundTrack(
  startMeters: number,
  endMeters: number,
  speedMps?: number
): TrackPoint[] {
  return buildTrack(
    [
      [startMeters, 0],
      [endMeters, 0],
    ],
    speedMps
  );
}
