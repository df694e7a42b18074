// Whether the microphone is listening for a command, and the reply to the last one.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../types';

const voiceSlice = createSlice({
  name: 'voice',
  initialState: { isListening: false, reply: null as string | null },
  reducers: {
    listeningChanged: (_state, action: PayloadAction<boolean>) => ({
      isListening: action.payload,
      reply: null,
    }),
    replyChanged(state, action: PayloadAction<string | null>) {
      state.reply = action.payload;
    },
  },
});

export const voiceReducer = voiceSlice.reducer;
export const { listeningChanged, replyChanged } = voiceSlice.actions;

export function selectIsListening(state: RootState): boolean {
  return state.voice.isListening;
}
