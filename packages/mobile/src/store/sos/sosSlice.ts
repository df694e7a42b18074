// The user's own SOS: the requests that the server has not confirmed, and the active one.
// They are stored, so that they survive a restart.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';
import type { ApiError } from '../../services/api/apiError';
import type {
  SosEndRequest,
  SosResponse,
} from '../../services/api/generatedApi';

export interface UnsentSos {
  id: string;
  /** It is sent at 0. */
  countdownSeconds: number;
  /** Why the last attempt failed. */
  error: ApiError | null;
}

export interface UnsentSosEnd extends SosEndRequest {
  sosId: string;
}

interface SosState {
  unsentSos: UnsentSos | null;
  unsentEnds: UnsentSosEnd[];
  /** The offline copy, without its location. */
  activeSos: SosResponse | null;
}

export const SOS_COUNTDOWN_SECONDS = 5;

const initialState: SosState = {
  unsentSos: null,
  unsentEnds: [],
  activeSos: null,
};

const sosSlice = createSlice({
  name: 'sos',
  initialState,
  reducers: {
    sosCountdownStarted: {
      prepare: () => ({ payload: generateUuid() }),
      reducer(state, { payload }: PayloadAction<string>) {
        state.unsentSos ??= {
          id: payload,
          countdownSeconds: SOS_COUNTDOWN_SECONDS,
          error: null,
        };
      },
    },
    sosCountdownAdvanced(
      { unsentSos },
      { payload }: PayloadAction<{ seconds: number }>
    ) {
      if (unsentSos) {
        unsentSos.countdownSeconds = Math.max(
          0,
          unsentSos.countdownSeconds - payload.seconds
        );
      }
    },
    sosAttemptFailed(
      { unsentSos },
      { payload }: PayloadAction<{ sosId: string; error: ApiError }>
    ) {
      if (unsentSos?.id === payload.sosId) {
        unsentSos.error = payload.error;
      }
    },
    sosSent(state, { payload }: PayloadAction<string>) {
      if (state.unsentSos?.id === payload) {
        state.unsentSos = null;
      }
    },
    unsentSosCancelled(state) {
      // A request whose response was lost has still reached the server.
      if (state.unsentSos?.countdownSeconds === 0) {
        state.unsentEnds.push({
          sosId: state.unsentSos.id,
          state: 'cancelled',
        });
      }
      state.unsentSos = null;
    },
    sosEndQueued(state, { payload }: PayloadAction<UnsentSosEnd>) {
      state.unsentEnds.push(payload);
    },
    sosEndSent(state, { payload }: PayloadAction<string>) {
      state.unsentEnds = state.unsentEnds.filter(
        ({ sosId }) => sosId !== payload
      );
      if (state.activeSos?.id === payload) {
        state.activeSos = null;
      }
    },
    activeSosChanged(state, { payload }: PayloadAction<SosResponse | null>) {
      state.activeSos = payload && { ...payload, lat: null, lng: null };
    },
  },
});

export const sosReducer = sosSlice.reducer;
export const {
  sosCountdownStarted,
  sosCountdownAdvanced,
  sosAttemptFailed,
  sosSent,
  unsentSosCancelled,
  sosEndQueued,
  sosEndSent,
  activeSosChanged,
} = sosSlice.actions;
