import { Platform } from 'react-native';
import { buildOwnShare } from '../../../dev/factories/shares';
import { startApp } from '../../../dev/testing/startApp';

function receiveOwnShares(app, shares) {
  app.http.seedResponses({ listOwnShares: shares });
  return app.sendEvents({ type: 'resource.changed', resources: ['shares'] });
}

// Only Android has a foreground service.
beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('runs neither the service nor the GPS without an activity', async () => {
  const { device } = await startApp();

  expect(device.foregroundService.runningService).toBeNull();
  expect(device.geolocation.isWatching).toBe(false);
});

test('keeps the service and the GPS running on a locked phone', async () => {
  const app = await startApp({
    responses: { listOwnShares: [buildOwnShare()] },
  });

  await app.setForeground(false);

  expect(app.device.foregroundService.runningService).toMatchObject({
    usesLocation: true,
  });
  expect(app.device.geolocation.isWatching).toBe(true);
});

test('stops the service and the GPS when the last activity ends', async () => {
  const app = await startApp({
    responses: { listOwnShares: [buildOwnShare()] },
  });

  await receiveOwnShares(app, []);

  expect(app.device.foregroundService.runningService).toBeNull();
  expect(app.device.geolocation.isWatching).toBe(false);
});

test('resumes the service after an offline restart', async () => {
  const app = await startApp({
    responses: { listOwnShares: [buildOwnShare()] },
  });

  await app.restartApp({ isOnline: false });

  expect(app.device.foregroundService.runningService).not.toBeNull();
});

test('starts no location service without the location permission', async () => {
  const { device } = await startApp({
    device: { permissions: { location: 'denied' } },
    responses: { listOwnShares: [buildOwnShare()] },
  });

  expect(device.foregroundService.runningService?.usesLocation).toBeFalsy();
});

test('repeats a start that Android refused once the app is visible', async () => {
  const app = await startApp();
  await app.setForeground(false);
  await receiveOwnShares(app, [buildOwnShare()]);
  expect(app.device.crashReporter.errors.splice(0)).toHaveLength(1);

  await app.setForeground(true);

  expect(app.device.foregroundService.runningService).not.toBeNull();
});
