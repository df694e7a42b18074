import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

const { RNKeychainManager } = NativeModules;

beforeEach(() => tokenStorage.writeToken('token'));

test('reads the written token', async () => {
  expect(await tokenStorage.readToken()).toBe('token');
});

test('reads null after deletion', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('stores the token so that only this phone reads it, while locked too', () => {
  const [options] =
    RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;

  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('discards the token of a previous installation', async () => {
  await AsyncStorage.clear();

  expect(await tokenStorage.readToken()).toBeNull();
  expect(await getGenericPassword()).toBe(false);
});

test('rejects on a keychain error', async () => {
  RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('Keystore unavailable')
  );

  await expect(tokenStorage.readToken()).rejects.toThrow(
    'Keystore unavailable'
  );
});
