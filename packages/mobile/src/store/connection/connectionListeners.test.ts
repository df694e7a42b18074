import { buildOuting } from '../../../dev/factories/outings';
import { startApp, TEST_TOKEN } from '../../../dev/testing/startApp';
import { generatedApi } from '../../services/api/generatedApi';
import { getServerTimeMs, selectIsOffline } from './connectionSlice';

function listCachedOutings(app) {
  return generatedApi.endpoints.listOutings.select()(app.store.getState()).data;
}

test('opens one socket with the session token', async () => {
  const app = await startApp();

  expect(app.socket.handshakes).toMatchObject([
    { url: 'ws://api.test/socket', token: TEST_TOKEN },
  ]);
});

test('opens no socket while signed out', async () => {
  const app = await startApp({ profile: null });

  expect(app.socket.handshakes).toEqual([]);
});

test('is offline while the server is unreachable', async () => {
  const app = await startApp();

  await app.runAndWait(() => app.socket.closeConnections());

  expect(selectIsOffline(app.store.getState())).toBe(true);
});

test('reconnects as soon as the network returns', async () => {
  const app = await startApp({ device: { isOnline: false } });
  await app.advanceTime(120_000);

  await app.setOnline(true);

  expect(selectIsOffline(app.store.getState())).toBe(false);
});

test('pings on returning to the foreground', async () => {
  const app = await startApp();
  app.device.appLifecycle.setForeground(false);

  app.device.appLifecycle.setForeground(true);

  expect(app.socket.listReceivedEvents('ping')).toHaveLength(1);
});

test('loads what changed while the socket was closed', async () => {
  const app = await startApp();
  app.socket.closeConnections();
  app.http.seedResponses({ listOutings: [buildOuting()] });

  await app.advanceTime(1000);

  expect(listCachedOutings(app)).toHaveLength(1);
});

test('loads a query that failed at launch once the socket connects', async () => {
  const app = await startApp({
    device: { isOnline: false },
    responses: { listOutings: [buildOuting()] },
  });
  await app.advanceTime(60_000);

  await app.setOnline(true);

  expect(listCachedOutings(app)).toHaveLength(1);
});

test('reloads only the resource that an event names', async () => {
  const app = await startApp();
  app.http.requests.length = 0;

  await app.sendEvents({ type: 'resource.changed', resources: ['outings'] });

  expect(app.http.requests).toMatchObject([{ endpointName: 'listOutings' }]);
});

test('reloads a changed resource while an unrelated request hangs', async () => {
  const app = await startApp();
  app.http.seedResponses({
    listContacts: () => new Promise(() => {}),
    listOutings: [buildOuting()],
  });
  await app.sendEvents({ type: 'resource.changed', resources: ['contacts'] });

  await app.sendEvents({ type: 'resource.changed', resources: ['outings'] });

  expect(listCachedOutings(app)).toHaveLength(1);
});

test('shows the stored outings after an offline restart', async () => {
  const app = await startApp({ responses: { listOutings: [buildOuting()] } });

  await app.restartApp({ isOnline: false });
  await app.advanceTime(120_000);

  expect(listCachedOutings(app)).toHaveLength(1);
});

test("follows the server's clock when the phone's is 10 minutes fast", async () => {
  const app = await startApp();
  app.socket.clockOffsetMs = -600_000;

  await app.advanceTime(25_000);

  expect(getServerTimeMs(app.store.getState())).toBe(Date.now() - 600_000);
});
