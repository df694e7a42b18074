// Reads the shares that this user may see, and their positions.
import { createSelector } from '@reduxjs/toolkit';

import {
  generatedApi,
  type PositionResponse,
  type VisibleShareResponse,
} from '../../services/api/generatedApi';
import type { RootState } from '../types';

const NO_SHARES: VisibleShareResponse[] = [];
export const selectVisibleSharesQuery =
  generatedApi.endpoints.listVisibleShares.select();
const selectEndedSharesQuery = generatedApi.endpoints.listEndedShares.select();

export function selectVisibleShares(state: RootState): VisibleShareResponse[] {
  return selectVisibleSharesQuery(state).data ?? NO_SHARES;
}

/** The recently stopped shares of users who share nothing now. */
export const selectEndedShares = createSelector(
  [
    (state: RootState) => selectEndedSharesQuery(state).data,
    selectVisibleShares,
  ],
  (endedShares = [], openShares) =>
    endedShares.filter(
      ({ user }) => !openShares.some(share => share.user.id === user.id)
    )
);

export function selectPosition(
  state: RootState,
  userId: string
): PositionResponse | undefined {
  return state.positions[userId];
}
