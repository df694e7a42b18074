// The public API as the user of the previewed phone.

import { createApiClient, type ApiClient } from '../api/apiClient';
import { PREVIEW_API_URL } from '../preview/apiUrl';
import type { SimulatedPhone } from '../preview/SimulatedPhone';

export function createPhoneApi(phone: SimulatedPhone): ApiClient {
  const { token } = phone.device.tokenStorage;
  if (!token) {
    throw new Error('Sign in first.');
  }
  return createApiClient(PREVIEW_API_URL, token);
}
