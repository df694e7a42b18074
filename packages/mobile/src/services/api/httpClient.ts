// The axios client of every API call: bearer token, timeout and retries.
import axios, {
  HttpStatusCode,
  type AxiosError,
  type AxiosInstance,
} from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

interface HttpClientOptions {
  apiUrl: string;
  getToken(): string | null;
  onUnauthenticated(): void;
}

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_FACTOR_MS = 250;

export function buildAuthorization(token: string | null): string | undefined {
  return token ? `Bearer ${token}` : undefined;
}

/** Every write carries a client-generated id, so any method is safe to repeat. */
function isRetryable(error: AxiosError): boolean {
  if (error.response) {
    return error.response.status >= HttpStatusCode.InternalServerError;
  }
  return !axios.isCancel(error);
}

export function createHttpClient({
  apiUrl,
  getToken,
  onUnauthenticated,
}: HttpClientOptions): AxiosInstance {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  client.interceptors.request.use(request => {
    // A retry keeps its header, so it never runs as a user who signed in later.
    request.headers.Authorization ??= buildAuthorization(getToken());
    return request;
  });

  client.interceptors.response.use(undefined, (error: AxiosError) => {
    const token = getToken();
    if (
      error.response?.status === HttpStatusCode.Unauthorized &&
      token !== null &&
      error.config?.headers.Authorization === buildAuthorization(token)
    ) {
      onUnauthenticated();
    }
    throw error;
  });

  axiosRetry(client, {
    retries: RETRY_COUNT,
    retryCondition: isRetryable,
    retryDelay: retryNumber =>
      exponentialDelay(retryNumber, undefined, RETRY_DELAY_FACTOR_MS),
    shouldResetTimeout: true,
  });

  return client;
}
