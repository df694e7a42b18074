import { FakeSocketServer } from '../../../dev/servers/FakeSocketServer';
import { installFakeTimers } from '../../../dev/testing/fakeTime';
import { RealtimeClient } from './RealtimeClient';

async function connectClient(server = new FakeSocketServer()) {
  const client = new RealtimeClient('ws://api.test/socket', server.openSocket);
  const onEvent = jest.fn();
  const onDisconnection = jest.fn();
  client.watchEvents(onEvent);
  client.watchDisconnections(onDisconnection);
  client.connect('token');
  await jest.advanceTimersByTimeAsync(0);
  return { server, client, onEvent, onDisconnection };
}

function createUnreachableServer() {
  const server = new FakeSocketServer();
  server.handshakeCloseCode = 1006;
  return server;
}

function listReconnectDelaysMs({ handshakes }) {
  return handshakes
    .slice(1)
    .map(({ timeMs }, index) => timeMs - handshakes[index].timeMs);
}

beforeEach(() => installFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('reports the events of the server', async () => {
  const { server, onEvent } = await connectClient();
  const event = { type: 'resource.changed', resources: ['outings'] };

  server.sendEvents(event);

  expect(onEvent).toHaveBeenLastCalledWith(event);
});

test('refuses to send while the socket is not ready', async () => {
  const { client } = await connectClient(createUnreachableServer());

  expect(client.sendEvent({ type: 'ping' })).toBe(false);
});

test('pings every 25 s on one connection', async () => {
  const { server } = await connectClient();

  await jest.advanceTimersByTimeAsync(75_000);

  expect(server.listReceivedEvents('ping')).toHaveLength(3);
  expect(server.handshakes).toHaveLength(1);
});

test('replaces a connection whose ping has no answer within 10 s', async () => {
  const { server, onDisconnection } = await connectClient();
  server.scriptReply('ping', () => []);

  await jest.advanceTimersByTimeAsync(36_000);

  expect(onDisconnection.mock.calls).toEqual([['lost']]);
  expect(server.handshakes).toHaveLength(2);
  expect(server.connectionCount).toBe(1);
});

test('abandons a handshake after 10 s', async () => {
  const close = jest.fn();
  await connectClient({ openSocket: () => ({ close }) });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(close).toHaveBeenCalledTimes(1);
});

test.each([
  { random: 0, expectedMs: [500, 1000, 2000, 4000, 8000, 15_000, 15_000] },
  { random: 1, expectedMs: [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000] },
])(
  'doubles the reconnection delay up to a limit, with jitter $random',
  async ({ random, expectedMs }) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);
    const { server } = await connectClient(createUnreachableServer());

    await jest.advanceTimersByTimeAsync(91_000);

    expect(listReconnectDelaysMs(server).slice(0, 7)).toEqual(expectedMs);
  }
);

test('resets the reconnection delay after a successful connection', async () => {
  const { server } = await connectClient(createUnreachableServer());
  await jest.advanceTimersByTimeAsync(60_000);
  server.handshakeCloseCode = null;
  await jest.advanceTimersByTimeAsync(30_000);

  server.closeConnections();
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.connectionCount).toBe(1);
});

test('verifyConnection skips the reconnection delay', async () => {
  const { server, client } = await connectClient(createUnreachableServer());
  server.handshakeCloseCode = null;

  client.verifyConnection();

  expect(server.connectionCount).toBe(1);
});

test('does not reconnect after the server rejects the token', async () => {
  const { server, onDisconnection } = await connectClient();

  server.closeConnections(4401);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onDisconnection.mock.calls).toEqual([['unauthenticated']]);
  expect(server.handshakes).toHaveLength(1);
});

test('does not reconnect after disconnect', async () => {
  const { server, client } = await connectClient();

  client.disconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.connectionCount).toBe(0);
});

test('keeps the new socket when the replaced one closes later', async () => {
  const { client, onDisconnection } = await connectClient();

  client.connect('other-token');
  await jest.advanceTimersByTimeAsync(0);

  expect(onDisconnection).not.toHaveBeenCalled();
  expect(client.sendEvent({ type: 'ping' })).toBe(true);
});
