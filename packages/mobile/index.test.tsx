import notifee from '@notifee/react-native';
import { recordError } from '@react-native-firebase/crashlytics';
import {
  cleanup,
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { WebSocket } from 'ws';
// Transforming every screen must not count towards the test's timeout.
import './App';
import { buildNotification } from './dev/factories/notifications';
import { buildOuting } from './dev/factories/outings';
import { buildProfile } from './dev/factories/users';
import { buildSignedInState } from './dev/fakes/signedInState';
import { FakeHttpServer } from './dev/servers/FakeHttpServer';
import { FakeSocketServer } from './dev/servers/FakeSocketServer';
import { startLoopbackServer } from './dev/servers/loopbackSocketServer';
import { routeRequestsTo } from './dev/testing/httpTransport';
import * as applicationModule from './src/application';
import { keyValueStorage } from './src/services/device/keyValueStorage';
import { tokenStorage } from './src/services/device/tokenStorage';

const createApplication = jest.spyOn(applicationModule, 'createApplication');
let loopbackServer;

configure({ asyncUtilTimeout: 5_000 });

async function startServers() {
  const httpServer = new FakeHttpServer();
  httpServer.seedResponses({ listOutings: [buildOuting({ title: 'Picnic' })] });
  routeRequestsTo(httpServer);

  const socketServer = new FakeSocketServer();
  socketServer.initialEvents = [
    { type: 'notification', notification: buildNotification() },
  ];
  loopbackServer = await startLoopbackServer(socketServer);
  // Its constructor takes headers, as React Native's does.
  global.WebSocket = WebSocket;
  jest.doMock('./src/config/apiUrl', () => ({
    API_URL: `http://127.0.0.1:${loopbackServer.port}`,
  }));
}

async function storeSession() {
  const { token, storedItems } = buildSignedInState({
    token: 'token',
    profile: buildProfile(),
  });
  await tokenStorage.writeToken(token);
  for (const [key, value] of Object.entries(storedItems)) {
    await keyValueStorage.setItem(key, value);
  }
}

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Sawa'
  );
  return getComponent();
}

afterEach(() => {
  loopbackServer.stopServer();
  cleanup();
  createApplication.mock.results[0]?.value.dispose();
});

test('the production entry runs a stored session on the native adapters', async () => {
  await startServers();
  await storeSession();

  const Root = loadRootComponent();
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  render(<Root />);

  expect(await screen.findByText('Picnic')).toBeOnTheScreen();
  expect(recordError).not.toHaveBeenCalled();
});
