// Starts the app in a Jest test, signed in and under fake timers, and stops it afterwards.

import type { Application } from '../../src/application';
import type { Locale } from '../../src/config/locales';
import type {
  ProfileResponse,
  ServerEvent,
} from '../../src/services/api/generatedApi';
import { DEFAULT_POINT, buildRegion } from '../factories/locations';
import { buildProfile, buildSettings } from '../factories/users';
import type { FakeDeviceState } from '../fakes/fakeDevice';
import { buildSignedInState } from '../fakes/signedInState';
import {
  FakeHttpServer,
  type SeededResponses,
} from '../servers/FakeHttpServer';
import { FakeSocketServer } from '../servers/FakeSocketServer';
import { installFakeTimers } from './fakeTime';
import { TestApp } from './TestApp';

export interface AppOptions {
  device?: FakeDeviceState;
  locale?: Locale;
  /** Null starts signed out. */
  profile?: ProfileResponse | null;
  responses?: SeededResponses;
  /** Sent on each connection, after `ready`. */
  socketEvents?: ServerEvent[];
}

export const TEST_TOKEN = 'test-token';

const runningApps: TestApp[] = [];

// Installed before the test body, so that factories read the fake time.
beforeEach(() => installFakeTimers());

// A test that expects a crash report removes it from `crashReporter.errors`.
afterEach(() => {
  const apps = runningApps.splice(0);
  apps.forEach(app => app.stopApp());
  jest.clearAllTimers();
  expect(apps.flatMap(app => app.device.crashReporter.errors)).toEqual([]);
});

/** Without `mountViews`, it runs the store and the services alone. */
export async function startApp(
  {
    device,
    locale = 'en',
    profile = buildProfile({ locale }),
    responses,
    socketEvents = [],
  }: AppOptions = {},
  mountViews?: (application: Application) => () => void
): Promise<TestApp> {
  const app = new TestApp(
    new FakeHttpServer(),
    new FakeSocketServer(),
    mountViews
  );
  app.socket.initialEvents = socketEvents;
  app.http.seedResponses({
    getProfile: profile ?? undefined,
    getRegion: buildRegion(),
    getSettings: buildSettings(),
    ...responses,
  });
  runningApps.push(app);
  await app.launchApp({
    ...(profile && buildSignedInState({ token: TEST_TOKEN, profile })),
    isRightToLeft: locale === 'ar',
    location: DEFAULT_POINT,
    ...device,
    deviceInfo: { locale, ...device?.deviceInfo },
  });
  return app;
}
