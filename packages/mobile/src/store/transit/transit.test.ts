import {
  buildTransitShare,
  GRID_POINTS,
} from '../../../dev/factories/itineraries';
import { buildGridPoint } from '../../../dev/factories/locations';
import { buildOuting, buildParticipant } from '../../../dev/factories/outings';
import { startApp } from '../../../dev/testing/startApp';
import {
  travelThrough,
  startTripAtFirstStop,
} from '../../../dev/testing/transitRides';
import { MINUTE_MS } from '../../config/time';
import { signedOut } from '../session/sessionSlice';
import { audienceChanged, shareStopped } from '../sharing/sharingSlice';

const { B, C, D, E, F, G, DESTINATION } = GRID_POINTS;

async function startRiderApp(device) {
  const app = await startApp({
    device,
    responses: { listOwnShares: [buildTransitShare()] },
  });
  await startTripAtFirstStop(app);
  return app;
}

/** The foreground service shows it on Android, and the tray on iOS. */
function listTripNotifications({ device }) {
  return [
    ...device.localNotifications.displayed,
    device.foregroundService.runningService?.notification,
  ].filter(notification => notification?.id === 'transit');
}

function listAlertTitles({ device }) {
  return device.localNotifications.history
    .filter(({ channel }) => channel === 'stopAlerts')
    .map(({ title }) => title);
}

function listReports(app) {
  return app.http.listRequests('reportTransitProgress').map(({ body }) => body);
}

describe('lock-screen notification', () => {
  test('is updated in place with the next stop and the stops remaining', async () => {
    const app = await startRiderApp();

    await travelThrough(app, B);

    expect(listTripNotifications(app)).toMatchObject([
      {
        title: 'Next stop: Stop C',
        body: 'Bus 1 · 2 stops to Stop D',
        progress: { current: 1, max: 5 },
      },
    ]);
  });

  test('says that it is an estimate without GPS', async () => {
    const app = await startRiderApp();

    app.device.geolocation.location = null;
    await app.advanceTime(MINUTE_MS);

    expect(listTripNotifications(app)[0].body).toContain(
      'estimate from the timetable'
    );
  });

  test('is removed at the destination', async () => {
    const app = await startRiderApp();
    await travelThrough(app, B, C, D, E, F, G, DESTINATION);

    await app.advanceTime(MINUTE_MS);

    expect(listTripNotifications(app)).toEqual([]);
  });

  test('is removed on sign-out', async () => {
    const app = await startRiderApp();

    await app.dispatch(signedOut());

    expect(listTripNotifications(app)).toEqual([]);
  });

  test('has a button that ends the trip, its share and the GPS', async () => {
    const app = await startRiderApp();

    await app.runAndWait(() =>
      app.device.localNotifications.pressAction(listTripNotifications(app)[0])
    );

    expect(app.http.listRequests('stopShare')).toHaveLength(1);
    expect(app.device.geolocation.isWatching).toBe(false);
  });
});

describe('alert', () => {
  test('sounds once per ride on a locked, offline phone', async () => {
    const app = await startRiderApp();
    await app.setOnline(false);
    await app.setForeground(false);

    await travelThrough(app, B, C, D, E, F);

    expect(listAlertTitles(app)).toEqual([
      'Get off at Stop D',
      'Get off at Stop G',
    ]);
  });

  test('sounds after an offline restart', async () => {
    const app = await startRiderApp();
    await travelThrough(app, B);

    await app.restartApp({ isOnline: false });
    await travelThrough(app, C);

    expect(listAlertTitles(app)).toEqual(['Get off at Stop D']);
  });

  test('is not repeated by a restart', async () => {
    const app = await startRiderApp();
    await travelThrough(app, B, C);

    await app.restartApp();
    await app.advanceTime(MINUTE_MS);

    expect(listAlertTitles(app)).toEqual([]);
  });

  test('sounds after Stop sharing', async () => {
    const app = await startRiderApp();

    await app.dispatch(shareStopped('share-own'));
    await travelThrough(app, B, C);

    expect(listAlertTitles(app)).toEqual(['Get off at Stop D']);
  });

  test('does not sound while a stationary phone without a share waits for a late bus', async () => {
    const app = await startApp();
    await startTripAtFirstStop(app);

    await app.advanceTime(5 * MINUTE_MS);

    expect(listAlertTitles(app)).toEqual([]);
  });

  test('announces a missed stop once', async () => {
    const app = await startRiderApp();

    await travelThrough(
      app,
      B,
      C,
      D,
      buildGridPoint(2400),
      buildGridPoint(3000)
    );

    expect(listAlertTitles(app)).toEqual([
      'Get off at Stop D',
      'You’ve passed your stop',
    ]);
  });
});

describe('report', () => {
  test('carries the stop and the time to the destination', async () => {
    const app = await startRiderApp();

    await travelThrough(app, B);

    expect(listReports(app).at(-1)).toMatchObject({
      legIndex: 1,
      currentStopIndex: 1,
      etaSeconds: 16 * 60,
    });
  });

  test('is not sent after Stop sharing', async () => {
    const app = await startRiderApp();
    await app.dispatch(shareStopped('share-own'));
    app.http.requests.length = 0;

    await travelThrough(app, B);

    expect(listReports(app)).toEqual([]);
  });

  test('is not sent while sharing is paused', async () => {
    const app = await startRiderApp({
      permissions: { backgroundLocation: 'denied' },
    });
    await app.setForeground(false);
    app.http.requests.length = 0;

    await travelThrough(app, B);

    expect(listReports(app)).toEqual([]);
  });

  test('is not sent until the server confirms a change of audience', async () => {
    const app = await startRiderApp();
    app.http.dropResponses('updateShare');
    await app.dispatch(
      audienceChanged({ shareId: 'share-own', audienceUsers: [] })
    );
    app.http.requests.length = 0;

    await travelThrough(app, B);

    expect(listReports(app)).toEqual([]);
  });

  test('is sent on reconnection', async () => {
    const app = await startRiderApp();
    await app.setOnline(false);
    await travelThrough(app, B, C);

    await app.setOnline(true);

    expect(listReports(app).at(-1).currentStopIndex).toBe(2);
  });
});

describe('trip', () => {
  test.each([
    ['another travel mode', { travelMode: 'drive' }],
    ['another destination', { destLat: 36.1 }],
  ])('ends when it is shared again with %s', async (_name, tripOverrides) => {
    const app = await startRiderApp();

    app.http.seedResponses({
      listOwnShares: [buildTransitShare(tripOverrides)],
    });
    await app.sendEvents({ type: 'resource.changed', resources: ['shares'] });

    expect(app.http.listRequests('finishTransitTrip')).toHaveLength(1);
  });

  test('ends when the server marks the rider as arrived', async () => {
    const app = await startRiderApp();
    const participants = [buildParticipant({ status: 'arrived' })];

    app.http.seedResponses({
      listOwnShares: [],
      listOutings: [buildOuting({ participants })],
    });
    await app.sendEvents({
      type: 'resource.changed',
      resources: ['outings', 'shares'],
    });

    expect(listTripNotifications(app)).toEqual([]);
  });
});
