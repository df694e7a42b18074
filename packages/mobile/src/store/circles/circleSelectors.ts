// Reads the user's circles from the query cache.
import { createSelector } from '@reduxjs/toolkit';
import {
  generatedApi,
  type CircleResponse,
} from '../../services/api/generatedApi';
import { selectUserId } from '../session/sessionSelectors';
import type { RootState } from '../types';

const NO_CIRCLES: CircleResponse[] = [];
const selectCirclesQuery = generatedApi.endpoints.listCircles.select();

export function selectCircles(state: RootState): CircleResponse[] {
  return selectCirclesQuery(state).data ?? NO_CIRCLES;
}

/** The circle that the Family tab shows. */
export function selectCurrentCircle(
  state: RootState
): CircleResponse | undefined {
  const circles = selectCircles(state);
  return (
    circles.find(({ id }) => id === state.circles.selectedCircleId) ??
    circles[0]
  );
}

/** The other members of all the user's circles, each once. */
export const selectCirclePeers = createSelector(
  [selectCircles, selectUserId],
  (circles, userId) => {
    const members = circles
      .flatMap(circle => circle.members)
      .filter(member => member.user.id !== userId);
    return [
      ...new Map(members.map(member => [member.user.id, member])).values(),
    ];
  }
);
