// The one Android foreground service, which keeps JavaScript, GPS and the socket running.

import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createSerialQueue } from '../../../helpers/serialQueue';
import type {
  ForegroundService,
  NotificationLabels,
} from '../notificationTypes';
import type { AppLifecycle, Permissions } from '../types';
import type { AwaitableValue } from './awaitableValue';
import { buildNotifeePayload } from './notifeePayloads';

interface ForegroundServiceDependencies {
  appLifecycle: AppLifecycle;
  notificationLabels: AwaitableValue<NotificationLabels>;
  permissions: Permissions;
}

// While the service runs, Notifee drops an update that has another id.
const SERVICE_NOTIFICATION_ID = 'foregroundService';

const {
  FOREGROUND_SERVICE_TYPE_LOCATION,
  FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
} = AndroidForegroundServiceType;

const UNSUPPORTED_SERVICE: ForegroundService = {
  isSupported: false,
  startService: () => Promise.resolve(),
  stopService: () => Promise.resolve(),
};

export function createForegroundService({
  appLifecycle,
  notificationLabels,
  permissions,
}: ForegroundServiceDependencies): ForegroundService {
  if (Platform.OS !== 'android') {
    return UNSUPPORTED_SERVICE;
  }

  const enqueueOperation = createSerialQueue();
  const taskResolvers: (() => void)[] = [];
  let runningType: AndroidForegroundServiceType | null = null;

  // Timers run in the background while this task is pending. Notifee can start
  // it before startService has resolved, or after stopService.
  notifee.registerForegroundService(async () => {
    const isRunning = await enqueueOperation(async () => runningType !== null);
    if (isRunning) {
      await new Promise<void>(resolve => taskResolvers.push(resolve));
    }
  });

  // Android 14 crashes an app that takes the location type without access to location.
  async function canUseLocationType(): Promise<boolean> {
    if (runningType === FOREGROUND_SERVICE_TYPE_LOCATION) {
      return true;
    }
    const status = await permissions.checkPermission(
      appLifecycle.isForeground() ? 'location' : 'backgroundLocation'
    );
    return status === 'granted';
  }

  return {
    isSupported: true,

    startService: (notification, { usesLocation }) =>
      enqueueOperation(async () => {
        const labels = await notificationLabels.waitForValue();
        const payload = buildNotifeePayload(notification, labels);
        const serviceType =
          usesLocation && (await canUseLocationType())
            ? FOREGROUND_SERVICE_TYPE_LOCATION
            : FOREGROUND_SERVICE_TYPE_SPECIAL_USE;
        await notifee.displayNotification({
          ...payload,
          id: SERVICE_NOTIFICATION_ID,
          android: {
            ...payload.android,
            asForegroundService: true,
            foregroundServiceTypes: [serviceType],
          },
        });
        runningType = serviceType;
      }),

    stopService: () =>
      enqueueOperation(async () => {
        runningType = null;
        await notifee.stopForegroundService();
        taskResolvers.splice(0).forEach(resolve => resolve());
      }),
  };
}
