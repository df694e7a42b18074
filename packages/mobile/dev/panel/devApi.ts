// The dev routes of the server that the preview calls.

import { DevApiClient } from '../api/DevApiClient';
import { PREVIEW_API_URL } from '../preview/apiUrl';

export const devApi = new DevApiClient(PREVIEW_API_URL);
