import { buildGridPoint } from '../../../dev/factories/locations';
import { buildOuting, buildParticipant } from '../../../dev/factories/outings';
import {
  buildEastboundTrack,
  buildRoutePlan,
  buildTrack,
  LEFT_TURN_WAYPOINTS,
} from '../../../dev/factories/routes';
import {
  buildReceivedSos,
  SOS_CHANGED_EVENT,
} from '../../../dev/factories/sos';
import { buildSettings } from '../../../dev/factories/users';
import { followTrack, startGuidance } from '../../../dev/testing/guidance';
import { startApp, type AppOptions } from '../../../dev/testing/startApp';
import type { TestApp } from '../../../dev/testing/TestApp';
import { HOUR_MS, MINUTE_MS } from '../../config/time';
import type {
  OutingResponse,
  SosResponse,
} from '../../services/api/generatedApi';
import { signedOut } from '../session/sessionSlice';
import { selectGuidedTrip, selectRouteStatus } from './guidanceSelectors';
import { guidanceEnded } from './guidanceSlice';

const WRONG_TURN_TRACK = buildTrack([
  [0, 0],
  [200, 0],
  [200, -90],
]);

async function startDrive(options: AppOptions = {}) {
  const app = await startApp({
    ...options,
    responses: { planRoute: buildRoutePlan(), ...options.responses },
  });
  await startGuidance(app);
  return app;
}

function changeOuting(app: TestApp, overrides: Partial<OutingResponse>) {
  app.http.seedResponses({ listOutings: [buildOuting(overrides)] });
  return app.sendEvents({ type: 'resource.changed', resources: ['outings'] });
}

describe('speech', () => {
  test('a whole drive is spoken from departure to arrival', async () => {
    const app = await startDrive();

    await followTrack(app, buildTrack(LEFT_TURN_WAYPOINTS));

    expect(app.device.speech.spokenTexts).toEqual([
      'Head east on Grand Avenue',
      'Continue for a kilometre and a half',
      'In a kilometre, turn left onto Mill Street',
      'In 300 metres, turn left onto Mill Street',
      'Turn left onto Mill Street',
      'In a kilometre, you will reach your destination',
      'In 300 metres, you will reach your destination',
      'Your destination is ahead',
      'You have arrived',
    ]);
  });

  test('prompts follow the language and the units', async () => {
    const app = await startDrive({
      locale: 'fr',
      responses: { getSettings: buildSettings({ units: 'mi' }) },
    });

    expect(app.device.speech.utterances.at(-1)).toEqual({
      text: 'Continuez sur un mile',
      locale: 'fr',
    });
  });

  test('nothing is spoken with voice alerts off', async () => {
    const app = await startDrive({
      responses: { getSettings: buildSettings({ voiceAlerts: false }) },
    });

    await followTrack(app, buildEastboundTrack(0, 1500, 30));

    expect(app.device.speech.spokenTexts).toEqual([]);
  });

  test('prompts continue on a locked phone without the background location permission', async () => {
    const app = await startDrive({
      device: { permissions: { backgroundLocation: 'denied' } },
    });
    await app.setForeground(false);

    await followTrack(app, buildEastboundTrack(0, 1470, 30));

    expect(app.device.speech.spokenTexts.at(-1)).toBe(
      'Turn left onto Mill Street'
    );
  });
});

describe('planning', () => {
  test('a wrong turn requests a route from the current position and heading', async () => {
    const app = await startDrive();

    await followTrack(app, WRONG_TURN_TRACK);

    expect(app.http.listRequests('planRoute').at(1)?.body).toMatchObject({
      origin: { lat: expect.closeTo(buildGridPoint(200, -80).lat, 3) },
      heading: 180,
    });
  });

  test('a failed reroute is retried while the car stands still', async () => {
    const app = await startDrive();
    app.http.refuseRequests('planRoute', 422, 'no_route');
    await followTrack(app, WRONG_TURN_TRACK);

    await followTrack(app, Array(16).fill(buildGridPoint(200, -90)));

    expect(app.http.listRequests('planRoute')).toHaveLength(3);
  });

  test('a refused first route is not requested again with each fix', async () => {
    const app = await startApp();
    app.http.refuseRequests('planRoute', 422, 'outside_region');
    await startGuidance(app);

    await followTrack(app, buildEastboundTrack(0, 100));

    expect(app.http.listRequests('planRoute')).toHaveLength(1);
  });

  test('guidance that was started offline finds its route on reconnection', async () => {
    const app = await startDrive({ device: { isOnline: false } });
    await app.advanceTime(10_000);

    await app.setOnline(true);

    expect(selectRouteStatus(app.store.getState())).toBe('onRoute');
  });

  test('a route that arrives after guidance has ended is discarded', async () => {
    const app = await startDrive({
      responses: {
        planRoute: () =>
          new Promise(resolve =>
            setTimeout(() => resolve(buildRoutePlan()), 2000)
          ),
      },
    });

    await app.dispatch(guidanceEnded());
    await app.advanceTime(2000);

    expect(app.store.getState().guidance.directions).toBeNull();
  });
});

