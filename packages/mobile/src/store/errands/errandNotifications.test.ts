import { buildErrand } from '../../../dev/factories/errands';
import { buildNotification } from '../../../dev/factories/notifications';
import { buildRefusal } from '../../../dev/servers/FakeHttpServer';
import { startApp } from '../../../dev/testing/startApp';

async function pressTakeInNotification(app) {
  const content = {
    type: 'errand_requested',
    errandId: 'errand-1',
    text: 'Buy bread',
    name: 'Karim',
  };
  await app.sendEvents({
    type: 'notification',
    notification: buildNotification({ content }),
  });
  const { localNotifications } = app.device;
  await app.runAndWait(() =>
    localNotifications.pressAction(localNotifications.displayed[0])
  );
}

test('the button of a notification takes the errand', async () => {
  const app = await startApp({ responses: { takeErrand: buildErrand() } });

  await pressTakeInNotification(app);

  expect(app.http.listRequests('takeErrand')).toMatchObject([
    { path: '/errands/errand-1/take' },
  ]);
});

test('a second notification names the member who was faster', async () => {
  const takeErrand = () =>
    buildRefusal(409, 'errand_already_taken', { takerName: 'Omar' });
  const app = await startApp({ responses: { takeErrand } });

  await pressTakeInNotification(app);

  expect(app.device.localNotifications.displayed).toMatchObject([
    { body: 'Taken by Omar just before you.' },
  ]);
});
