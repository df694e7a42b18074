import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { Platform } from 'react-native';
import {
  buildLocalNotification,
  NOTIFICATION_LABELS,
} from '../../../../dev/factories/localNotifications';
import { buildAndroidChannels, buildNotifeePayload } from './notifeePayloads';

// Notifee's mock accepts anything; its validators give what the native side receives.
function buildValidatedPayload(overrides) {
  return validateNotification(
    buildNotifeePayload(buildLocalNotification(overrides), NOTIFICATION_LABELS)
  );
}

test.each([
  ...Object.keys(NOTIFICATION_LABELS.channels).map(channel => ({ channel })),
  { body: '' },
  { action: { name: 'takeErrand', resourceId: 'errand-1' } },
  { progress: { current: 0, max: 5 } },
  { progress: { current: 5, max: 5 } },
])('Notifee accepts a notification with %j', overrides => {
  expect(() => buildValidatedPayload(overrides)).not.toThrow();
});

test('markup in a title is displayed as typed', () => {
  const { title } = buildValidatedPayload({ title: '<b>Sam</b> &amp;' });

  expect(title).toBe(
    Platform.select({
      android: '&lt;b&gt;Sam&lt;/b&gt; &amp;amp;',
      ios: '<b>Sam</b> &amp;',
    })
  );
});

test('an update of an ongoing notification does not alert again', () => {
  expect(
    buildValidatedPayload({ channel: 'ongoing' })[Platform.OS]
  ).toMatchObject(
    Platform.select({
      android: { onlyAlertOnce: true },
      ios: {
        interruptionLevel: 'passive',
        foregroundPresentationOptions: { banner: false },
      },
    })
  );
});

if (Platform.OS === 'android') {
  const channels = buildAndroidChannels(NOTIFICATION_LABELS).map(
    validateAndroidChannel
  );

  test('markup and line breaks in a body are displayed as typed', () => {
    const { body, android } = buildValidatedPayload({ body: '<i>\nmilk' });

    expect([body, android.style.text]).toEqual([
      '&lt;i&gt;<br>milk',
      '&lt;i&gt;<br>milk',
    ]);
  });

  test('only the SOS channel bypasses quiet mode', () => {
    expect(channels.filter(channel => channel.bypassDnd)).toMatchObject([
      { id: 'sos' },
    ]);
  });

  test('only the ongoing channel is silent', () => {
    expect(channels.filter(channel => !channel.sound)).toMatchObject([
      { id: 'ongoing' },
    ]);
  });
}
