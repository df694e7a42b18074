import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  IOSNotificationSetting,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  buildLocalNotification,
  NOTIFICATION_LABELS,
} from '../../../../dev/factories/localNotifications';
import { createAwaitableValue } from './awaitableValue';
import { createLocalNotifications } from './localNotifications';

const notifications = createLocalNotifications(createAwaitableValue());

beforeEach(async () => {
  jest.clearAllMocks();
  await notifications.configureNotifications(NOTIFICATION_LABELS);
});

test('defers a notification until the channels exist', async () => {
  const unconfigured = createLocalNotifications(createAwaitableValue());

  const display = unconfigured.displayNotification(buildLocalNotification());
  await new Promise(setImmediate);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  await unconfigured.configureNotifications(NOTIFICATION_LABELS);
  await display;

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test('registers a category for each action', () => {
  const [categories] = notifee.setNotificationCategories.mock.lastCall;

  expect(categories).toContainEqual({
    id: 'takeErrand',
    actions: [{ id: 'takeErrand', title: 'Take' }],
  });
});

test('a cancellation does not overtake an earlier display', async () => {
  const notification = buildLocalNotification();

  await Promise.all([
    notifications.displayNotification(notification),
    notifications.cancelNotification(notification.id),
  ]);

  const [displayOrder] = notifee.displayNotification.mock.invocationCallOrder;
  const [cancelOrder] = notifee.cancelNotification.mock.invocationCallOrder;
  expect(displayOrder).toBeLessThan(cancelOrder);
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, schedules with %s', async (setting, alarmType) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    android: { alarm: AndroidNotificationSetting[setting] },
  });
  const timestamp = Date.now() + 600_000;

  await notifications.scheduleNotification(
    buildLocalNotification(),
    new Date(timestamp)
  );

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger).toMatchObject({
    timestamp,
    alarmManager: { type: AlarmType[alarmType] },
  });
});

test('displays at once a notification scheduled for a past time', async () => {
  await notifications.scheduleNotification(
    buildLocalNotification(),
    new Date(0)
  );

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test.each([
    [{ bypassDnd: true, blocked: false }, true],
    [{ bypassDnd: false, blocked: false }, false],
    [{ bypassDnd: true, blocked: true }, false],
  ])(
    'with the SOS channel %j, canBypassQuietMode is %p',
    async (channel, expected) => {
      notifee.getChannel.mockResolvedValueOnce(channel);

      expect(await notifications.canBypassQuietMode()).toBe(expected);
    }
  );
}

if (Platform.OS === 'ios') {
  test.each([
    ['ENABLED', 'critical'],
    ['NOT_SUPPORTED', 'timeSensitive'],
  ])('with critical alerts %s, an SOS is %s', async (setting, expected) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      ios: { criticalAlert: IOSNotificationSetting[setting] },
    });

    await notifications.displayNotification(
      buildLocalNotification({ channel: 'sos' })
    );

    const [payload] = notifee.displayNotification.mock.lastCall;
    expect(payload.ios.interruptionLevel).toBe(expected);
  });
}
