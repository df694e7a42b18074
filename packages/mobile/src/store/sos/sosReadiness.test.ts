// The report that a phone sends to a delivery check, and staying reachable for an SOS.
import { buildCircle } from '../../../dev/factories/circles';
import { buildNotification } from '../../../dev/factories/notifications';
import { startApp } from '../../../dev/testing/startApp';
import type { TestApp } from '../../../dev/testing/TestApp';
import { SECOND_MS } from '../../config/time';
import type { SosReadinessRequest } from '../../services/api/generatedApi';
import { selectFirstActivity } from '../background/backgroundActivities';
import { stayReachableChanged } from './sosReadinessSlice';

function receiveDeliveryCheck(app: TestApp) {
  const content = {
    type: 'sos_delivery_check',
    checkId: 'check-1',
    name: 'Karim',
  } as const;
  return app.sendEvents({
    type: 'notification',
    notification: buildNotification({ content }),
  });
}

async function changeQuietModeBypass(app: TestApp, isAllowed: boolean) {
  await app.setForeground(false);
  app.device.localNotifications.isQuietModeBypassAllowed = isAllowed;
  await app.setForeground(true);
}

function listReports(app: TestApp) {
  return app.http
    .listRequests('reportSosReadiness')
    .map(({ body }) => (body as SosReadinessRequest).readiness);
}

describe('delivery check', () => {
  test('is presented as a test, without the SOS sound', async () => {
    const app = await startApp();

    await receiveDeliveryCheck(app);

    expect(app.device.localNotifications.displayed).toMatchObject([
      { channel: 'updates', title: 'Test only: Karim is testing SOS' },
    ]);
  });

  test('reports denied notifications', async () => {
    const app = await startApp({
      device: { permissions: { notifications: 'denied' } },
    });

    await receiveDeliveryCheck(app);

    expect(listReports(app)).toEqual(['notifications_denied']);
  });

  test('reports again once the user allows the quiet mode bypass', async () => {
    const app = await startApp();
    await changeQuietModeBypass(app, false);
    await receiveDeliveryCheck(app);

    await changeQuietModeBypass(app, true);

    expect(listReports(app)).toEqual(['muted_in_quiet_mode', 'ready']);
  });

  test('repeats a lost report after a restart', async () => {
    const app = await startApp();
    app.http.dropResponses('reportSosReadiness');
    await receiveDeliveryCheck(app);
    await app.advanceTime(5 * SECOND_MS);
    const lostReportCount = listReports(app).length;

    await app.restartApp();

    expect(listReports(app)).toHaveLength(lostReportCount + 1);
  });

  test('does not repeat a confirmed report', async () => {
    const app = await startApp({
      device: { permissions: { notifications: 'denied' } },
    });
    await receiveDeliveryCheck(app);

    await app.restartApp();

    expect(listReports(app)).toHaveLength(1);
  });
});

describe('staying reachable', () => {
  async function enableStayReachable() {
    const app = await startApp({ responses: { listCircles: [buildCircle()] } });
    await app.dispatch(stayReachableChanged(true));
    return app;
  }

  test('resumes after a restart, without location', async () => {
    const app = await enableStayReachable();

    await app.restartApp();

    expect(selectFirstActivity(app.store.getState())).toMatchObject({
      usesLocation: false,
      notification: { title: 'Reachable for SOS' },
    });
  });

  test('stops when the user leaves the circle', async () => {
    const app = await enableStayReachable();

    app.http.seedResponses({ listCircles: [] });
    await app.sendEvents({ type: 'resource.changed', resources: ['circles'] });

    expect(selectFirstActivity(app.store.getState())).toBeUndefined();
  });
});
