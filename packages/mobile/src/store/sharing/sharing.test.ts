import { DEFAULT_POINT } from '../../../dev/factories/locations';
import {
  buildOuting,
  buildSharingParticipant,
} from '../../../dev/factories/outings';
import {
  buildOwnShare,
  buildOwnTripShare,
  buildVisibleShare,
} from '../../../dev/factories/shares';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { startApp } from '../../../dev/testing/startApp';
import { MINUTE_MS } from '../../config/time';
import { selectOuting } from '../outings/outingSelectors';
import { shareStopped } from './sharingSlice';

function startSharingApp(device = {}) {
  return startApp({
    device,
    responses: { listOwnShares: [buildOwnTripShare()] },
  });
}

function stopShare(app) {
  return app.dispatch(shareStopped('share-own'));
}

describe('Stop sharing', () => {
  test('turns GPS off at once while offline', async () => {
    const app = await startSharingApp();
    await app.setOnline(false);

    await stopShare(app);

    expect(app.device.geolocation.isWatching).toBe(false);
  });

  test("ends the sharing on the user's own row while offline", async () => {
    const app = await startApp({
      responses: {
        listOutings: [
          buildOuting({ participants: [buildSharingParticipant()] }),
        ],
        listOwnShares: [buildOwnTripShare()],
      },
    });
    await app.setOnline(false);

    await stopShare(app);

    expect(
      selectOuting(app.store.getState(), 'outing-1').participants
    ).toMatchObject([{ sharingStatus: 'ended' }]);
  });

  test('is sent after an offline restart, and no fix is', async () => {
    const app = await startSharingApp();
    await app.setOnline(false);
    await stopShare(app);
    await app.restartApp();

    await app.setOnline(true);
    await app.advanceTime(MINUTE_MS);

    expect(app.http.listRequests('stopShare')).toHaveLength(1);
    expect(app.socket.listReceivedEvents('position.update')).toEqual([]);
  });

  test("withholds another share's fixes until the server has confirmed it", async () => {
    const shares = [buildOwnTripShare(), buildOwnShare({ id: 'share-second' })];
    const app = await startApp({ responses: { listOwnShares: shares } });
    app.http.dropResponses('stopShare');

    await stopShare(app);
    await app.runAndWait(() => app.device.geolocation.emitFix(DEFAULT_POINT));

    expect(app.socket.listReceivedEvents('position.update')).toEqual([]);
  });
});

describe('a 15-minute share', () => {
  test('turns GPS off at its end without the server', async () => {
    const app = await startSharingApp();
    await app.setOnline(false);

    await app.advanceTime(15 * MINUTE_MS);

    expect(app.device.geolocation.isWatching).toBe(false);
  });

  test.each([10, -10])(
    "ends by the server's clock when the clocks differ by %i minutes",
    async offsetMinutes => {
      const share = buildOwnTripShare({
        endsAt: buildTimestamp(offsetMinutes + 15),
      });
      const app = await startApp({ responses: { listOwnShares: [share] } });
      app.socket.clockOffsetMs = offsetMinutes * MINUTE_MS;
      await app.restartApp();
      await app.restartApp({ isOnline: false });

      await app.advanceTime(15 * MINUTE_MS - 1);
      expect(app.device.geolocation.isWatching).toBe(true);

      await app.advanceTime(1);
      expect(app.device.geolocation.isWatching).toBe(false);
    }
  );

  test("leaves no position on a viewer's offline phone", async () => {
    const app = await startApp({
      responses: { listVisibleShares: [buildVisibleShare()] },
    });
    await app.setOnline(false);

    await app.advanceTime(15 * MINUTE_MS);

    expect(app.store.getState().positions).toEqual({});
  });

  test('warns its owner 5 minutes before its end', async () => {
    const app = await startSharingApp();

    await app.advanceTime(10 * MINUTE_MS);
    app.device.localNotifications.displayDueNotifications();

    expect(app.device.localNotifications.displayed).toMatchObject([
      { title: 'Sharing ends in 5 minutes' },
    ]);
  });

  test("is extended by the warning's button", async () => {
    const app = await startSharingApp();
    const { localNotifications } = app.device;
    const expectedEnd = buildTimestamp(30);
    app.http.seedResponses({ updateShare: buildOwnTripShare() });
    await app.advanceTime(10 * MINUTE_MS);
    localNotifications.displayDueNotifications();

    await app.runAndWait(() =>
      localNotifications.pressAction(localNotifications.displayed[0])
    );

    expect(app.http.listRequests('updateShare')).toMatchObject([
      { body: { endsAt: expectedEnd } },
    ]);
  });
});

describe('in the background', () => {
  test('sharing continues with background location', async () => {
    const app = await startSharingApp();

    await app.setForeground(false);

    expect(app.device.geolocation.isWatching).toBe(true);
  });

  test('sharing pauses without background location', async () => {
    const app = await startSharingApp({
      permissions: { backgroundLocation: 'denied' },
    });

    await app.setForeground(false);

    expect(app.device.geolocation.isWatching).toBe(false);
    expect(app.http.listRequests('pauseShare')).toHaveLength(1);
  });

  test('the user is warned of a pause', async () => {
    const app = await startSharingApp({
      permissions: { backgroundLocation: 'denied' },
    });

    await app.setForeground(false);

    expect(app.device.localNotifications.displayed).toMatchObject([
      { title: 'Sharing paused' },
    ]);
  });

  test('a pause ends when the app returns', async () => {
    const app = await startSharingApp({
      permissions: { backgroundLocation: 'denied' },
    });
    await app.setForeground(false);

    await app.setForeground(true);

    expect(app.device.geolocation.isWatching).toBe(true);
  });
});
