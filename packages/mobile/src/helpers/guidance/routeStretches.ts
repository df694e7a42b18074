// Cuts a route into short lines of one traffic level, so that a fix redraws only one of them.

import type {
  RouteSegment,
  TrafficLevel,
} from '../../services/api/generatedApi';
import type { GeoPoint } from '../geo';
import { getItem } from '../lists';
import { sliceLine, type RouteLine } from './routeLine';

interface RouteStretch {
  startPointIndex: number;
  endOffsetMeters: number;
  points: GeoPoint[];
  trafficLevel: TrafficLevel | null;
}

const MAX_STRETCH_LENGTH = 100;

export function buildStretches(
  line: RouteLine,
  segments: RouteSegment[]
): RouteStretch[] {
  const stretches: RouteStretch[] = [];
  for (const segment of segments) {
    for (
      let index = segment.startPointIndex;
      index < segment.endPointIndex;
      index += MAX_STRETCH_LENGTH
    ) {
      const endIndex = Math.min(
        index + MAX_STRETCH_LENGTH,
        segment.endPointIndex
      );
      stretches.push({
        startPointIndex: index,
        endOffsetMeters: getItem(line, endIndex).offsetMeters,
        points: line.slice(index, endIndex + 1).map(({ point }) => point),
        trafficLevel: segment.trafficLevel,
      });
    }
  }
  return stretches;
}

/** The first result starts at `offsetMeters`. The others keep their identity. */
export function listRemainingStretches(
  line: RouteLine,
  stretches: RouteStretch[],
  offsetMeters: number
): RouteStretch[] {
  const [current, ...later] = stretches.filter(
    stretch => stretch.endOffsetMeters > offsetMeters
  );
  if (!current) {
    return [];
  }
  const points = sliceLine(line, offsetMeters, current.endOffsetMeters).map(
    ({ point }) => point
  );
  return [{ ...current, points }, ...later];
}
