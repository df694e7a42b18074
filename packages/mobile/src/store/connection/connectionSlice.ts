// Whether the app is visible and reaches the server, and how far the phone's clock is off.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../types';

interface ConnectionState {
  hasNetwork: boolean;
  isForeground: boolean;
  socketStatus: 'connecting' | 'ready' | 'lost';
  /** Server time minus phone time. */
  clockOffsetMs: number;
}

/** A smaller change is network latency, not a change of clock. */
const CLOCK_OFFSET_TOLERANCE_MS = 2000;

const initialState: ConnectionState = {
  hasNetwork: true,
  isForeground: true,
  socketStatus: 'connecting',
  clockOffsetMs: 0,
};

const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    socketStatusChanged(
      state,
      action: PayloadAction<ConnectionState['socketStatus']>
    ) {
      state.socketStatus = action.payload;
    },
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      if (Math.abs(payload - state.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) {
        state.clockOffsetMs = payload;
      }
    },
  },
});

export const connectionReducer = connectionSlice.reducer;
export const {
  networkChanged,
  foregroundChanged,
  socketStatusChanged,
  clockOffsetMeasured,
} = connectionSlice.actions;

export function selectIsOffline({ connection }: RootState): boolean {
  return !connection.hasNetwork || connection.socketStatus === 'lost';
}

export function selectIsForeground(state: RootState): boolean {
  return state.connection.isForeground;
}

export function selectClockOffsetMs(state: RootState): number {
  return state.connection.clockOffsetMs;
}

/** Not a selector: the result changes without the state changing. */
export function getServerTimeMs(state: RootState): number {
  return Date.now() + selectClockOffsetMs(state);
}
