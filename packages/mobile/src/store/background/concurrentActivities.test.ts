// Sharing beside guidance or a transit trip, and what the end of one does to the other.

import {
  buildTransitShare,
  GRID_POINTS,
} from '../../../dev/factories/itineraries';
import { buildOuting } from '../../../dev/factories/outings';
import {
  buildEastboundTrack,
  buildRoutePlan,
} from '../../../dev/factories/routes';
import { buildOwnTripShare } from '../../../dev/factories/shares';
import { buildSentSos } from '../../../dev/factories/sos';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { followTrack, startGuidance } from '../../../dev/testing/guidance';
import { startApp } from '../../../dev/testing/startApp';
import {
  startTripAtFirstStop,
  travelThrough,
} from '../../../dev/testing/transitRides';
import { MINUTE_MS } from '../../config/time';
import { queueMessage } from '../chat/outboxThunks';
import { guidanceEnded } from '../guidance/guidanceSlice';
import { signedOut } from '../session/sessionSlice';
import { settingsChanged } from '../settings/settingsSlice';
import { shareStopped } from '../sharing/sharingSlice';
import { sosCountdownStarted } from '../sos/sosSlice';
import { listenForCommand } from '../voice/listeningThunks';

const SHARE_ENDINGS = [
  ['Stop sharing', app => app.dispatch(shareStopped('share-own'))],
  ['the end of the outing', endOuting],
];

async function startSharedDrive(listOwnShares = [buildOwnTripShare()]) {
  const app = await startApp({
    responses: {
      listOutings: [buildOuting()],
      listOwnShares,
      planRoute: buildRoutePlan(),
    },
  });
  await startGuidance(app);
  return app;
}

function endOuting(app, listOwnShares = []) {
  const endedAt = buildTimestamp();
  app.http.seedResponses({
    listOutings: [buildOuting({ state: 'ended', endedAt, closesAt: endedAt })],
    listOwnShares,
  });
  return app.sendEvents({
    type: 'resource.changed',
    resources: ['outings', 'shares'],
  });
}

async function countUploadsOfDrive(app) {
  app.socket.receivedEvents.length = 0;
  await followTrack(app, buildEastboundTrack(0, 100));
  return app.socket.listReceivedEvents('position.update').length;
}

describe.each(SHARE_ENDINGS)('after %s', (_name, endShare) => {
  test('guidance still speaks the next turn', async () => {
    const app = await startSharedDrive();

    await endShare(app);
    await followTrack(app, buildEastboundTrack(0, 1470, 30));

    expect(app.device.speech.spokenTexts.at(-1)).toBe(
      'Turn left onto Mill Street'
    );
  });

  test('the fixes of guidance are not uploaded', async () => {
    const app = await startSharedDrive();

    await endShare(app);

    expect(await countUploadsOfDrive(app)).toBe(0);
  });

  test('a rider still gets the get-off alert', async () => {
    const app = await startApp({
      responses: { listOwnShares: [buildTransitShare()] },
    });
    await startTripAtFirstStop(app);

    await endShare(app);
    await travelThrough(app, GRID_POINTS.B, GRID_POINTS.C);

    expect(app.device.localNotifications.displayed).toContainEqual(
      expect.objectContaining({ title: 'Get off at Stop D' })
    );
  });
});

test('sharing continues after guidance ends', async () => {
  const app = await startSharedDrive();

  await app.dispatch(guidanceEnded());

  expect(await countUploadsOfDrive(app)).toBeGreaterThan(0);
});

test('the share of an SOS continues after the outing ends', async () => {
  const sosShare = buildSentSos().share;
  const app = await startSharedDrive([buildOwnTripShare(), sosShare]);

  await endOuting(app, [sosShare]);

  expect(await countUploadsOfDrive(app)).toBeGreaterThan(0);
});

describe('a sign-out during every activity', () => {
  async function startEveryActivity() {
    const app = await startSharedDrive([buildTransitShare()]);
    await startTripAtFirstStop(app);
    app.http.dropResponses('updateSettings');
    await app.dispatch(settingsChanged({ units: 'mi' }));
    await app.dispatch(queueMessage({ conversationId: 'circle_1', text: 'A' }));
    await app.dispatch(sosCountdownStarted());
    await app.dispatch(listenForCommand());
    return app;
  }

  test.each([
    ['the microphone', device => device.voiceRecognition.isListening],
    ['the screen', device => device.keepAwake.isEnabled],
    ['the GPS', device => device.geolocation.isWatching],
  ])('releases %s', async (_name, isInUse) => {
    const app = await startEveryActivity();
    expect(isInUse(app.device)).toBe(true);

    await app.dispatch(signedOut());

    expect(isInUse(app.device)).toBe(false);
  });

  test('stops the speech', async () => {
    const app = await startEveryActivity();
    const { stopCount } = app.device.speech;

    await app.dispatch(signedOut());

    expect(app.device.speech.stopCount).toBe(stopCount + 1);
  });

  test('leaves no foreground service', async () => {
    const app = await startEveryActivity();

    await app.dispatch(signedOut());

    expect(app.device.foregroundService.runningService).toBeNull();
  });

  test('leaves no repeating timer', async () => {
    const app = await startEveryActivity();

    await app.dispatch(signedOut());
    await app.advanceTime(MINUTE_MS);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('leaves the stored state of a phone that never signed in', async () => {
    const app = await startEveryActivity();

    await app.dispatch(signedOut());
    const storedItems = app.device.keyValueStorage.items;

    const newApp = await startApp({ profile: null });
    expect(storedItems).toEqual(newApp.device.keyValueStorage.items);
  });
});
