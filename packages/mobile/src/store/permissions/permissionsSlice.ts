// The last known status of each permission. A missing one has not been checked yet.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/device/types';
import { preferencesChanged } from '../preferences/preferencesSlice';
import type { AppThunk, RootState } from '../types';

type PermissionsState = Partial<Record<PermissionName, PermissionStatus>>;

export const PERMISSION_NAMES: PermissionName[] = [
  'location',
  'preciseLocation',
  'backgroundLocation',
  'notifications',
  'microphone',
];

const permissionsSlice = createSlice({
  name: 'permissions',
  initialState: {} as PermissionsState,
  reducers: {
    permissionsChecked(state, action: PayloadAction<PermissionsState>) {
      Object.assign(state, action.payload);
    },
  },
});

const { permissionsChecked } = permissionsSlice.actions;
export const permissionsReducer = permissionsSlice.reducer;

export function selectIsGranted(
  state: RootState,
  name: PermissionName
): boolean {
  return state.permissions[name] === 'granted';
}

/** Only the phone's settings can grant it now. */
export function selectIsDenied(
  state: RootState,
  name: PermissionName
): boolean {
  return state.permissions[name] === 'denied';
}

/** Android reports a refused permission as requestable, like one that was never asked for. */
export function selectIsRefused(
  { permissions, preferences }: RootState,
  name: PermissionName
): boolean {
  return permissions[name] === 'requestable'
    ? preferences.permissionRefusals[name] === true
    : permissions[name] === 'denied';
}

export function checkPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const entries = await Promise.all(
      PERMISSION_NAMES.map(async name => [
        name,
        await device.permissions.checkPermission(name),
      ])
    );
    dispatch(permissionsChecked(Object.fromEntries(entries)));
  };
}

/** Shows the system's dialog. Resolves to whether `name` is then granted. */
export function requestPermission(
  name: PermissionName
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { device }) => {
    await device.permissions.requestPermission(name);
    await dispatch(checkPermissions());
    const isGranted = selectIsGranted(getState(), name);
    const permissionRefusals = {
      ...getState().preferences.permissionRefusals,
      [name]: !isGranted,
    };
    dispatch(preferencesChanged({ permissionRefusals }));
    return isGranted;
  };
}

/** Shows the system's dialog while it can still appear, and otherwise the phone's settings. */
export function changePermission(
  name: PermissionName
): AppThunk<Promise<unknown>> {
  return (dispatch, getState, { device }) =>
    getState().permissions[name] === 'requestable'
      ? dispatch(requestPermission(name))
      : device.permissions.openAppSettings();
}
