// The state transition of guidance: the previous progress and one fix in, the next progress out.

import {
  getReliableHeading,
  isOutlier,
  isTooInaccurate,
  isWithinError,
} from '../fixQuality';
import { computeDistanceMeters, type LocationFix } from '../geo';
import type { GuidedRoute, GuidedTravelMode } from './guidedRoute';
import { findNextIndex } from './offsetSearch';
import { findDuePrompt, type Prompt } from './prompts';
import { getLengthMeters, isSameDirection, type Projection } from './routeLine';
import {
  findBestProjection,
  findEntryOffsetMeters,
  smoothOffsetMeters,
  type RouteMatch,
} from './routeMatching';

/** `joining` lasts until the first fix on the route, which can start far from a road. */
export type RouteStatus = 'joining' | 'onRoute' | 'offRoute' | 'arrived';

/** What guidance needs to resume after a restart. It holds no fix. */
export interface ProgressCheckpoint extends RouteMatch {
  /** The latest prompt. Its identity changes once for each prompt to speak. */
  prompt: Prompt | null;
}

export interface RouteProgress extends ProgressCheckpoint {
  status: RouteStatus;
  /** The latest fix that was not dropped. */
  fix: LocationFix | null;
  offRouteFixCount: number;
  outlierCount: number;
}

export const CORRIDOR_METERS = 50;
const OFF_ROUTE_FIX_COUNT = 3;
/** Narrower than the corridor, so that a road along its edge does not toggle the status. */
const REJOIN_DISTANCE_METERS = 25;
/** After this many outliers in a row, it is the fix before them that was wrong. */
const MAX_OUTLIER_COUNT = 2;
const ARRIVAL_DISTANCES_METERS: Record<GuidedTravelMode, number> = {
  drive: 20,
  walk: 10,
};

export function createProgress(checkpoint: ProgressCheckpoint): RouteProgress {
  return {
    ...checkpoint,
    status: 'joining',
    fix: null,
    offRouteFixCount: 0,
    outlierCount: 0,
  };
}

export function isAwayFromRoute({
  status,
  offRouteFixCount,
}: RouteProgress): boolean {
  return status !== 'arrived' && offRouteFixCount >= OFF_ROUTE_FIX_COUNT;
}

function isOnRoute(
  status: RouteStatus,
  fix: LocationFix,
  { distanceMeters, bearing }: Projection
): boolean {
  return status === 'offRoute'
    ? distanceMeters <= REJOIN_DISTANCE_METERS &&
        isSameDirection(bearing, getReliableHeading(fix))
    : distanceMeters <= CORRIDOR_METERS;
}

function advanceOnRoute(
  route: GuidedRoute,
  progress: RouteProgress,
  fix: LocationFix,
  projection: Projection
): RouteProgress {
  const estimateOffsetMeters =
    progress.status === 'onRoute' ? smoothOffsetMeters : findEntryOffsetMeters;
  const offsetMeters = estimateOffsetMeters(
    progress,
    fix,
    projection.offsetMeters
  );
  const matchedProgress = {
    ...progress,
    offsetMeters,
    matchTimeMs: fix.timestampMs,
    offRouteFixCount: 0,
  };
  if (
    getLengthMeters(route.line) - offsetMeters <=
    ARRIVAL_DISTANCES_METERS[route.travelMode]
  ) {
    return { ...matchedProgress, status: 'arrived' };
  }

  // After a detour, the next manoeuvre is announced again.
  const lastPrompt = progress.status === 'offRoute' ? null : progress.prompt;
  const position = {
    stepIndex: findNextIndex(route.steps, offsetMeters),
    offsetMeters,
    speedMps: fix.speedMps,
  };
  return {
    ...matchedProgress,
    status: 'onRoute',
    prompt: findDuePrompt(route, position, lastPrompt) ?? lastPrompt,
  };
}

function advanceOffRoute(
  route: GuidedRoute,
  progress: RouteProgress,
  fix: LocationFix,
  projection: Projection
): RouteProgress {
  if (
    computeDistanceMeters(fix, route.destination) <=
    ARRIVAL_DISTANCES_METERS[route.travelMode]
  ) {
    return { ...progress, status: 'arrived' };
  }
  if (isWithinError(fix, projection.distanceMeters)) {
    return progress;
  }
  const nextProgress = {
    ...progress,
    offRouteFixCount: progress.offRouteFixCount + 1,
  };
  return progress.status === 'onRoute' && isAwayFromRoute(nextProgress)
    ? { ...nextProgress, status: 'offRoute' }
    : nextProgress;
}

export function advanceProgress(
  route: GuidedRoute,
  progress: RouteProgress,
  fix: LocationFix
): RouteProgress {
  if (progress.status === 'arrived' || isTooInaccurate(fix)) {
    return progress;
  }
  if (
    progress.fix &&
    progress.outlierCount < MAX_OUTLIER_COUNT &&
    isOutlier(fix, progress.fix)
  ) {
    return { ...progress, outlierCount: progress.outlierCount + 1 };
  }

  const projection = findBestProjection(
    route,
    progress,
    fix,
    progress.status !== 'onRoute'
  );
  const advance = isOnRoute(progress.status, fix, projection)
    ? advanceOnRoute
    : advanceOffRoute;
  return advance(route, { ...progress, fix, outlierCount: 0 }, fix, projection);
}
