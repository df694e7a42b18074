// The countdown, the retries of an unconfirmed SOS, and its end.
import { DEFAULT_POINT, offsetPoint } from '../../../dev/factories/locations';
import { buildSentSos } from '../../../dev/factories/sos';
import { acceptSosRequests } from '../../../dev/testing/acceptSosRequests';
import { startApp, type AppOptions } from '../../../dev/testing/startApp';
import type { TestApp } from '../../../dev/testing/TestApp';
import { MINUTE_MS, SECOND_MS } from '../../config/time';
import type { SosRequest } from '../../services/api/generatedApi';
import { signedOut } from '../session/sessionSlice';
import { selectOwnActiveSos, selectUnsentSos } from './sosSelectors';
import { sosCountdownStarted, unsentSosCancelled } from './sosSlice';
import { resolveOwnSos } from './sosThunks';

async function startCountdown(options?: AppOptions) {
  const app = await startApp(options);
  acceptSosRequests(app);
  await app.dispatch(sosCountdownStarted());
  return app;
}

function listSosRequests(app: TestApp) {
  return app.http
    .listRequests('startSos')
    .map(({ body }) => body as SosRequest);
}

describe('countdown', () => {
  test('sends nothing before 5 seconds', async () => {
    const app = await startCountdown();

    await app.advanceTime(5 * SECOND_MS - 1);

    expect(listSosRequests(app)).toEqual([]);
  });

  test('sends the fix that arrived during it', async () => {
    const app = await startCountdown();
    const point = offsetPoint(DEFAULT_POINT, { northMeters: 300 });
    await app.runAndWait(() => app.device.geolocation.emitFix(point));

    await app.advanceTime(5 * SECOND_MS);

    expect(listSosRequests(app)).toMatchObject([{ location: point }]);
  });

  test('makes no request once cancelled', async () => {
    const app = await startCountdown();
    await app.advanceTime(4 * SECOND_MS);

    await app.dispatch(unsentSosCancelled());
    await app.advanceTime(10 * SECOND_MS);

    expect([
      ...listSosRequests(app),
      ...app.http.listRequests('endSos'),
    ]).toEqual([]);
  });

  test('sends at once when the phone is locked', async () => {
    const app = await startCountdown();

    await app.setForeground(false);

    expect(listSosRequests(app)).toHaveLength(1);
  });
});

describe('sending', () => {
  test.each<[string, AppOptions['device']]>([
    ['there is no fix', { location: null }],
    ['location is denied', { permissions: { location: 'denied' } }],
  ])('sends without a location when %s', async (_condition, device) => {
    const app = await startCountdown({ device });

    await app.advanceTime(5 * SECOND_MS);

    expect(listSosRequests(app)).toMatchObject([{ location: null }]);
  });

  test('keeps one location watcher from the countdown into the share', async () => {
    const app = await startCountdown();
    const watchLocation = jest.spyOn(app.device.geolocation, 'watchLocation');

    await app.advanceTime(5 * SECOND_MS);

    expect(watchLocation).not.toHaveBeenCalled();
    expect(app.device.geolocation.isWatching).toBe(true);
  });

  test('uploads later fixes', async () => {
    const app = await startCountdown({ device: { location: null } });
    await app.advanceTime(5 * SECOND_MS);

    await app.runAndWait(() => app.device.geolocation.emitFix(DEFAULT_POINT));

    expect(app.socket.listReceivedEvents('position.update')).toMatchObject([
      DEFAULT_POINT,
    ]);
  });

  test('retries with the same id while responses are lost', async () => {
    const app = await startCountdown();
    app.http.dropResponses('startSos');

    await app.advanceTime(20 * SECOND_MS);

    const ids = listSosRequests(app).map(({ id }) => id);
    expect(ids.length).toBeGreaterThan(3);
    expect(new Set(ids).size).toBe(1);
  });

  test('stops retrying once the server confirms', async () => {
    const app = await startCountdown();

    await app.advanceTime(MINUTE_MS);

    expect(listSosRequests(app)).toHaveLength(1);
  });

  test('sends an offline SOS after a restart and a reconnection', async () => {
    const app = await startCountdown({ device: { isOnline: false } });
    await app.advanceTime(10 * SECOND_MS);

    await app.restartApp({ isOnline: true });

    expect(selectOwnActiveSos(app.store.getState())).toBeDefined();
    expect(selectUnsentSos(app.store.getState())).toBeNull();
  });

  test('retries without a fix that the server refused', async () => {
    const app = await startCountdown();
    await app.runAndWait(() =>
      app.device.geolocation.emitFix({ ...DEFAULT_POINT, accuracyM: -1 })
    );
    app.http.refuseRequests('startSos', 422, 'invalid_input');

    await app.advanceTime(10 * SECOND_MS);

    expect(listSosRequests(app)).toMatchObject([
      { location: DEFAULT_POINT },
      { location: null },
    ]);
  });

  test('cancels on the server an SOS whose response was lost', async () => {
    const app = await startCountdown();
    app.http.dropResponses('startSos');
    await app.advanceTime(5 * SECOND_MS);

    await app.dispatch(unsentSosCancelled());
    await app.advanceTime(10 * SECOND_MS);

    expect(app.http.listRequests('endSos')).toMatchObject([
      {
        path: `/sos/${listSosRequests(app)[0]?.id}/end`,
        body: { state: 'cancelled' },
      },
    ]);
  });

  test('does not wait for the unanswered end of an earlier SOS', async () => {
    const app = await startCountdown();
    app.http.seedResponses({ endSos: () => new Promise(jest.fn()) });
    await app.dispatch(resolveOwnSos(buildSentSos()));

    await app.advanceTime(5 * SECOND_MS);

    expect(listSosRequests(app)).toHaveLength(1);
  });

  test('forgets an unsent SOS on sign-out', async () => {
    const app = await startCountdown({ device: { isOnline: false } });

    await app.dispatch(signedOut());

    expect(selectUnsentSos(app.store.getState())).toBeNull();
  });
});

describe('ending offline', () => {
  async function resolveSosOffline() {
    const sos = buildSentSos();
    const app = await startApp({
      responses: { listSosEvents: [sos], listOwnShares: [sos.share] },
    });
    await app.setOnline(false);
    await app.dispatch(resolveOwnSos(sos));
    return app;
  }

  test('stops the GPS at once', async () => {
    const app = await resolveSosOffline();

    expect(app.device.geolocation.isWatching).toBe(false);
  });

  test('sends the end after a restart and a reconnection', async () => {
    const app = await resolveSosOffline();

    await app.restartApp({ isOnline: true });

    expect(app.http.listRequests('endSos')).toMatchObject([
      { path: '/sos/sos-1/end', body: { state: 'resolved' } },
    ]);
  });

  test('sends a later SOS before that end', async () => {
    const app = await resolveSosOffline();
    acceptSosRequests(app);
    await app.dispatch(sosCountdownStarted());
    await app.advanceTime(10 * SECOND_MS);

    await app.restartApp({ isOnline: true });

    const names = app.http.requests.map(({ endpointName }) => endpointName);
    expect(names.filter(name => name.endsWith('Sos'))).toEqual([
      'startSos',
      'endSos',
    ]);
  });
});
