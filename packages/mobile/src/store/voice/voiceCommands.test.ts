import { DEFAULT_POINT } from '../../../dev/factories/locations';
import { buildOuting, buildParticipant } from '../../../dev/factories/outings';
import {
  buildEastboundTrack,
  buildRoutePlan,
  buildRouteReport,
  LEFT_TURN_WAYPOINTS,
} from '../../../dev/factories/routes';
import { buildOwnTripShare } from '../../../dev/factories/shares';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { followTrack, startGuidance } from '../../../dev/testing/guidance';
import { startApp } from '../../../dev/testing/startApp';
import type { TestApp } from '../../../dev/testing/TestApp';
import { buildOutingConversationId } from '../../helpers/chat/conversationIds';
import { selectSettings } from '../preferences/preferenceSelectors';
import { listenForCommand } from './listeningThunks';

/** Resolves to the spoken reply. */
async function sayPhrase(app: TestApp, phrase: string) {
  app.device.voiceRecognition.sayPhrase(phrase);
  await app.dispatch(listenForCommand());
  return app.device.speech.spokenTexts.at(-1);
}

describe('report', () => {
  test('without guidance, it is filed at the phone’s position', async () => {
    const app = await startApp({
      responses: { fileReport: buildRouteReport() },
    });

    expect(await sayPhrase(app, 'there’s been an accident')).toBe(
      'Crash reported. Thank you.'
    );
    expect(app.http.listRequests('fileReport')[0]?.body).toMatchObject({
      type: 'crash',
      ...DEFAULT_POINT,
      heading: null,
    });
  });

  test('in a stopped car on the route, it takes the route’s direction', async () => {
    const app = await startApp({
      responses: {
        planRoute: buildRoutePlan(),
        fileReport: buildRouteReport(),
      },
    });
    await startGuidance(app);

    await sayPhrase(app, 'report police');

    expect(app.http.listRequests('fileReport')[0]?.body).toMatchObject({
      heading: 90,
    });
  });

  test('without a location, the reply says that nothing was reported', async () => {
    const app = await startApp({
      device: { permissions: { location: 'denied' } },
    });

    expect(await sayPhrase(app, 'report hazard')).toMatch(
      /^Nothing was reported/
    );
  });

  test('a second one within a minute is answered with the limit', async () => {
    const app = await startApp();
    app.http.refuseRequests('fileReport', 429, 'rate_limited');

    expect(await sayPhrase(app, 'report hazard')).toMatch(
      /one report a minute/
    );
  });
});

describe('how long', () => {
  function startAppWithEstimate(ageMinutes: number) {
    const participant = buildParticipant({
      status: 'on_the_way',
      sharingStatus: 'live',
      etaSeconds: 600,
      etaUpdatedAt: buildTimestamp(-ageMinutes),
    });
    return startApp({
      responses: {
        listOutings: [buildOuting({ participants: [participant] })],
      },
    });
  }

  test('under guidance, it is answered from the route', async () => {
    const app = await startApp({ responses: { planRoute: buildRoutePlan() } });
    await startGuidance(app);

    expect(await sayPhrase(app, 'how long')).toBe(
      'You’ll arrive in 4 minutes, at 12:04.'
    );
  });

  test('without guidance, it is answered from the shared estimate', async () => {
    expect(await sayPhrase(await startAppWithEstimate(1), 'how long')).toBe(
      'You’ll arrive in 9 minutes, at 12:09.'
    );
  });

  test('a stale estimate is not spoken', async () => {
    expect(await sayPhrase(await startAppWithEstimate(4), 'how long')).toBe(
      'There’s no arrival time right now.'
    );
  });
});

describe('I’m late', () => {
  test('the message goes to the outing that the user is on the way to', async () => {
    const outing = buildOuting({
      id: 'outing-2',
      startAt: buildTimestamp(40),
      participants: [buildParticipant({ status: 'on_the_way' })],
    });
    const app = await startApp({
      responses: { listOutings: [buildOuting(), outing] },
    });

    await sayPhrase(app, 'message the group I’m late');

    expect(app.socket.listReceivedEvents('message.send')).toMatchObject([
      {
        conversationId: buildOutingConversationId('outing-2'),
        text: 'I’m running late',
      },
    ]);
  });

  test('on a home trip, each viewer gets a direct message', async () => {
    const outing = buildOuting({
      isHomeTrip: true,
      participants: [buildParticipant({ status: 'on_the_way' })],
    });
    const app = await startApp({
      responses: {
        listOutings: [outing],
        listOwnShares: [buildOwnTripShare()],
      },
    });

    await sayPhrase(app, 'I’m late');

    expect(app.socket.listReceivedEvents('message.send')).toMatchObject([
      { conversationId: 'direct_user-amira_user-karim' },
    ]);
  });

  test('next week’s outing gets no message', async () => {
    const app = await startApp({
      responses: {
        listOutings: [buildOuting({ opensAt: buildTimestamp(7 * 24 * 60) })],
      },
    });

    expect(await sayPhrase(app, 'I’m late')).toBe(
      'You have no current outing, so nothing was sent.'
    );
  });
});

test('"mute alerts" works offline', async () => {
  const app = await startApp();
  await app.setOnline(false);

  expect(await sayPhrase(app, 'mute alerts')).toBe('Report alerts are muted.');
  expect(selectSettings(app.store.getState())?.reportAlerts).toBe(false);
});

test('an unrecognised phrase does nothing and says so', async () => {
  const app = await startApp({ locale: 'ar' });
  const requestCount = app.http.requests.length;

  expect(await sayPhrase(app, 'شغّل الموسيقى')).toBe('عذرًا، لم أفهم ذلك.');
  expect(app.http.requests).toHaveLength(requestCount);
});

test('a phone without a recogniser says so', async () => {
  const app = await startApp();
  app.device.voiceRecognition.isAvailable = false;

  expect(await sayPhrase(app, 'how long')).toBe(
    'Voice commands aren’t available right now.'
  );
});

test('a spoken alert closes the microphone, so that it is not heard as a command', async () => {
  const planRoute = buildRoutePlan(LEFT_TURN_WAYPOINTS, [
    buildRouteReport({ offsetMeters: 515 }),
  ]);
  const app = await startApp({ responses: { planRoute } });
  await startGuidance(app);
  await app.dispatch(listenForCommand());

  await followTrack(app, buildEastboundTrack(10, 30));

  expect(app.device.voiceRecognition.isListening).toBe(false);
  expect(app.device.speech.spokenTexts.at(-1)).toBe(
    'Crash reported 500 metres ahead'
  );
});
