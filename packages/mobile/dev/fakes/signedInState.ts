// What a signed-in phone has stored: the token in the keychain, and the profile in redux-persist's format.

import type { SignInResponse } from '../../src/services/api/generatedApi';
import type { FakeDeviceState } from './fakeDevice';

export function buildSignedInState({
  token,
  profile,
}: SignInResponse): FakeDeviceState {
  const storedSession = JSON.stringify({ profile: JSON.stringify(profile) });
  return { token, storedItems: { 'persist:session': storedSession } };
}
