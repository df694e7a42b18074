import { buildGridPoint } from '../../../dev/factories/locations';
import {
  buildEastboundTrack,
  buildRoutePlan,
  buildRouteReport,
  LEFT_TURN_WAYPOINTS,
} from '../../../dev/factories/routes';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { buildProfile, buildSettings } from '../../../dev/factories/users';
import { followTrack, startGuidance } from '../../../dev/testing/guidance';
import { startApp, type AppOptions } from '../../../dev/testing/startApp';
import type { TestApp } from '../../../dev/testing/TestApp';
import { MINUTE_MS } from '../../config/time';
import type {
  RouteReport,
  TrafficSamplesRequest,
} from '../../services/api/generatedApi';
import { selectRemainingSeconds } from './guidanceSelectors';
import { selectWorstTrafficAhead } from './trafficSelectors';

async function startDrive(
  reports: RouteReport[] = [],
  options: AppOptions = {}
) {
  const plan = buildRoutePlan(LEFT_TURN_WAYPOINTS, reports);
  const app = await startApp({
    ...options,
    responses: {
      planRoute: plan,
      refreshRouteConditions: plan.conditions,
      ...options.responses,
    },
  });
  await startGuidance(app);
  return app;
}

function listAlerts(app: TestApp) {
  return app.device.speech.spokenTexts.filter(text =>
    text.includes('reported')
  );
}

describe('report alerts', () => {
  const TRACK = buildEastboundTrack(0, 1100, 25);

  test('a report is spoken once, 500 m before it', async () => {
    const app = await startDrive([buildRouteReport()]);

    await followTrack(app, TRACK);

    expect(listAlerts(app)).toEqual(['Crash reported 500 metres ahead']);
  });

  test('nothing is spoken while report alerts are muted', async () => {
    const app = await startDrive([buildRouteReport()], {
      responses: { getSettings: buildSettings({ reportAlerts: false }) },
    });

    await followTrack(app, TRACK);

    expect(listAlerts(app)).toEqual([]);
  });

  test('of two new reports, only the one in the direction of travel is spoken', async () => {
    const app = await startDrive();
    const report = buildRouteReport({ type: 'police' });
    const oncomingReport = buildRouteReport({ id: 'report-2', heading: 270 });
    app.http.seedResponses({
      refreshRouteConditions: buildRoutePlan(LEFT_TURN_WAYPOINTS, [report])
        .conditions,
    });

    await app.sendEvents(
      { type: 'report', report: oncomingReport },
      { type: 'report', report }
    );
    await followTrack(app, TRACK);

    expect(listAlerts(app)).toEqual(['Police reported 500 metres ahead']);
  });

  test.each([
    ['on another road', buildGridPoint(1000, -300)],
    ['in the opposite direction', { heading: 270 }],
  ])('a new report %s causes no request', async (_description, overrides) => {
    const app = await startDrive();

    await app.sendEvents({
      type: 'report',
      report: buildRouteReport(overrides),
    });

    expect(app.http.listRequests('refreshRouteConditions')).toEqual([]);
  });

  test('a report that others have denied is not spoken', async () => {
    const app = await startDrive([buildRouteReport()]);

    await app.sendEvents({
      type: 'report',
      report: buildRouteReport({ denies: 3, expiresAt: buildTimestamp() }),
    });
    await followTrack(app, TRACK);

    expect(listAlerts(app)).toEqual([]);
  });

  test('a restart does not repeat an alert', async () => {
    const app = await startDrive([buildRouteReport({ offsetMeters: 400 })]);

    await app.restartApp();
    await followTrack(app, TRACK);

    expect(listAlerts(app)).toEqual([]);
  });
});

describe('live traffic', () => {
  /** Without traffic, the default plan takes 250 s. */
  async function startDriveIntoJam(durationSeconds: number) {
    const segments = [
      {
        startPointIndex: 0,
        endPointIndex: 2,
        durationSeconds,
        trafficLevel: 'heavy' as const,
      },
    ];
    const app = await startDrive([], {
      responses: { refreshRouteConditions: { segments, reports: [] } },
    });
    await app.advanceTime(MINUTE_MS);
    return app;
  }

  test('a jam lengthens the remaining time within a minute', async () => {
    const app = await startDriveIntoJam(330);

    expect(selectRemainingSeconds(app.store.getState())).toBe(330);
  });

  test('a route that saves two minutes replaces the jammed one', async () => {
    const app = await startDriveIntoJam(370);

    expect(selectRemainingSeconds(app.store.getState())).toBe(250);
  });

  test('a switch to a faster route is spoken', async () => {
    const app = await startDriveIntoJam(370);

    expect(app.device.speech.spokenTexts).toContain(
      'Heavy traffic ahead. Switching to a faster route.'
    );
  });

  test.each([
    [true, 'heavy'],
    [false, undefined],
  ])(
    'when online is %s, the traffic ahead is %s',
    async (isOnline, expectedLevel) => {
      const app = await startDriveIntoJam(330);

      await app.setOnline(isOnline);

      expect(selectWorstTrafficAhead(app.store.getState())).toBe(expectedLevel);
    }
  );
});

describe('traffic contribution', () => {
  test('a reading is taken every 5 s, also during a stop without fixes', async () => {
    const app = await startDrive();

    await followTrack(app, [
      ...buildEastboundTrack(0, 110),
      buildGridPoint(110, 0),
    ]);
    await app.advanceTime(17_000);

    const request = app.http.listRequests('uploadTrafficSamples')[0]
      ?.body as TrafficSamplesRequest;
    expect(request.readings.map(({ speedMps }) => speedMps)).toEqual([
      10, 10, 0, 0, 0, 0,
    ]);
  });

  test.each<[string, () => AppOptions]>([
    ['a child', () => ({ profile: buildProfile({ role: 'child' }) })],
    [
      'a user who opted out',
      () => ({
        responses: {
          getSettings: buildSettings({ trafficContribution: false }),
        },
      }),
    ],
  ])('%s sends no reading', async (_description, buildOptions) => {
    const app = await startDrive([], buildOptions());

    await followTrack(app, buildEastboundTrack(0, 400));

    expect(app.http.listRequests('uploadTrafficSamples')).toEqual([]);
  });

  test('a pedestrian sends no reading', async () => {
    const app = await startDrive();
    await startGuidance(app, { travelMode: 'walk' });

    await followTrack(app, buildEastboundTrack(0, 56, 1.4));

    expect(app.http.listRequests('uploadTrafficSamples')).toEqual([]);
  });
});
