import { buildSettings } from '../../../dev/factories/users';
import { startApp } from '../../../dev/testing/startApp';
import type { TestApp } from '../../../dev/testing/TestApp';
import { selectSettings } from '../preferences/preferenceSelectors';
import { signedOut } from '../session/sessionSlice';
import { settingsChanged, type SettingsChanges } from './settingsSlice';

function startAppWithStoredSettings() {
  const storedSettings = buildSettings();
  return startApp({
    responses: {
      getSettings: () => storedSettings,
      updateSettings: ({ body }) => Object.assign(storedSettings, body),
    },
  });
}

function changeSettings(app: TestApp, changes: SettingsChanges) {
  return app.dispatch(settingsChanged(changes));
}

function listSentChanges(app: TestApp) {
  return app.http.listRequests('updateSettings').map(({ body }) => body);
}

test('only the changed setting is sent', async () => {
  const app = await startAppWithStoredSettings();

  await changeSettings(app, { units: 'mi' });
  await app.advanceTime(60_000);

  expect(listSentChanges(app)).toEqual([{ units: 'mi' }]);
});

test('a confirmed change stays applied', async () => {
  const app = await startAppWithStoredSettings();

  await changeSettings(app, { units: 'mi' });
  await app.advanceTime(60_000);

  expect(selectSettings(app.store.getState())?.units).toBe('mi');
});

test('a change made offline holds after a restart', async () => {
  const app = await startAppWithStoredSettings();
  await app.setOnline(false);

  await changeSettings(app, { reportAlerts: false });
  await app.restartApp();

  expect(selectSettings(app.store.getState())?.reportAlerts).toBe(false);
});

test('changes made offline are sent together on reconnection', async () => {
  const app = await startAppWithStoredSettings();
  await app.setOnline(false);
  await changeSettings(app, { reportAlerts: false });
  await changeSettings(app, { units: 'mi' });

  await app.setOnline(true);

  expect(listSentChanges(app)).toEqual([{ reportAlerts: false, units: 'mi' }]);
});

test('a setting that changes again during its request ends with the last value', async () => {
  const app = await startAppWithStoredSettings();

  await app.runAndWait(() => {
    app.store.dispatch(settingsChanged({ voiceAlerts: false }));
    app.store.dispatch(settingsChanged({ voiceAlerts: true }));
  });

  expect(listSentChanges(app)).toEqual([
    { voiceAlerts: false },
    { voiceAlerts: true },
  ]);
  expect(selectSettings(app.store.getState())?.voiceAlerts).toBe(true);
});

test('a refused change is undone', async () => {
  const app = await startAppWithStoredSettings();
  app.http.refuseRequests('updateSettings', 403, 'forbidden');

  await changeSettings(app, { units: 'mi' });

  expect(selectSettings(app.store.getState())?.units).toBe('km');
});

test('signing out discards a pending change', async () => {
  const app = await startAppWithStoredSettings();
  await app.setOnline(false);
  await changeSettings(app, { units: 'mi' });

  await app.dispatch(signedOut());

  expect(app.store.getState().settings.pendingChanges).toEqual({});
});
