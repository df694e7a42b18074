// Reads the traffic on the route. Without a current answer from the server, there is none.

import { createSelector } from '@reduxjs/toolkit';
import { buildStretches } from '../../helpers/guidance/routeStretches';
import type { RootState } from '../types';
import { selectGuidedRoute, selectOffsetMeters } from './guidanceSelectors';

export const selectStretches = createSelector(
  [
    selectGuidedRoute,
    (state: RootState) => state.guidance.conditions?.segments,
    (state: RootState) => state.guidance.hasLiveTraffic,
  ],
  (route, segments, hasLiveTraffic) => {
    const stretches =
      route && segments ? buildStretches(route.line, segments) : [];
    return hasLiveTraffic
      ? stretches
      : stretches.map(stretch => ({ ...stretch, trafficLevel: null }));
  }
);

export function selectWorstTrafficAhead(
  state: RootState
): 'heavy' | 'slow' | undefined {
  const offsetMeters = selectOffsetMeters(state);
  return (['heavy', 'slow'] as const).find(level =>
    selectStretches(state).some(
      stretch =>
        stretch.trafficLevel === level && stretch.endOffsetMeters > offsetMeters
    )
  );
}
