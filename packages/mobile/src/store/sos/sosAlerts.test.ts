// What a received SOS does on the phone: its notification, its screen and its location.
import { DEFAULT_POINT, offsetPoint } from '../../../dev/factories/locations';
import { buildPosition } from '../../../dev/factories/shares';
import {
  buildReceivedSos,
  buildSentSos,
  buildSosNotificationEvent,
  SOS_CHANGED_EVENT,
} from '../../../dev/factories/sos';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { OWN_USER_ID } from '../../../dev/factories/users';
import { startApp } from '../../../dev/testing/startApp';
import type { TestApp } from '../../../dev/testing/TestApp';
import type { SosResponse } from '../../services/api/generatedApi';
import { linkOpened } from '../links/linksSlice';
import { selectSosEvents } from './sosSelectors';
import { sosCountdownStarted } from './sosSlice';

const LATER_POINT = offsetPoint(DEFAULT_POINT, { northMeters: 500 });

function announceSosEvents(app: TestApp, sosEvents: SosResponse[]) {
  app.http.seedResponses({ listSosEvents: sosEvents });
  return app.sendEvents(SOS_CHANGED_EVENT);
}

function startAlertedApp(sos = buildReceivedSos()) {
  return startApp({
    responses: { listSosEvents: [sos] },
    socketEvents: [buildSosNotificationEvent()],
  });
}

describe('notification', () => {
  test('uses the channel that bypasses quiet mode', async () => {
    const app = await startAlertedApp();

    expect(app.device.localNotifications.displayed).toMatchObject([
      { channel: 'sos', title: 'SOS: Karim needs help' },
    ]);
  });

  test('says that the location is unavailable', async () => {
    const app = await startApp();

    await app.sendEvents(buildSosNotificationEvent({ hasLocation: false }));

    expect(app.device.localNotifications.displayed).toMatchObject([
      { body: 'Location unavailable' },
    ]);
  });

  test('is displayed again, in place, for a reminder', async () => {
    const app = await startAlertedApp();

    await app.sendEvents(buildSosNotificationEvent({ type: 'sos_reminder' }));

    expect(app.device.localNotifications.history).toHaveLength(2);
    expect(app.device.localNotifications.displayed).toHaveLength(1);
  });

  test('acknowledges from its action', async () => {
    const app = await startAlertedApp();
    const { localNotifications } = app.device;

    await app.runAndWait(() =>
      localNotifications.displayed.forEach(notification =>
        localNotifications.pressAction(notification)
      )
    );

    expect(app.http.listRequests('acknowledgeSos')).toMatchObject([
      { path: '/sos/sos-1/ack' },
    ]);
  });

  test.each<[string, Partial<SosResponse>[]]>([
    ['is acknowledged on another phone', [{ acks: [OWN_USER_ID] }]],
    ['ends', [{ state: 'resolved' }]],
    ['is no longer listed', []],
  ])('is removed when the SOS %s', async (_change, overrides) => {
    const app = await startAlertedApp();

    await announceSosEvents(app, overrides.map(buildReceivedSos));

    expect(app.device.localNotifications.displayed).toEqual([]);
  });
});

describe('screen', () => {
  test('opens for a new SOS', async () => {
    const app = await startApp();

    await announceSosEvents(app, [buildReceivedSos()]);

    expect(app.store.getState().links.pendingUrl).toBe('sawa://sos/sos-1');
  });

  test('does not open again when that SOS changes', async () => {
    const app = await startAlertedApp();
    app.store.dispatch(linkOpened());

    await announceSosEvents(app, [buildReceivedSos({ acks: ['user-lina'] })]);

    expect(app.store.getState().links.pendingUrl).toBeNull();
  });

  test('does not open for the user’s own SOS', async () => {
    const app = await startApp({
      responses: { listSosEvents: [buildSentSos()] },
    });

    expect(app.store.getState().links.pendingUrl).toBeNull();
  });

  test('does not cover the user’s own countdown', async () => {
    const app = await startApp();
    app.store.dispatch(sosCountdownStarted());

    await announceSosEvents(app, [buildReceivedSos()]);

    expect(app.store.getState().links.pendingUrl).toBeNull();
  });
});

describe('location', () => {
  test('follows the sender’s position events', async () => {
    const app = await startAlertedApp();

    await app.sendEvents({
      type: 'position',
      position: buildPosition(LATER_POINT),
    });

    expect(selectSosEvents(app.store.getState())).toMatchObject([LATER_POINT]);
  });

  test('ignores a trip’s position after the SOS share has ended', async () => {
    const app = await startAlertedApp(
      buildReceivedSos({ shareEndsAt: buildTimestamp(-1) })
    );

    await app.sendEvents({
      type: 'position',
      position: buildPosition(LATER_POINT),
    });

    expect(selectSosEvents(app.store.getState())).toMatchObject([
      DEFAULT_POINT,
    ]);
  });
});
