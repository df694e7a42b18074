// What is stored on the phone, and when it is written.

import { buildRoutePlan } from '../../../dev/factories/routes';
import {
  buildOwnTripShare,
  buildPosition,
  buildVisibleShare,
} from '../../../dev/factories/shares';
import { buildReceivedSos, buildSentSos } from '../../../dev/factories/sos';
import { startGuidance } from '../../../dev/testing/guidance';
import { startApp } from '../../../dev/testing/startApp';
import { shareStopped } from '../sharing/sharingSlice';

const POINT = { lat: 36.01234, lng: 10.01234 };

function readStoredText(app) {
  return JSON.stringify(app.device.keyValueStorage.items);
}

describe('storage holds no position', () => {
  test('of a user who shares a trip', async () => {
    const share = buildVisibleShare({ position: buildPosition(POINT) });

    const app = await startApp({ responses: { listVisibleShares: [share] } });

    expect(readStoredText(app)).not.toContain(String(POINT.lat));
  });

  test.each([
    ['received', buildReceivedSos],
    ['sent', buildSentSos],
  ])('of a %s SOS', async (_direction, buildSos) => {
    const app = await startApp({
      responses: { listSosEvents: [buildSos(POINT)] },
    });

    expect(readStoredText(app)).not.toContain(String(POINT.lat));
  });

  test('of this phone while it shares', async () => {
    const app = await startApp({
      responses: { listOwnShares: [buildOwnTripShare()] },
    });

    await app.runAndWait(() => app.device.geolocation.emitFix(POINT));

    expect(readStoredText(app)).not.toContain(String(POINT.lat));
  });
});

test('guidance to the sender of an SOS stores neither its destination nor its route', async () => {
  const app = await startApp({
    responses: {
      listSosEvents: [buildReceivedSos(POINT)],
      planRoute: buildRoutePlan(),
    },
  });
  const { keyValueStorage } = app.device;
  const idleItem = keyValueStorage.items['persist:guidance'];

  await startGuidance(app, {
    source: { type: 'sos', id: 'sos-1' },
    destination: POINT,
  });

  expect(keyValueStorage.items['persist:guidance']).toBe(idleItem);
});

test('a change in the background is written without waiting for a timer', async () => {
  const app = await startApp({
    responses: { listOwnShares: [buildOwnTripShare()] },
  });
  await app.setOnline(false);
  await app.setForeground(false);

  app.store.dispatch(shareStopped('share-own'));

  expect(app.device.keyValueStorage.items['persist:sharing']).toContain(
    'share-own'
  );
});
