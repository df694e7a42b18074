// Prepares a route plan for guidance, once, so that no fix has to walk the whole route.

import type {
  Manoeuvre,
  RoutePlan,
  RoutePlanRequest,
} from '../../services/api/generatedApi';
import type { GeoPoint } from '../geo';
import { getItem } from '../lists';
import { parseRouteGeometry } from '../routeGeometry';
import { buildRouteLine, locateOffset, type RouteLine } from './routeLine';

export type GuidedTravelMode = RoutePlanRequest['travelMode'];

/** The part of a plan that traffic does not change. */
export type Directions = Pick<RoutePlan, 'polyline' | 'manoeuvres'>;

export interface Step extends Manoeuvre {
  offsetMeters: number;
  /** For a roundabout: the bearing after it minus the bearing before it, in degrees. */
  turnAngle?: number;
}

export interface GuidedRoute {
  destination: GeoPoint;
  travelMode: GuidedTravelMode;
  line: RouteLine;
  firstRoadName: string | null;
  /** The manoeuvres to announce. The last one is the arrival. */
  steps: Step[];
}

/** A nearer exit is reached while the instruction for the entry is being spoken. */
const MIN_ANNOUNCED_EXIT_METERS = 60;
/** Nearer to a roundabout, a road already bends into the circle. */
const ROUNDABOUT_APPROACH_METERS = 30;

function buildRoundaboutSteps(
  entry: Step,
  exit: Step,
  line: RouteLine
): Step[] {
  const before = locateOffset(
    line,
    Math.max(0, entry.offsetMeters - ROUNDABOUT_APPROACH_METERS)
  );
  const after = locateOffset(
    line,
    exit.offsetMeters + ROUNDABOUT_APPROACH_METERS
  );
  const sharedFields = {
    roadName: exit.roadName,
    roundaboutExit: entry.roundaboutExit,
    turnAngle: after.bearing - before.bearing,
  };
  const isExitAnnounced =
    exit.offsetMeters - entry.offsetMeters >= MIN_ANNOUNCED_EXIT_METERS;
  return (isExitAnnounced ? [entry, exit] : [entry]).map(step => ({
    ...step,
    ...sharedFields,
  }));
}

function pairRoundaboutSteps(steps: Step[], line: RouteLine): Step[] {
  return steps.flatMap((step, index) => {
    const nextStep = steps[index + 1];
    if (step.type === 'roundabout' && nextStep?.type === 'exit_roundabout') {
      return buildRoundaboutSteps(step, nextStep, line);
    }
    const isPairedExit =
      step.type === 'exit_roundabout' &&
      steps[index - 1]?.type === 'roundabout';
    return isPairedExit ? [] : step;
  });
}

export function buildGuidedRoute(
  { polyline, manoeuvres }: Directions,
  destination: GeoPoint,
  travelMode: GuidedTravelMode
): GuidedRoute {
  const line = buildRouteLine(parseRouteGeometry(polyline));
  const steps = manoeuvres
    .filter(({ type }) => type !== 'depart')
    .map(manoeuvre => ({
      ...manoeuvre,
      offsetMeters: getItem(line, manoeuvre.pointIndex).offsetMeters,
    }));
  return {
    destination,
    travelMode,
    line,
    firstRoadName: manoeuvres[0]?.roadName ?? null,
    steps: pairRoundaboutSteps(steps, line),
  };
}
