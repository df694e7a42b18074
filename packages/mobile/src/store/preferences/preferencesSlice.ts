// Choices that belong to this phone and outlive a sign-out.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Locale } from '../../config/locales';
import type { PermissionName } from '../../services/device/types';

type AppearancePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  deviceLocale: Locale | null;
  uses24HourClock: boolean;
  /** Null follows the device. */
  selectedLocale: Locale | null;
  appearance: AppearancePreference;
  /** Whether the user refused each permission's last system dialog. */
  permissionRefusals: Partial<Record<PermissionName, boolean>>;
}

const initialState: PreferencesState = {
  deviceLocale: null,
  uses24HourClock: true,
  selectedLocale: null,
  appearance: 'system',
  permissionRefusals: {},
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<PreferencesState>>
    ) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { preferencesChanged } = preferencesSlice.actions;
