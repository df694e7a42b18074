// Sums up the state of guidance for the screen.

import {
  isAwayFromRoute,
  type RouteStatus,
} from '../../helpers/guidance/routeProgress';
import { selectIsGranted } from '../permissions/permissionsSlice';
import type { RootState } from '../types';

export type GuidancePhase =
  RouteStatus | 'locating' | 'planning' | 'noRoute' | 'rerouting';

export function selectGuidancePhase(state: RootState): GuidancePhase {
  const { isPlanning, planningError, progress } = state.guidance;
  if (!selectIsGranted(state, 'location') || (!progress && planningError)) {
    return 'noRoute';
  }
  if (!progress?.fix) {
    return isPlanning ? 'planning' : 'locating';
  }
  return isPlanning && isAwayFromRoute(progress)
    ? 'rerouting'
    : progress.status;
}
