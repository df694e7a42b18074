import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildEastboundTrack,
  buildRoutePlan,
  buildRouteReport,
  LEFT_TURN_WAYPOINTS,
} from '../../../dev/factories/routes';
import { buildReceivedSos } from '../../../dev/factories/sos';
import { buildRefusal } from '../../../dev/servers/FakeHttpServer';
import { followTrack, startGuidance } from '../../../dev/testing/guidance';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { AppOptions } from '../../../dev/testing/startApp';
import type { RouteReport } from '../../services/api/generatedApi';
import { lightPalette } from '../../theme/palettes';
import { GuidanceScreen } from './GuidanceScreen';

async function renderDrive({ responses, ...options }: AppOptions = {}) {
  const app = await renderScreen(GuidanceScreen, {
    ...options,
    responses: { planRoute: buildRoutePlan(), ...responses },
  });
  await startGuidance(app);
  // Until guidance started, the screen was trying to close.
  app.navigationActions.length = 0;
  return app;
}

describe('instructions', () => {
  test('the next manoeuvre is shown with its distance', async () => {
    await renderDrive();

    expect(
      screen.getByLabelText('1.5 km, Turn left onto Mill Street')
    ).toBeVisible();
  });

  test('the remaining time, distance and arrival time are shown', async () => {
    await renderDrive();

    expect(
      screen.getByLabelText('4 min left, 2.5 km, arriving at 12:04')
    ).toBeVisible();
  });

  test('a turn that follows closely is previewed', async () => {
    const planRoute = buildRoutePlan([
      [0, 0],
      [500, 0, { modifier: 'left' }],
      [500, 100, { modifier: 'right' }],
      [900, 100],
    ]);
    await renderDrive({ responses: { planRoute } });

    expect(screen.getByLabelText('Then: Turn right')).toBeVisible();
  });

  test('End navigation closes the screen', async () => {
    const app = await renderDrive();

    await pressControl(app, 'End navigation');

    expect(app.navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
  });
});

describe('map', () => {
  function getCamera() {
    return screen.getByTestId('map').props.camera;
  }

  test('panning releases the camera', async () => {
    await renderDrive();

    fireEvent(screen.getByTestId('map'), 'pan');

    expect(getCamera()).toBeNull();
  });

  test('Recentre makes the camera follow the heading again', async () => {
    const app = await renderDrive();
    fireEvent(screen.getByTestId('map'), 'pan');

    await pressControl(app, 'Recentre the map');

    expect(getCamera()).toMatchObject({ type: 'follow', heading: 90 });
  });

  test('the sender of an SOS is marked as the destination', async () => {
    const app = await renderDrive({
      responses: { listSosEvents: [buildReceivedSos()] },
    });

    await startGuidance(app, { source: { type: 'sos', id: 'sos-1' } });

    expect(screen.getByLabelText(/^Location of Karim/)).toBeVisible();
  });

  test('heavy traffic is red, and a road without data has the route colour', async () => {
    const planRoute = buildRoutePlan();
    planRoute.conditions.segments = [
      {
        startPointIndex: 0,
        endPointIndex: 1,
        durationSeconds: 100,
        trafficLevel: null,
      },
      {
        startPointIndex: 1,
        endPointIndex: 2,
        durationSeconds: 400,
        trafficLevel: 'heavy',
      },
    ];
    await renderDrive({ responses: { planRoute } });

    const colors = screen
      .getAllByTestId('map-polyline')
      .map(({ props }) => props.color);

    expect(colors).toEqual([lightPalette.accent, lightPalette.heavyTraffic]);
  });
});

describe('notices', () => {
  test('a failed route can be requested again', async () => {
    const app = await renderDrive({
      responses: { planRoute: () => buildRefusal(422, 'no_route') },
    });
    app.http.seedResponses({ planRoute: buildRoutePlan() });

    await pressControl(app, 'Try again');

    expect(screen.getByText('Mill Street')).toBeVisible();
  });

  test('a denied location is explained', async () => {
    await renderDrive({ device: { permissions: { location: 'denied' } } });

    expect(screen.getByText(/^Location is off for Sawa/)).toBeVisible();
  });

  test('10 s without a fix while moving is shown', async () => {
    const app = await renderDrive();
    await followTrack(app, buildEastboundTrack(0, 20));

    app.device.geolocation.location = null;
    await app.advanceTime(10_000);

    expect(screen.getByText('Searching for GPS…')).toBeVisible();
  });
});

describe('road reports', () => {
  async function passReport(overrides: Partial<RouteReport> = {}) {
    const planRoute = buildRoutePlan(LEFT_TURN_WAYPOINTS, [
      buildRouteReport({ offsetMeters: 20, ...overrides }),
    ]);
    const app = await renderDrive({ responses: { planRoute } });
    await followTrack(app, buildEastboundTrack(0, 40));
    return app;
  }

  test('one tap files a report at the point where the picker was opened', async () => {
    const app = await renderDrive({
      responses: { fileReport: buildRouteReport() },
    });
    await pressControl(app, 'Report');
    await followTrack(app, buildEastboundTrack(0, 40));

    await pressControl(app, 'Police');

    expect(app.http.listRequests('fileReport')).toMatchObject([
      { body: { type: 'police', lng: 10, heading: 90 } },
    ]);
  });

  test('a filed report is confirmed', async () => {
    const app = await renderDrive({
      responses: { fileReport: buildRouteReport() },
    });
    await pressControl(app, 'Report');
    await followTrack(app, buildEastboundTrack(0, 40));

    await pressControl(app, 'Police');

    expect(screen.getByText('Police reported. Thank you.')).toBeVisible();
  });

  test('a refused report shows its reason in the picker', async () => {
    const app = await renderDrive();
    app.http.refuseRequests('fileReport', 429, 'rate_limited');
    await pressControl(app, 'Report');

    await pressControl(app, 'Crash');

    expect(screen.getByRole('alert')).toHaveTextContent(/one report a minute/);
  });

  test('"Still there?" sends the answer and closes', async () => {
    const app = await passReport();

    await pressControl(app, 'Yes');

    expect(app.http.listRequests('voteOnReport')).toMatchObject([
      { body: { isConfirmed: true } },
    ]);
    expect(screen.queryByText('Still there?')).toBeNull();
  });

  test('a user who has voted is not asked', async () => {
    await passReport({ hasVoted: true });

    expect(screen.queryByText('Still there?')).toBeNull();
  });

  test('a pedestrian has no Report button', async () => {
    const app = await renderDrive();

    await startGuidance(app, { travelMode: 'walk' });

    expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
  });
});

test.each([
  ['granted', 1],
  ['denied', 0],
] as const)(
  'with the microphone %s, there are %d voice buttons',
  async (microphone, expectedCount) => {
    await renderDrive({ device: { permissions: { microphone } } });

    expect(
      screen.queryAllByRole('button', { name: 'Voice command' })
    ).toHaveLength(expectedCount);
  }
);
