// Who is signed in. The token's stored copy is in the keychain, never beside this slice.
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import {
  generatedApi,
  type ProfileResponse,
  type SignInResponse,
} from '../../services/api/generatedApi';

interface SessionState {
  keychainStatus: 'unread' | 'failed' | 'read';
  token: string | null;
  profile: ProfileResponse | null;
  /** Whether the server, rather than the user, ended the last session. */
  isRevoked?: boolean;
}

const initialState: SessionState = {
  keychainStatus: 'unread',
  token: null,
  profile: null,
};

const { getProfile, updateProfile } = generatedApi.endpoints;

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    keychainReadFailed(state) {
      state.keychainStatus = 'failed';
    },
    keychainRead(state, action: PayloadAction<string | null>) {
      state.keychainStatus = 'read';
      state.token = action.payload;
    },
    signedIn: (_state, action: PayloadAction<SignInResponse>) => ({
      keychainStatus: 'read' as const,
      ...action.payload,
    }),
    signedOut: (
      _state,
      action: PayloadAction<{ isRevoked: true } | undefined>
    ) => ({
      ...initialState,
      ...action.payload,
      keychainStatus: 'read' as const,
    }),
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(getProfile.matchFulfilled, updateProfile.matchFulfilled),
      (state, action) => {
        if (state.token !== null) {
          state.profile = action.payload;
        }
      }
    );
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { keychainReadFailed, keychainRead, signedIn, signedOut } =
  sessionSlice.actions;
