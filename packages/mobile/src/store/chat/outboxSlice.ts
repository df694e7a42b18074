// The chat events that the server has not confirmed, oldest first. They are stored on the phone.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../../services/api/apiError';
import type {
  ConversationReadEvent,
  MessageSendEvent,
  ReactionChangeEvent,
} from '../../services/api/generatedApi';
import type { RootState } from '../types';

export type OutboxEvent =
  ConversationReadEvent | MessageSendEvent | ReactionChangeEvent;

export interface OutboxEntry {
  event: OutboxEvent;
  queuedAt: string;
  /** Why the server refused a message. It then waits for the user to retry or delete it. */
  error?: ApiError;
}

const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [] as OutboxEntry[] },
  reducers: {
    entryQueued(state, { payload: entry }: PayloadAction<OutboxEntry>) {
      state.entries = state.entries.filter(
        ({ event }) => event.id !== entry.event.id
      );
      state.entries.push(entry);
    },
    entryFailed(
      state,
      { payload }: PayloadAction<{ eventId: string; error: ApiError }>
    ) {
      const entry = state.entries.find(
        ({ event }) => event.id === payload.eventId
      );
      if (entry) {
        entry.error = payload.error;
      }
    },
    entryRemoved(state, { payload: eventId }: PayloadAction<string>) {
      const index = state.entries.findIndex(
        ({ event }) => event.id === eventId
      );
      if (index >= 0) {
        state.entries.splice(index, 1);
      }
    },
  },
});

export const outboxReducer = outboxSlice.reducer;
export const { entryQueued, entryFailed, entryRemoved } = outboxSlice.actions;

export function selectOutboxEntries(state: RootState): OutboxEntry[] {
  return state.outbox.entries;
}
