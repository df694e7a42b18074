import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  buildLocalNotification,
  NOTIFICATION_LABELS,
} from '../../../../dev/factories/localNotifications';
import { createForegroundService } from './foregroundService';

const notification = buildLocalNotification({ channel: 'ongoing' });
const device = { isForeground: true, grantedPermissions: [] };

function createService() {
  return createForegroundService({
    appLifecycle: { isForeground: () => device.isForeground },
    notificationLabels: { waitForValue: async () => NOTIFICATION_LABELS },
    permissions: {
      checkPermission: async name =>
        device.grantedPermissions.includes(name) ? 'granted' : 'denied',
    },
  });
}

function hasLocationType() {
  const [{ android }] = notifee.displayNotification.mock.lastCall;
  return android.foregroundServiceTypes.includes(
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION
  );
}

function startHeadlessTask() {
  const [runTask] = notifee.registerForegroundService.mock.lastCall;
  return runTask();
}

function isPending(promise: Promise<void>) {
  return Promise.race([
    promise.then(() => false),
    new Promise(resolve => setImmediate(() => resolve(true))),
  ]);
}

beforeEach(() => {
  jest.clearAllMocks();
  device.isForeground = true;
  device.grantedPermissions = ['location'];
});

if (Platform.OS === 'ios') {
  test('displays nothing', async () => {
    await createService().startService(notification, { usesLocation: true });

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  test.each([true, false])(
    'the location type follows usesLocation %p',
    async usesLocation => {
      await createService().startService(notification, { usesLocation });

      expect(hasLocationType()).toBe(usesLocation);
    }
  );

  test('omits the location type when location is denied', async () => {
    device.grantedPermissions = [];

    await createService().startService(notification, { usesLocation: true });

    expect(hasLocationType()).toBe(false);
  });

  test('omits the location type on a background start without background location', async () => {
    device.isForeground = false;

    await createService().startService(notification, { usesLocation: true });

    expect(hasLocationType()).toBe(false);
  });

  test('keeps the location type on an update in the background', async () => {
    const service = createService();
    await service.startService(notification, { usesLocation: true });
    device.isForeground = false;

    await service.startService(notification, { usesLocation: true });

    expect(hasLocationType()).toBe(true);
  });

  test('uses one notification id for every purpose', async () => {
    const service = createService();

    for (const id of ['sharing', 'transit']) {
      await service.startService(
        { ...notification, id },
        { usesLocation: true }
      );
    }

    const [[first], [second]] = notifee.displayNotification.mock.calls;
    expect(second.id).toBe(first.id);
  });

  test('the headless task runs until the service stops', async () => {
    const service = createService();
    service.startService(notification, { usesLocation: true });
    const task = startHeadlessTask();
    expect(await isPending(task)).toBe(true);

    await service.stopService();

    expect(await isPending(task)).toBe(false);
  });

  test('a headless task that starts after the stop ends at once', async () => {
    const service = createService();
    await service.startService(notification, { usesLocation: true });
    await service.stopService();

    expect(await isPending(startHeadlessTask())).toBe(false);
  });
}
