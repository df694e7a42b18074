import { DEFAULT_POINT } from '../../../dev/factories/locations';
import { buildOwnTripShare } from '../../../dev/factories/shares';
import { startApp } from '../../../dev/testing/startApp';

async function startAppWithFailedWatcher() {
  const app = await startApp({
    responses: { listOwnShares: [buildOwnTripShare()] },
  });
  const { geolocation } = app.device;
  geolocation.emitFailure('unavailable');
  return { app, watchLocation: jest.spyOn(geolocation, 'watchLocation') };
}

describe('a failed watcher', () => {
  test('is replaced once a single fix succeeds', async () => {
    const { app, watchLocation } = await startAppWithFailedWatcher();

    await app.advanceTime(30_000);

    expect(watchLocation).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['after it recovers', app => app.device.geolocation.emitFix(DEFAULT_POINT)],
    ['in the background', app => app.setForeground(false)],
  ])('is kept %s', async (_condition, arrangeCondition) => {
    const { app, watchLocation } = await startAppWithFailedWatcher();
    await arrangeCondition(app);

    await app.advanceTime(30_000);

    expect(watchLocation).not.toHaveBeenCalled();
  });
});
