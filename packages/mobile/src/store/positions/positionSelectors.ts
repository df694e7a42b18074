// Reads the shares that this user may see, and their positions.
import {
  generatedApi,
  type PositionResponse,
  type VisibleShareResponse,
} from '../../services/api/generatedApi';
import type { RootState } from '../types';

const NO_SHARES: VisibleShareResponse[] = [];
const selectVisibleSharesQuery =
  generatedApi.endpoints.listVisibleShares.select();

export function selectVisibleShares(state: RootState): VisibleShareResponse[] {
  return selectVisibleSharesQuery(state).data ?? NO_SHARES;
}

export function selectPosition(
  state: RootState,
  userId: string
): PositionResponse | undefined {
  return state.positions[userId];
}
