// The shares that the user stopped. They are stored, so that a stop holds offline and after a restart.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { generatedApi } from '../../services/api/generatedApi';

interface ShareStop {
  shareId: string;
  isConfirmed: boolean;
}

const { listOwnShares, stopShare } = generatedApi.endpoints;

const sharingSlice = createSlice({
  name: 'sharing',
  initialState: { stops: [] as ShareStop[] },
  reducers: {
    shareStopped(state, action: PayloadAction<string>) {
      state.stops.push({ shareId: action.payload, isConfirmed: false });
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(stopShare.matchFulfilled, (state, action) => {
        for (const stop of state.stops) {
          stop.isConfirmed ||= stop.shareId === action.meta.arg.originalArgs;
        }
      })
      .addMatcher(listOwnShares.matchFulfilled, (state, action) => {
        state.stops = state.stops.filter(
          stop =>
            !stop.isConfirmed ||
            action.payload.some(share => share.id === stop.shareId)
        );
      });
  },
});

export const sharingReducer = sharingSlice.reducer;
export const { shareStopped } = sharingSlice.actions;
