// Opens, restores and closes the session, and deletes its account.
import { buildAuthorization } from '../../services/api/httpClient';
import {
  convertToApiError,
  isTransientError,
} from '../../services/api/apiError';
import type { SignInResponse } from '../../services/api/generatedApi';
import { showBanner } from '../../services/banners';
import { selectTranslator } from '../preferences/preferenceSelectors';
import type { AppThunk } from '../types';
import { selectProfile } from './sessionSelectors';
import {
  keychainRead,
  keychainReadFailed,
  signedIn,
  signedOut,
} from './sessionSlice';

export function openSession(response: SignInResponse): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await dispatch(revokeAbandonedToken());
    await device.tokenStorage.writeToken(response.token);
    dispatch(signedIn(response));
  };
}

/** A session needs both the keychain's token and the stored profile. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    let token: string | null;
    try {
      token = await device.tokenStorage.readToken();
    } catch (error) {
      device.crashReporter.recordError(error as Error);
      dispatch(keychainReadFailed());
      return;
    }
    if (selectProfile(getState()) === null) {
      dispatch(keychainRead(null));
    } else {
      dispatch(token === null ? signedOut() : keychainRead(token));
    }
  };
}

/**
 * Revokes the keychain's token after a sign-out or a reinstall. Offline, the
 * token stays in the keychain, unused, until a later call reaches the server.
 */
export function revokeAbandonedToken(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { device, httpClient }) => {
    const token = await device.tokenStorage.readToken();
    if (token === null) {
      return;
    }
    try {
      await httpClient.post('/auth/sign-out', undefined, {
        headers: { Authorization: buildAuthorization(token) },
      });
    } catch (error) {
      if (isTransientError(convertToApiError(error))) {
        return;
      }
    }
    if ((await device.tokenStorage.readToken()) === token) {
      await device.tokenStorage.deleteToken();
    }
  };
}

/**
 * Not a mutation: the server closes the socket before it answers, and the
 * sign-out that follows aborts every pending mutation.
 */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    try {
      await httpClient.delete('/me');
    } catch (error) {
      throw convertToApiError(error);
    }
    dispatch(signedOut());
    const t = selectTranslator(getState());
    showBanner({ title: t('settings.deletion.success') });
  };
}
