// The last response of each query that the app must show offline.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Queries without an argument. None of them may hold another user's position. */
export const OFFLINE_QUERY_NAMES = [
  'getSettings',
  'listCircles',
  'listContacts',
  'listConversations',
  'listErrands',
  'listOutings',
  'listOwnShares',
] as const;

type OfflineQueryName = (typeof OFFLINE_QUERY_NAMES)[number];

const offlineQueriesSlice = createSlice({
  name: 'offlineQueries',
  initialState: {} as Partial<Record<OfflineQueryName, unknown>>,
  reducers: {
    queryResponseChanged(
      state,
      action: PayloadAction<{ name: OfflineQueryName; response: unknown }>
    ) {
      state[action.payload.name] = action.payload.response;
    },
  },
});

export const offlineQueriesReducer = offlineQueriesSlice.reducer;
export const { queryResponseChanged } = offlineQueriesSlice.actions;
