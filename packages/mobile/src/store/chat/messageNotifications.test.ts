// When a message notification appears, and when it leaves the tray.

import { AccessibilityInfo } from 'react-native';

import {
  buildConversation,
  CONVERSATION_ID,
} from '../../../dev/factories/chat';
import { buildNotification } from '../../../dev/factories/notifications';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { startApp } from '../../../dev/testing/startApp';
import type {
  MessageNotification,
  ServerEvent,
} from '../../services/api/generatedApi';
import { threadOpened } from './chatSlice';

function buildNotificationEvent(
  overrides: Partial<MessageNotification> = {},
  id = 'notification-1'
): ServerEvent {
  const content: MessageNotification = {
    type: 'message_received',
    conversationId: CONVERSATION_ID,
    title: null,
    name: 'Karim',
    preview: 'Hello',
    ...overrides,
  };
  return {
    type: 'notification',
    notification: buildNotification({ id, content }),
  };
}

test('a group message is shown as typed, under the group’s name', async () => {
  const app = await startApp();

  await app.sendEvents(
    buildNotificationEvent({
      title: 'Picnic',
      preview: '<b>{{count}} $t(chat.send)',
    })
  );

  expect(app.device.localNotifications.displayed).toMatchObject([
    { title: 'Picnic', body: 'Karim: <b>{{count}} $t(chat.send)' },
  ]);
});

test('the thread on the screen causes no notification', async () => {
  const app = await startApp();
  app.store.dispatch(threadOpened(CONVERSATION_ID));

  await app.sendEvents(buildNotificationEvent());

  expect(app.device.localNotifications.displayed).toEqual([]);
});

test('a message in the thread on the screen is announced to a screen reader', async () => {
  const app = await startApp();
  app.store.dispatch(threadOpened(CONVERSATION_ID));

  await app.sendEvents(buildNotificationEvent({ preview: 'At the gate' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Karim, At the gate'
  );
});

test('an open thread causes a notification while the app is in the background', async () => {
  const app = await startApp();
  app.store.dispatch(threadOpened(CONVERSATION_ID));
  app.device.appLifecycle.setForeground(false);

  await app.sendEvents(buildNotificationEvent());

  expect(app.device.localNotifications.displayed).toMatchObject([
    { title: 'Karim', body: 'Hello' },
  ]);
});

test('a newer message replaces the notification of its conversation', async () => {
  const app = await startApp({ socketEvents: [buildNotificationEvent()] });

  await app.sendEvents(
    buildNotificationEvent({ preview: 'Newer' }, 'notification-2')
  );

  expect(app.device.localNotifications.displayed).toMatchObject([
    { body: 'Newer' },
  ]);
});

test('opening the thread removes its notification', async () => {
  const app = await startApp({ socketEvents: [buildNotificationEvent()] });

  await app.dispatch(threadOpened(CONVERSATION_ID));

  expect(app.device.localNotifications.displayed).toEqual([]);
});

test('reading on another device removes the notification', async () => {
  const app = await startApp({
    responses: { listConversations: [buildConversation({ unreadCount: 1 })] },
    socketEvents: [buildNotificationEvent()],
  });

  await app.sendEvents({
    type: 'read',
    eventId: 'event-1',
    conversationId: CONVERSATION_ID,
    readUntil: buildTimestamp(),
  });

  expect(app.device.localNotifications.displayed).toEqual([]);
});

test('the server’s withdrawal removes the notification', async () => {
  const app = await startApp({ socketEvents: [buildNotificationEvent()] });

  await app.sendEvents({
    type: 'notification.withdrawn',
    notificationId: 'notification-1',
  });

  expect(app.device.localNotifications.displayed).toEqual([]);
});
