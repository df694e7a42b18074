// The session token, in the iOS keychain or under an Android Keystore key.

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { keyValueStorage } from './keyValueStorage';
import type { TokenStorage } from './types';

const KEYCHAIN_ITEM = { service: 'app.sawa.mobile.session' };
const KEYCHAIN_USERNAME = 'session';

// An iOS keychain item outlives an uninstall; this key does not.
const INSTALLATION_MARKER_KEY = 'hasWrittenToken';

export const tokenStorage: TokenStorage = {
  async readToken() {
    if ((await keyValueStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await tokenStorage.deleteToken();
      return null;
    }
    const credentials = await getGenericPassword(KEYCHAIN_ITEM);
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    await setGenericPassword(KEYCHAIN_USERNAME, token, {
      ...KEYCHAIN_ITEM,
      // Readable on a locked phone, and never restored to another one.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await keyValueStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },

  async deleteToken() {
    await resetGenericPassword(KEYCHAIN_ITEM);
  },
};
