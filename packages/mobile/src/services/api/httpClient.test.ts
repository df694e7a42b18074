import {
  buildRefusal,
  FakeHttpServer,
} from '../../../dev/servers/FakeHttpServer';
import { installFakeTimers } from '../../../dev/testing/fakeTime';
import {
  routeRequestsTo,
  TEST_API_URL,
} from '../../../dev/testing/httpTransport';
import { convertToApiError } from './apiError';
import { createHttpClient } from './httpClient';

function createClient(getProfile) {
  const server = new FakeHttpServer();
  server.seedResponses({ getProfile });
  routeRequestsTo(server);
  const getToken = jest.fn(() => 'token');
  const onUnauthenticated = jest.fn();
  const client = createHttpClient({
    apiUrl: TEST_API_URL,
    getToken,
    onUnauthenticated,
  });

  async function requestProfile() {
    const result = client
      .get('/me')
      .then(({ data }) => data, convertToApiError);
    await jest.advanceTimersByTimeAsync(60_000);
    return result;
  }

  return { server, getToken, onUnauthenticated, requestProfile };
}

beforeEach(() => installFakeTimers());

test('sends the token as a bearer header', async () => {
  const { server, requestProfile } = createClient({});

  await requestProfile();

  expect(server.requests[0].authorization).toBe('Bearer token');
});

test('sends no Authorization header without a token', async () => {
  const { server, getToken, requestProfile } = createClient({});
  getToken.mockReturnValue(null);

  await requestProfile();

  expect(server.requests[0].authorization).toBeNull();
});

test.each([
  { delayMs: 9999, requestCount: 1, expected: { id: 'user' } },
  { delayMs: 10_001, requestCount: 3, expected: { code: 'network_error' } },
])(
  'sends $requestCount request(s) when each response takes $delayMs ms',
  async ({ delayMs, requestCount, expected }) => {
    const { server, requestProfile } = createClient(
      () => new Promise(resolve => setTimeout(resolve, delayMs, { id: 'user' }))
    );

    expect(await requestProfile()).toMatchObject(expected);
    expect(server.requests).toHaveLength(requestCount);
  }
);

test('waits longer before the second retry than before the first', async () => {
  const timesMs = [];
  const { requestProfile } = createClient(() => {
    timesMs.push(Date.now());
    return buildRefusal(503, 'unavailable');
  });

  await requestProfile();

  expect(timesMs[1] - timesMs[0]).toBeGreaterThanOrEqual(500);
  expect(timesMs[2] - timesMs[1]).toBeGreaterThan(timesMs[1] - timesMs[0]);
});

test('returns the response of a retry that succeeds', async () => {
  const { requestProfile } = createClient(
    jest
      .fn()
      .mockRejectedValueOnce(new TypeError('fetch failed'))
      .mockReturnValue({ id: 'user' })
  );

  expect(await requestProfile()).toEqual({ id: 'user' });
});

test.each([401, 403, 409, 429])('does not retry a %i', async status => {
  const { server, requestProfile } = createClient(() =>
    buildRefusal(status, 'forbidden')
  );

  await requestProfile();

  expect(server.requests).toHaveLength(1);
});

test("reports a proxy's error page as unavailable", async () => {
  const { requestProfile } = createClient(
    () => new Response('<h1>Bad Gateway</h1>', { status: 502 })
  );

  expect(await requestProfile()).toMatchObject({ code: 'unavailable' });
});

test('retries with the original token after another user signs in', async () => {
  const { server, getToken, requestProfile } = createClient(() => {
    getToken.mockReturnValue('other-token');
    return buildRefusal(503, 'unavailable');
  });

  await requestProfile();

  expect(server.requests[2].authorization).toBe('Bearer token');
});

test('reports a 401 for the current token', async () => {
  const { onUnauthenticated, requestProfile } = createClient(() =>
    buildRefusal(401, 'unauthenticated')
  );

  await requestProfile();

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

test('ignores a 401 for the token of an earlier session', async () => {
  const { getToken, onUnauthenticated, requestProfile } = createClient(() => {
    getToken.mockReturnValue('other-token');
    return buildRefusal(401, 'unauthenticated');
  });

  await requestProfile();

  expect(onUnauthenticated).not.toHaveBeenCalled();
});