describe('offline', () => {
  test('driving parallel to the route, 200 m away, gives one notice and no turn prompt', async () => {
    const app = await startDrive();
    await app.setOnline(false);
    const spokenCount = app.device.speech.spokenTexts.length;

    await followTrack(
      app,
      buildTrack(
        [
          [0, 0],
          [0, -200],
          [1800, -200],
        ],
        15
      )
    );

    expect(app.device.speech.spokenTexts.slice(spokenCount)).toEqual([
      'You’ve left the route and you’re offline. Head back to the route.',
    ]);
  });

  test('after a restart, guidance continues on the cached route and repeats no prompt', async () => {
    const app = await startDrive();
    await followTrack(app, buildEastboundTrack(0, 900, 30));

    await app.restartApp({ isOnline: false });
    await followTrack(app, buildEastboundTrack(900, 1470, 30));

    expect(app.device.speech.spokenTexts).toEqual([
      'Turn left onto Mill Street',
    ]);
  });
});

describe('to an SOS', () => {
  async function changeGuidedSos(overrides: Partial<SosResponse>) {
    const destination = buildGridPoint(1500, 1000);
    const app = await startApp({
      responses: {
        planRoute: buildRoutePlan(),
        listSosEvents: [buildReceivedSos(destination)],
      },
    });
    await startGuidance(app, {
      source: { type: 'sos', id: 'sos-1' },
      destination,
    });
    app.http.seedResponses({ listSosEvents: [buildReceivedSos(overrides)] });
    await app.sendEvents(SOS_CHANGED_EVENT);
    return app;
  }

  test('a sender who has moved gets one new route', async () => {
    const destination = buildGridPoint(1500, 1200);
    const app = await changeGuidedSos(destination);

    await app.advanceTime(20_000);
    await app.advanceTime(20_000);

    expect(app.http.listRequests('planRoute').slice(1)).toMatchObject([
      { body: { destination } },
    ]);
  });

  test('the end of the SOS deletes the sender’s location and the route', async () => {
    const app = await changeGuidedSos({ state: 'resolved' });

    expect(app.store.getState().guidance).toMatchObject({
      trip: null,
      directions: null,
    });
  });
});

describe('ending', () => {
  test('the screen and GPS stay on during guidance', async () => {
    const { device } = await startDrive();

    expect([device.keepAwake.isEnabled, device.geolocation.isWatching]).toEqual(
      [true, true]
    );
  });

  test('the arrival releases the screen and GPS', async () => {
    const app = await startDrive();

    await followTrack(app, buildTrack(LEFT_TURN_WAYPOINTS, 25));

    expect([
      app.device.keepAwake.isEnabled,
      app.device.geolocation.isWatching,
    ]).toEqual([false, false]);
  });

  test('a trip is not resumed an hour after the app stopped', async () => {
    const app = await startDrive();

    jest.setSystemTime(Date.now() + HOUR_MS);
    await app.restartApp();

    expect(selectGuidedTrip(app.store.getState())).toBeNull();
  });

  test('guidance ends after an hour without movement', async () => {
    const app = await startDrive();

    await app.advanceTime(MINUTE_MS);
    jest.setSystemTime(Date.now() + HOUR_MS);
    await app.advanceTime(MINUTE_MS);

    expect(app.device.geolocation.isWatching).toBe(false);
  });

  test('a change of the outing’s destination ends guidance', async () => {
    const app = await startDrive();

    await changeOuting(app, { destLat: 36.01 });

    expect(selectGuidedTrip(app.store.getState())).toBeNull();
  });

  test('a change of the outing’s destination is spoken', async () => {
    const app = await startDrive();

    await changeOuting(app, { destLat: 36.01 });

    expect(app.device.speech.spokenTexts.at(-1)).toMatch(
      /destination has changed/
    );
  });

  test.each([
    [1.4, 'onRoute'],
    [0, 'arrived'],
  ])(
    'at %d m/s after the outing records the arrival, the status is %s',
    async (speedMps, status) => {
      const app = await startDrive();
      await followTrack(app, [{ ...buildGridPoint(0, 0), speedMps }]);

      await changeOuting(app, {
        participants: [buildParticipant({ status: 'arrived' })],
      });

      expect(selectRouteStatus(app.store.getState())).toBe(status);
    }
  );

  test('signing out deletes the cached route', async () => {
    const app = await startDrive();

    await app.dispatch(signedOut());

    expect(
      await app.device.keyValueStorage.getItem('persist:guidance')
    ).toContain('"directions":"null"');
  });
});
