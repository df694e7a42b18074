// The newest messages of the most recent conversations, stored on the phone for reading offline.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  applyThreadEvent,
  getConversationId,
  truncatePage,
  type ThreadEvent,
} from '../../helpers/chat/messagePages';
import type { MessagePageResponse } from '../../services/api/generatedApi';
import { threadApi } from '../../services/api/threadApi';
import type { RootState } from '../types';

export const MAX_OFFLINE_THREAD_COUNT = 10;
const MAX_OFFLINE_MESSAGE_COUNT = 30;

const offlineThreadsSlice = createSlice({
  name: 'offlineThreads',
  /** `pages` is keyed by conversation id. */
  initialState: { pages: {} as Record<string, MessagePageResponse> },
  reducers: {
    offlineThreadUpdated(
      { pages },
      { payload: event }: PayloadAction<ThreadEvent>
    ) {
      const conversationId = getConversationId(event);
      const page = pages[conversationId];
      if (page) {
        applyThreadEvent([page], event);
        pages[conversationId] = truncatePage(page, MAX_OFFLINE_MESSAGE_COUNT);
      }
    },
    offlineThreadsRetained(
      state,
      { payload: conversationIds }: PayloadAction<string[]>
    ) {
      state.pages = Object.fromEntries(
        Object.entries(state.pages).filter(([id]) =>
          conversationIds.includes(id)
        )
      );
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      threadApi.endpoints.getThread.matchFulfilled,
      ({ pages }, { meta, payload }) => {
        const [newestPage] = payload.pages;
        if (newestPage) {
          pages[meta.arg.originalArgs] = truncatePage(
            newestPage,
            MAX_OFFLINE_MESSAGE_COUNT
          );
        }
      }
    ),
});

export const offlineThreadsReducer = offlineThreadsSlice.reducer;
export const { offlineThreadUpdated, offlineThreadsRetained } =
  offlineThreadsSlice.actions;

export function selectOfflinePage(
  state: RootState,
  conversationId: string
): MessagePageResponse | undefined {
  return state.offlineThreads.pages[conversationId];
}
