// The travel time from any offset to the end of the route.

import type { RouteSegment } from '../../services/api/generatedApi';
import { getItem } from '../lists';
import { findInterval } from './offsetSearch';
import type { RouteLine } from './routeLine';

/** The remaining time at the start of the route and at the end of each segment. */
type TimeProfile = { offsetMeters: number; remainingSeconds: number }[];

export function computeTotalSeconds(segments: RouteSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.durationSeconds, 0);
}

export function buildTimeProfile(
  line: RouteLine,
  segments: RouteSegment[]
): TimeProfile {
  let remainingSeconds = computeTotalSeconds(segments);
  const profile = [{ offsetMeters: 0, remainingSeconds }];
  for (const { durationSeconds, endPointIndex } of segments) {
    remainingSeconds -= durationSeconds;
    profile.push({
      offsetMeters: getItem(line, endPointIndex).offsetMeters,
      remainingSeconds,
    });
  }
  return profile;
}

export function computeRemainingSeconds(
  profile: TimeProfile,
  offsetMeters: number
): number {
  const { start, end, fraction } = findInterval(profile, offsetMeters);
  return (
    start.remainingSeconds +
    (end.remainingSeconds - start.remainingSeconds) * fraction
  );
}
