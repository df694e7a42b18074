// Whether an SOS would reach this phone and ring on it, and what was reported of that to delivery checks.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SosReadiness } from '../../services/api/generatedApi';
import type { RootState } from '../types';

interface SosReadinessState {
  /** Null until it has been read from the system. */
  canBypassQuietMode: boolean | null;
  /** Null until the user has answered the offer. */
  isStayReachableEnabled: boolean | null;
  /** The delivery checks to which a change of readiness must be reported. */
  openChecks: { id: string; reportedReadiness: SosReadiness | null }[];
}

const initialState: SosReadinessState = {
  canBypassQuietMode: null,
  isStayReachableEnabled: null,
  openChecks: [],
};

const sosReadinessSlice = createSlice({
  name: 'sosReadiness',
  initialState,
  reducers: {
    quietModeBypassChecked(state, { payload }: PayloadAction<boolean>) {
      state.canBypassQuietMode = payload;
    },
    stayReachableChanged(state, { payload }: PayloadAction<boolean>) {
      state.isStayReachableEnabled = payload;
    },
    deliveryCheckReceived(state, { payload }: PayloadAction<string>) {
      if (!state.openChecks.some(({ id }) => id === payload)) {
        state.openChecks.push({ id: payload, reportedReadiness: null });
      }
    },
    readinessReported(
      state,
      { payload }: PayloadAction<{ checkId: string; readiness: SosReadiness }>
    ) {
      const check = state.openChecks.find(({ id }) => id === payload.checkId);
      if (check) {
        check.reportedReadiness = payload.readiness;
      }
    },
    deliveryCheckFinished(state, { payload }: PayloadAction<string>) {
      state.openChecks = state.openChecks.filter(({ id }) => id !== payload);
    },
  },
});

export const sosReadinessReducer = sosReadinessSlice.reducer;
export const {
  quietModeBypassChecked,
  stayReachableChanged,
  deliveryCheckReceived,
  readinessReported,
  deliveryCheckFinished,
} = sosReadinessSlice.actions;

/** Null until the system's settings have been read. */
export function selectSosReadiness({
  permissions,
  sosReadiness,
}: RootState): SosReadiness | null {
  if (
    permissions.notifications === undefined ||
    sosReadiness.canBypassQuietMode === null
  ) {
    return null;
  }
  if (permissions.notifications !== 'granted') {
    return 'notifications_denied';
  }
  return sosReadiness.canBypassQuietMode ? 'ready' : 'muted_in_quiet_mode';
}
