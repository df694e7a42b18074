// The user's stops and changes of audience. They are stored, so that they hold offline and after a restart.
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import {
  generatedApi,
  type UserSummary,
} from '../../services/api/generatedApi';

interface ShareStop {
  shareId: string;
  isConfirmed: boolean;
}

interface AudienceChange {
  shareId: string;
  audienceUsers: UserSummary[];
}

const { listOwnShares, stopShare } = generatedApi.endpoints;

const sharingSlice = createSlice({
  name: 'sharing',
  initialState: {
    stops: [] as ShareStop[],
    audienceChanges: [] as AudienceChange[],
  },
  reducers: {
    shareStopped(state, action: PayloadAction<string>) {
      state.stops.push({ shareId: action.payload, isConfirmed: false });
    },
    audienceChanged(state, { payload }: PayloadAction<AudienceChange>) {
      state.audienceChanges = [
        ...state.audienceChanges.filter(
          ({ shareId }) => shareId !== payload.shareId
        ),
        payload,
      ];
    },
    /** Keeps a newer change to the same share. */
    audienceConfirmed(state, { payload }: PayloadAction<AudienceChange>) {
      state.audienceChanges = state.audienceChanges.filter(
        change => original(change) !== payload
      );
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
        state.audienceChanges = state.audienceChanges.filter(change =>
          action.payload.some(share => share.id === change.shareId)
        );
      });
  },
});

export const sharingReducer = sharingSlice.reducer;
export const { audienceChanged, audienceConfirmed, shareStopped } =
  sharingSlice.actions;
