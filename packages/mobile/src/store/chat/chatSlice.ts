// The open conversation, who is typing, and the user's drafts. Only the drafts are stored on the phone.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { selectIsForeground } from '../connection/connectionSlice';
import type { RootState } from '../types';

export interface Typist {
  conversationId: string;
  userId: string;
}

interface ChatState {
  openConversationId: string | null;
  /** Both are keyed by conversation id. */
  drafts: Record<string, string>;
  typingUserIds: Record<string, string[]>;
}

const NO_USER_IDS: string[] = [];

const initialState: ChatState = {
  openConversationId: null,
  drafts: {},
  typingUserIds: {},
};

const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    threadOpened(state, action: PayloadAction<string>) {
      state.openConversationId = action.payload;
    },
    threadClosed(state, action: PayloadAction<string>) {
      // Another thread can gain the focus before this one loses it.
      if (state.openConversationId === action.payload) {
        state.openConversationId = null;
      }
    },
    draftChanged(
      state,
      action: PayloadAction<{ conversationId: string; text: string }>
    ) {
      const { conversationId, text } = action.payload;
      if (text === '') {
        // eslint-disable-next-line @typescript-eslint/no-dynamic-delete -- Stored state cannot hold a Map.
        delete state.drafts[conversationId];
      } else {
        state.drafts[conversationId] = text;
      }
    },
    typingStarted({ typingUserIds }, { payload }: PayloadAction<Typist>) {
      const userIds = typingUserIds[payload.conversationId] ?? [];
      if (!userIds.includes(payload.userId)) {
        typingUserIds[payload.conversationId] = [...userIds, payload.userId];
      }
    },
    typingStopped({ typingUserIds }, { payload }: PayloadAction<Typist>) {
      const userIds = typingUserIds[payload.conversationId] ?? [];
      typingUserIds[payload.conversationId] = userIds.filter(
        id => id !== payload.userId
      );
    },
  },
});

export const chatReducer = chatSlice.reducer;
export const {
  threadOpened,
  threadClosed,
  draftChanged,
  typingStarted,
  typingStopped,
} = chatSlice.actions;

/** The conversation that the user is looking at. */
export function selectVisibleConversationId(state: RootState): string | null {
  return selectIsForeground(state) ? state.chat.openConversationId : null;
}

export function selectDraft(state: RootState, conversationId: string): string {
  return state.chat.drafts[conversationId] ?? '';
}

export function selectTypingUserIds(
  state: RootState,
  conversationId: string
): string[] {
  return state.chat.typingUserIds[conversationId] ?? NO_USER_IDS;
}
