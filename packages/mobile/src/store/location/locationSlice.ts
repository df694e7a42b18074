// This phone's latest fix. It is never stored.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  extractPoint,
  type GeoPoint,
  type LocationFix,
} from '../../helpers/geo';
import { selectIsGranted } from '../permissions/permissionsSlice';
import type { AppThunk, RootState } from '../types';

const locationSlice = createSlice({
  name: 'location',
  initialState: { fix: null as LocationFix | null },
  reducers: {
    fixReceived(state, action: PayloadAction<LocationFix>) {
      state.fix = action.payload;
    },
  },
});

export const locationReducer = locationSlice.reducer;
export const { fixReceived } = locationSlice.actions;

export function selectOwnFix(state: RootState): LocationFix | null {
  return selectIsGranted(state, 'location') ? state.location.fix : null;
}

/** Reads one fix. Resolves to null without the permission or a signal. */
export function refreshOwnFix(): AppThunk<Promise<LocationFix | null>> {
  return async (dispatch, getState, { device }) => {
    if (!selectIsGranted(getState(), 'location')) {
      return null;
    }
    const fix = await device.geolocation.readDevicePosition();
    if (fix) {
      dispatch(fixReceived(fix));
    }
    return fix;
  };
}

/** As `refreshOwnFix`, but resolves to the coordinates alone. */
export function readOwnPoint(): AppThunk<Promise<GeoPoint | null>> {
  return async dispatch => {
    const fix = await dispatch(refreshOwnFix());
    return fix && extractPoint(fix);
  };
}
