// Displays and schedules notifications through Notifee.

import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  IOSNotificationSetting,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createSerialQueue } from '../../../helpers/serialQueue';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationChannel,
  NotificationLabels,
} from '../notificationTypes';
import type { AwaitableValue } from './awaitableValue';
import { buildAndroidChannels, buildNotifeePayload } from './notifeePayloads';
import { createPressWatcher } from './notificationPresses';

const SOS_CHANNEL: NotificationChannel = 'sos';

async function canBypassQuietMode(): Promise<boolean> {
  if (Platform.OS === 'android') {
    const channel = await notifee.getChannel(SOS_CHANNEL);
    return channel?.bypassDnd === true && !channel.blocked;
  }
  const { ios } = await notifee.getNotificationSettings();
  return ios.criticalAlert === IOSNotificationSetting.ENABLED;
}

async function canUseExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

// Notifee silently drops an exact alarm that the user has not allowed.
async function selectAlarmType(): Promise<AlarmType> {
  return (await canUseExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export function createLocalNotifications(
  notificationLabels: AwaitableValue<NotificationLabels>
): LocalNotifications {
  // Notifee runs calls on a thread pool, where a cancellation can overtake a display.
  const enqueueOperation = createSerialQueue();

  async function preparePayload(
    notification: LocalNotification
  ): Promise<Notification> {
    const labels = await notificationLabels.waitForValue();
    const payload = buildNotifeePayload(notification, labels);
    const isIosSos =
      Platform.OS === 'ios' && notification.channel === SOS_CHANNEL;
    if (isIosSos && (await canBypassQuietMode())) {
      payload.ios = {
        ...payload.ios,
        critical: true,
        interruptionLevel: 'critical',
      };
    }
    return payload;
  }

  return {
    async configureNotifications(labels) {
      await notifee.createChannels(buildAndroidChannels(labels));
      await notifee.setNotificationCategories(
        Object.entries(labels.actions).map(([id, title]) => ({
          id,
          actions: [{ id, title }],
        }))
      );
      notificationLabels.setValue(labels);
    },

    displayNotification: notification =>
      enqueueOperation(async () => {
        await notifee.displayNotification(await preparePayload(notification));
      }),

    scheduleNotification: (notification, time) =>
      enqueueOperation(async () => {
        const payload = await preparePayload(notification);
        const alarmType = await selectAlarmType();
        // Notifee refuses a time that has passed.
        if (time.getTime() <= Date.now()) {
          await notifee.displayNotification(payload);
          return;
        }
        await notifee.createTriggerNotification(payload, {
          type: TriggerType.TIMESTAMP,
          timestamp: time.getTime(),
          alarmManager: { type: alarmType },
        });
      }),

    cancelNotification: id =>
      enqueueOperation(() => notifee.cancelNotification(id)),

    cancelAllNotifications: () =>
      enqueueOperation(() => notifee.cancelAllNotifications()),

    watchPresses: createPressWatcher(),

    canUseExactAlarms,

    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    canBypassQuietMode,

    openQuietModeSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings(SOS_CHANNEL)
        : Linking.openSettings(),
  };
}
