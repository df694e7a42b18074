import Toast from 'react-native-toast-message';
import { buildNotification } from '../../../dev/factories/notifications';
import { buildOuting } from '../../../dev/factories/outings';
import { startApp, TEST_TOKEN } from '../../../dev/testing/startApp';

const DENIED_NOTIFICATIONS = {
  device: { permissions: { notifications: 'denied' } },
};

async function receiveInvitation(app) {
  const notification = buildNotification({
    content: {
      type: 'outing_invitation',
      outingId: 'outing-1',
      title: 'Picnic',
      name: 'Karim',
    },
  });
  await app.sendEvents({ type: 'notification', notification });
  return app.device.localNotifications.displayed[0];
}

afterEach(() => jest.restoreAllMocks());

test('displays a notification from the socket', async () => {
  const app = await startApp();

  const notification = await receiveInvitation(app);

  expect(notification).toMatchObject({
    title: 'Picnic',
    body: expect.stringContaining('Karim'),
  });
});

test('confirms a displayed notification to the server', async () => {
  const app = await startApp();

  await receiveInvitation(app);

  expect(app.http.listRequests('confirmNotifications')).toMatchObject([
    { body: { notificationIds: ['notification-1'] } },
  ]);
});

test('confirms a replayed notification without displaying it again', async () => {
  const app = await startApp();
  await receiveInvitation(app);

  await app.runAndWait(() => app.push.replayMessages());

  expect(app.device.localNotifications.history).toHaveLength(1);
  expect(app.http.listRequests('confirmNotifications')).toHaveLength(2);
});

test('removes a withdrawn notification', async () => {
  const app = await startApp();
  await receiveInvitation(app);

  await app.sendEvents({
    type: 'notification.withdrawn',
    notificationId: 'notification-1',
  });

  expect(app.device.localNotifications.displayed).toEqual([]);
});

test('removes a notification that is withdrawn right after it arrives', async () => {
  const app = await startApp();

  await app.sendEvents(
    { type: 'notification', notification: buildNotification() },
    { type: 'notification.withdrawn', notificationId: 'notification-1' }
  );

  expect(app.device.localNotifications.displayed).toEqual([]);
});

test('shows a banner in the app when notifications are denied', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  const app = await startApp(DENIED_NOTIFICATIONS);

  await receiveInvitation(app);

  expect(showToast).toHaveBeenCalledWith(
    expect.objectContaining({ text1: 'Picnic' })
  );
});

test('does not confirm a notification that the user could not see', async () => {
  const app = await startApp(DENIED_NOTIFICATIONS);
  app.device.appLifecycle.setForeground(false);

  await receiveInvitation(app);

  expect(app.http.listRequests('confirmNotifications')).toEqual([]);
});

test("opens a pressed notification's link", async () => {
  const app = await startApp();
  const notification = await receiveInvitation(app);

  await app.device.localNotifications.pressNotification(notification);

  expect(app.store.getState().links.pendingUrl).toBe('sawa://outings/outing-1');
});

test("accepts an invitation from the notification's button", async () => {
  const app = await startApp({
    responses: { answerInvitation: buildOuting() },
  });
  const notification = await receiveInvitation(app);

  await app.device.localNotifications.pressAction(notification);

  expect(app.http.listRequests('answerInvitation')).toMatchObject([
    { pathParams: { outing_id: 'outing-1' }, body: { isAccepted: true } },
  ]);
});

test('keeps the link of a press that launches the app', async () => {
  const app = await startApp({
    device: { launchPress: { url: 'sawa://errands' } },
  });

  expect(app.store.getState().links.pendingUrl).toBe('sawa://errands');
});

test('runs a button that launches the app with the restored session', async () => {
  const action = { name: 'acceptInvitation', resourceId: 'outing-1' };

  const app = await startApp({
    device: { launchPress: { url: 'sawa://outings/outing-1', action } },
    responses: { answerInvitation: buildOuting() },
  });

  expect(app.http.listRequests('answerInvitation')).toMatchObject([
    { authorization: `Bearer ${TEST_TOKEN}` },
  ]);
});

test('tells the user when the action of a button fails', async () => {
  const app = await startApp();
  app.http.refuseRequests('answerInvitation', 403, 'forbidden');
  const notification = await receiveInvitation(app);

  await app.device.localNotifications.pressAction(notification);

  expect(app.device.localNotifications.displayed).toMatchObject([
    { id: 'action-failed-outing-1', url: notification.url },
  ]);
});
