// The latest position of each user who shares with this one. It is never stored.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  PositionResponse,
  VisibleShareResponse,
} from '../../services/api/generatedApi';

type PositionsState = Record<string, PositionResponse>;

function keepNewerPosition(
  state: PositionsState,
  position: PositionResponse
): void {
  const current = state[position.userId];
  if (!current || Date.parse(position.at) > Date.parse(current.at)) {
    state[position.userId] = position;
  }
}

const positionsSlice = createSlice({
  name: 'positions',
  initialState: {} as PositionsState,
  reducers: {
    positionReceived(state, action: PayloadAction<PositionResponse>) {
      keepNewerPosition(state, action.payload);
    },
    visibleSharesChanged(state, action: PayloadAction<VisibleShareResponse[]>) {
      const nextState: PositionsState = {};
      for (const share of action.payload) {
        for (const position of [state[share.user.id], share.position]) {
          if (position) {
            keepNewerPosition(nextState, position);
          }
        }
      }
      return nextState;
    },
  },
});

export const positionsReducer = positionsSlice.reducer;
export const { positionReceived, visibleSharesChanged } =
  positionsSlice.actions;
