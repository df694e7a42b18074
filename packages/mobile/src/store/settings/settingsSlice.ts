// Changes to the account's settings that the server has not answered. They are stored, so that they hold offline.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SettingsResponse } from '../../services/api/generatedApi';

export type SettingsChanges = Partial<SettingsResponse>;

const settingsSlice = createSlice({
  name: 'settings',
  initialState: { pendingChanges: {} as SettingsChanges },
  reducers: {
    settingsChanged(state, action: PayloadAction<SettingsChanges>) {
      Object.assign(state.pendingChanges, action.payload);
    },
    /** A setting that changed again during the request stays pending. */
    settingsRequestSettled(state, { payload }: PayloadAction<SettingsChanges>) {
      state.pendingChanges = Object.fromEntries(
        Object.entries(state.pendingChanges).filter(
          ([name, value]) => payload[name as keyof SettingsChanges] !== value
        )
      );
    },
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsChanged, settingsRequestSettled } =
  settingsSlice.actions;
