// The current transit trip and the rider's progress along it.

import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationFix } from '../../helpers/geo';
import {
  applyElapsedTime,
  applyFix,
  INITIAL_TRACKING,
  type TransitTracking,
} from '../../helpers/transit/tracking';
import type { TransitTrip } from '../../helpers/transit/transitTrip';
import { generatedApi } from '../../services/api/generatedApi';

interface TransitState extends TransitTracking {
  trip: TransitTrip | null;
  /** A trip whose end the server has not confirmed. */
  endedTripId: string | null;
}

/** What resumes a trip after a restart. It holds no fix. */
export const STORED_TRANSIT_FIELDS: (keyof TransitState)[] = [
  'trip',
  'measured',
  'alertedLegIndex',
  'endedTripId',
];

const initialState: TransitState = {
  ...INITIAL_TRACKING,
  trip: null,
  endedTripId: null,
};

const transitSlice = createSlice({
  name: 'transit',
  initialState,
  reducers: {
    transitTripStarted(state, { payload: trip }: PayloadAction<TransitTrip>) {
      Object.assign(state, INITIAL_TRACKING, { trip });
    },
    /** The fix is dated by the server's clock. */
    transitFixReceived(state, action: PayloadAction<LocationFix>) {
      const { trip, ...tracking } = current(state);
      if (trip) {
        Object.assign(state, applyFix(trip.legs, tracking, action.payload));
      }
    },
    transitTimeElapsed(state, action: PayloadAction<number>) {
      const { trip, ...tracking } = current(state);
      if (trip) {
        Object.assign(
          state,
          applyElapsedTime(trip.legs, tracking, action.payload)
        );
      }
    },
    transitTripEnded(state, { payload: tripId }: PayloadAction<string>) {
      if (state.trip?.id === tripId) {
        Object.assign(state, initialState, { endedTripId: tripId });
      }
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      generatedApi.endpoints.finishTransitTrip.matchFulfilled,
      (state, action) => {
        if (state.endedTripId === action.meta.arg.originalArgs) {
          state.endedTripId = null;
        }
      }
    );
  },
});

export const transitReducer = transitSlice.reducer;
export const {
  transitTripStarted,
  transitFixReceived,
  transitTimeElapsed,
  transitTripEnded,
} = transitSlice.actions;
