import { DEFAULT_POINT, offsetPoint } from '../../../dev/factories/locations';
import { DEFAULT_DESTINATION } from '../../../dev/factories/outings';
import { buildOwnTripShare } from '../../../dev/factories/shares';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { startApp } from '../../../dev/testing/startApp';

function startSharingApp(shareOverrides = {}) {
  const share = buildOwnTripShare({
    endsAt: buildTimestamp(60),
    ...shareOverrides,
  });
  return startApp({ responses: { listOwnShares: [share] } });
}

function emitFix(app, location = DEFAULT_POINT) {
  return app.runAndWait(() => app.device.geolocation.emitFix(location));
}

async function emitFixEachSecond(app, seconds, getLocation) {
  for (let second = 0; second < seconds; second += 1) {
    app.device.geolocation.emitFix(getLocation(second));
    await jest.advanceTimersByTimeAsync(1000);
  }
}

const listUploads = app => app.socket.listReceivedEvents('position.update');

test('GPS is off for a share that another phone started', async () => {
  const app = await startSharingApp({ isSendingDevice: false });

  expect(app.device.geolocation.isWatching).toBe(false);
});

test('the first fix of a share is sent at once', async () => {
  const app = await startSharingApp();

  await emitFix(app);

  expect(listUploads(app)).toMatchObject([DEFAULT_POINT]);
});

test('a fix cached before the share is not sent', async () => {
  const app = await startSharingApp();

  await emitFix(app, { ...DEFAULT_POINT, timestampMs: Date.now() - 3_600_000 });

  expect(listUploads(app)).toEqual([]);
});

test('a moving phone sends a fix every 5 seconds', async () => {
  const app = await startSharingApp();

  await emitFixEachSecond(app, 60, second =>
    offsetPoint(DEFAULT_POINT, { northMeters: second * 14 })
  );

  expect(listUploads(app)).toHaveLength(12);
});

test('a stationary phone sends a fix every 30 seconds', async () => {
  const app = await startSharingApp();

  await emitFixEachSecond(app, 60, () => DEFAULT_POINT);

  expect(listUploads(app)).toHaveLength(2);
});

test('a phone that waits at the destination sends a fix every 5 seconds', async () => {
  const app = await startSharingApp();

  await emitFixEachSecond(app, 30, () => DEFAULT_DESTINATION);

  expect(listUploads(app)).toHaveLength(6);
});

test('fixes continue for 5 minutes while the watcher reports nothing', async () => {
  const app = await startSharingApp();

  await app.advanceTime(300_000);

  expect(listUploads(app)).toHaveLength(10);
});

test.each([10, -10])(
  'a fix carries the server time when the clocks differ by %i minutes',
  async offsetMinutes => {
    const app = await startSharingApp();
    app.socket.clockOffsetMs = offsetMinutes * 60_000;
    await app.restartApp();

    await emitFix(app);

    expect(listUploads(app)).toMatchObject([
      { at: buildTimestamp(offsetMinutes) },
    ]);
  }
);

test('a fix goes over HTTP while the socket is down', async () => {
  const app = await startSharingApp();
  await app.runAndWait(() => app.socket.closeConnections());

  await emitFix(app);

  expect(app.http.listRequests('updatePosition')).toMatchObject([
    { body: DEFAULT_POINT },
  ]);
});
