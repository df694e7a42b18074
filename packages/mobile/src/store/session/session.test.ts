import { buildNotification } from '../../../dev/factories/notifications';
import { buildOuting } from '../../../dev/factories/outings';
import {
  buildOwnShare,
  buildVisibleShare,
} from '../../../dev/factories/shares';
import { buildProfile } from '../../../dev/factories/users';
import { buildRefusal } from '../../../dev/servers/FakeHttpServer';
import { startApp, TEST_TOKEN } from '../../../dev/testing/startApp';
import { selectSessionPhase } from './sessionSelectors';
import { signedOut } from './sessionSlice';
import { openSession, restoreSession } from './sessionThunks';

const ACCOUNT_DATA_PATTERN = /amira|karim|picnic|test-token/i;

function getPhase(app) {
  return selectSessionPhase(app.store.getState());
}

function signIn(app) {
  const response = { token: 'new-token', profile: buildProfile() };
  return app.dispatch(openSession(response));
}

function signOut(app) {
  return app.dispatch(signedOut());
}

function startAppWithAccountData() {
  return startApp({
    responses: {
      listOutings: [buildOuting()],
      listOwnShares: [buildOwnShare()],
      listVisibleShares: [buildVisibleShare()],
    },
    socketEvents: [{ type: 'notification', notification: buildNotification() }],
  });
}

describe('launch', () => {
  test('restores the session without a network', async () => {
    const app = await startApp({ profile: null });
    await signIn(app);

    await app.restartApp({ isOnline: false });

    expect(getPhase(app)).toBe('active');
  });

  test('stores the token in the keychain only', async () => {
    const app = await startApp({ profile: null });

    await signIn(app);

    expect(app.device.tokenStorage.token).toBe('new-token');
    expect(JSON.stringify(app.device.keyValueStorage.items)).not.toContain(
      'new-token'
    );
  });

  test('keeps the session through a keychain error until a retry succeeds', async () => {
    const app = await startApp({ device: { isKeychainReadable: false } });
    expect(getPhase(app)).toBe('keychainFailed');
    expect(app.device.crashReporter.errors.splice(0)).toHaveLength(1);

    app.device.tokenStorage.isReadable = true;
    await app.dispatch(restoreSession());

    expect(getPhase(app)).toBe('active');
  });

  test('revokes the token that a previous installation left in the keychain', async () => {
    const app = await startApp({
      profile: null,
      device: { token: 'old-token' },
    });

    expect(getPhase(app)).toBe('signedOut');
    expect(app.http.requests).toMatchObject([
      { endpointName: 'signOut', authorization: 'Bearer old-token' },
    ]);
  });
});

describe('sign-out', () => {
  test('follows a 401', async () => {
    const app = await startApp({
      responses: { listOutings: () => buildRefusal(401, 'unauthenticated') },
    });

    expect(getPhase(app)).toBe('signedOut');
  });

  test("follows the socket's rejection of the token", async () => {
    const app = await startApp();

    await app.runAndWait(() => app.socket.closeConnections(4401));

    expect(getPhase(app)).toBe('signedOut');
  });

  test('leaves no account data in memory or in storage', async () => {
    const app = await startAppWithAccountData();
    const { keyValueStorage, tokenStorage } = app.device;
    expect(JSON.stringify(keyValueStorage.items)).toContain('Picnic');

    await signOut(app);

    expect(
      JSON.stringify([
        app.store.getState(),
        keyValueStorage.items,
        tokenStorage.token,
      ])
    ).not.toMatch(ACCOUNT_DATA_PATTERN);
  });

  test('discards a response that arrives afterwards', async () => {
    const listOutings = () =>
      new Promise(resolve => setTimeout(resolve, 5000, [buildOuting()]));
    const app = await startApp({ responses: { listOutings } });

    await signOut(app);
    await app.advanceTime(5000);

    expect(JSON.stringify(app.store.getState())).not.toMatch(
      ACCOUNT_DATA_PATTERN
    );
  });

  test.each([
    ['the socket', app => app.socket.connectionCount > 0],
    ['the push registration', app => app.push.isRegistered],
    ['the GPS', app => app.device.geolocation.isWatching],
    [
      'the displayed notifications',
      app => app.device.localNotifications.displayed.length > 0,
    ],
  ])('releases %s', async (_name, isInUse) => {
    const app = await startAppWithAccountData();
    expect(isInUse(app)).toBe(true);

    await signOut(app);

    expect(isInUse(app)).toBe(false);
  });

  test('offline, holds after a restart', async () => {
    const app = await startApp({ device: { isOnline: false } });
    await signOut(app);

    await app.restartApp();

    expect(getPhase(app)).toBe('signedOut');
  });

  test('offline, revokes the token when the network returns', async () => {
    const app = await startApp({ device: { isOnline: false } });
    await signOut(app);

    await app.setOnline(true);

    expect(app.http.listRequests('signOut')).toMatchObject([
      { authorization: `Bearer ${TEST_TOKEN}` },
    ]);
  });
});
