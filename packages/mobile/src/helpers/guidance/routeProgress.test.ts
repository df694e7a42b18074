import {
  buildGridPoint,
  buildLocationFix,
} from '../../../dev/factories/locations';
import {
  buildEastboundTrack,
  buildRoutePlan,
  buildTrack,
  LEFT_TURN_WAYPOINTS,
  type TrackPoint,
  type Waypoint,
} from '../../../dev/factories/routes';
import { buildGuidedRoute, type GuidedTravelMode } from './guidedRoute';
import type { Prompt } from './prompts';
import { isRerouteDue, type RouteRequest } from './rerouting';
import { advanceProgress, createProgress } from './routeProgress';

/** Feeds one fix a second. A null point is a second without a fix. */
function followRoute(
  track: (TrackPoint | null)[],
  waypoints = LEFT_TURN_WAYPOINTS,
  travelMode: GuidedTravelMode = 'drive'
) {
  const [eastMeters, northMeters] = waypoints[waypoints.length - 1] as Waypoint;
  const route = buildGuidedRoute(
    buildRoutePlan(waypoints),
    buildGridPoint(eastMeters, northMeters),
    travelMode
  );
  const prompts = new Set<Prompt>();
  const requests: RouteRequest[] = [];
  let progress = createProgress({
    offsetMeters: 0,
    matchTimeMs: 0,
    prompt: null,
  });

  track.forEach((point, seconds) => {
    if (point === null) {
      return;
    }
    const fix = buildLocationFix({ ...point, timestampMs: seconds * 1000 });
    progress = advanceProgress(route, progress, fix);
    if (progress.prompt) {
      prompts.add(progress.prompt);
    }
    if (isRerouteDue(progress, requests.at(-1) ?? null)) {
      requests.push({ origin: fix, hasFailed: false });
    }
  });
  const rerouteSeconds = requests.map(
    ({ origin }) => origin.timestampMs / 1000
  );
  return { progress, prompts: [...prompts], rerouteSeconds };
}

function repeatPoint(point: TrackPoint | null, count: number) {
  return Array<TrackPoint | null>(count).fill(point);
}

describe('prompts', () => {
  test('each stage of each manoeuvre is announced once, in order', () => {
    const { prompts } = followRoute(buildTrack(LEFT_TURN_WAYPOINTS));

    expect(
      prompts.map(({ stepIndex, stage }) => `${stepIndex} ${stage}`)
    ).toEqual([
      '0 continue',
      '0 early',
      '0 prepare',
      '0 now',
      '1 early',
      '1 prepare',
      '1 now',
    ]);
  });

  test.each([10, 30])(
    'at %d m/s, the last prompt comes 6 to 7 s before the turn',
    speedMps => {
      const { prompts } = followRoute(buildEastboundTrack(0, 1470, speedMps));

      const leadSeconds = (prompts.at(-1) as Prompt).distanceMeters / speedMps;
      expect(Math.ceil(leadSeconds)).toBe(7);
    }
  );

  test('a pedestrian gets the last prompt 25 m before the turn', () => {
    const { prompts } = followRoute(
      buildEastboundTrack(0, 1490, 1.4),
      LEFT_TURN_WAYPOINTS,
      'walk'
    );

    expect(prompts.at(-1)?.distanceMeters).toBeCloseTo(25, -1);
  });

  test('slowing down after a prompt does not repeat it', () => {
    const { prompts } = followRoute([
      ...buildEastboundTrack(0, 1020, 30),
      ...buildEastboundTrack(1020, 1400, 5),
    ]);

    expect(prompts.map(({ stage }) => stage)).toEqual(['early', 'prepare']);
  });

  test('speeding up after a prompt does not repeat it', () => {
    const { prompts } = followRoute([
      ...buildEastboundTrack(0, 510, 5),
      ...buildEastboundTrack(510, 900, 30),
    ]);

    expect(prompts.map(({ stage }) => stage)).toEqual(['continue', 'early']);
  });

  test('a prompt that the next one would interrupt is left out', () => {
    const { prompts } = followRoute(buildEastboundTrack(0, 100), [
      [0, 0],
      [120, 0, { modifier: 'left' }],
      [120, 500],
    ]);

    expect(prompts.map(({ stage }) => stage)).toEqual(['now']);
  });

  test('two turns 30 m apart are announced together', () => {
    const { prompts } = followRoute(buildEastboundTrack(0, 480), [
      [0, 0],
      [500, 0, { modifier: 'left' }],
      [500, 30, { modifier: 'right' }],
      [900, 30],
    ]);

    expect(prompts.at(-1)).toMatchObject({ stepIndex: 0, stepCount: 2 });
  });
});

describe('matching', () => {
  const LOOP_WAYPOINTS: Waypoint[] = [
    [0, 0],
    [1000, 0],
    [2000, 0],
    [2000, 1000],
    [1000, 1000],
    [1000, 0],
    [1000, -1000],
  ];

  test('a fix 5,000 km away, after 90 s without one, is dropped', () => {
    const { progress } = followRoute([
      ...buildEastboundTrack(0, 100),
      ...repeatPoint(null, 90),
      buildGridPoint(0, 5_000_000),
    ]);

    expect(progress.fix?.timestampMs).toBe(10_000);
  });

  test('after an outlier, guidance continues on the route without a reroute', () => {
    const { progress, rerouteSeconds } = followRoute([
      ...buildEastboundTrack(0, 100),
      ...repeatPoint(null, 90),
      buildGridPoint(0, 5_000_000),
      ...buildEastboundTrack(1000, 1100),
    ]);

    expect(progress.offsetMeters).toBeCloseTo(1100, -1);
    expect(rerouteSeconds).toEqual([]);
  });

  test('a wrong first fix does not block the correct ones', () => {
    const { progress } = followRoute([
      buildGridPoint(0, 50_000),
      ...buildEastboundTrack(0, 30),
    ]);

    expect(progress.status).toBe('onRoute');
  });

  test('a wrong turn at a junction that the route passes at km 1 and km 5 does not jump to km 5', () => {
    const { progress } = followRoute(
      buildTrack([
        [0, 0],
        [1000, 0],
        [1000, -200],
      ]),
      LOOP_WAYPOINTS
    );

    expect(progress.status).toBe('offRoute');
    expect(progress.offsetMeters).toBeCloseTo(1000, -1);
  });

  test('a long wait without fixes at that junction does not jump to km 5', () => {
    const { progress } = followRoute(
      [
        ...buildEastboundTrack(0, 990),
        ...repeatPoint(null, 120),
        buildGridPoint(1000, 8),
      ],
      LOOP_WAYPOINTS
    );

    expect(progress.offsetMeters).toBeLessThan(1010);
  });

  test('a fix that is nearer to the opposite carriageway stays on its own', () => {
    const track = buildTrack([
      [0, 9],
      [470, 9],
    ]);

    const { progress } = followRoute(track, [
      [0, 0],
      [500, 0, { modifier: 'uturn' }],
      [500, 12],
      [-300, 12],
    ]);

    expect(progress.offsetMeters).toBeCloseTo(470, -1);
  });

  test('noise does not carry a waiting car past its turn', () => {
    const noisyPoint = {
      ...buildGridPoint(1502, 8),
      speedMps: 0,
      accuracyM: 15,
    };

    const { progress } = followRoute([
      ...buildEastboundTrack(0, 1490),
      ...repeatPoint(noisyPoint, 30),
    ]);

    expect(progress.prompt?.stepIndex).toBe(0);
  });

  test('the route is rejoined after a detour that skipped a turn', () => {
    const { progress } = followRoute(
      buildTrack([
        [0, 0],
        [1000, 0],
        [1000, 400],
        [1500, 400],
        [1500, 500],
      ])
    );

    expect(progress).toMatchObject({
      status: 'onRoute',
      prompt: { stepIndex: 1 },
    });
  });
});

describe('rerouting', () => {
  const DISTANT_POINT = buildGridPoint(100, 70);

  test.each([
    [2, 'onRoute'],
    [3, 'offRoute'],
  ])(
    'after %d accurate fixes 70 m away, the status is %s',
    (fixCount, status) => {
      const { progress } = followRoute([
        ...buildEastboundTrack(0, 100),
        ...repeatPoint(DISTANT_POINT, fixCount),
      ]);

      expect(progress.status).toBe(status);
    }
  );

  test('inaccurate fixes 70 m away cause no reroute', () => {
    const { rerouteSeconds } = followRoute([
      ...buildEastboundTrack(0, 100),
      ...repeatPoint({ ...DISTANT_POINT, accuracyM: 65 }, 30),
    ]);

    expect(rerouteSeconds).toEqual([]);
  });

  test('driving back along the route causes a reroute', () => {
    const { rerouteSeconds } = followRoute(
      buildTrack([
        [0, 0],
        [500, 0],
        [390, 0],
      ])
    );

    expect(rerouteSeconds).toHaveLength(1);
  });

  test('standing for 60 s, 120 m from the road, causes one reroute', () => {
    const track = Array.from({ length: 60 }, (_, seconds) => ({
      ...buildGridPoint(seconds % 2 ? 28 : -28, 120),
      accuracyM: 20,
    }));

    expect(followRoute(track).rerouteSeconds).toHaveLength(1);
  });

  test('requests of a fast car are 5 s apart', () => {
    const { rerouteSeconds } = followRoute(
      buildTrack(
        [
          [0, 200],
          [400, 200],
        ],
        30
      )
    );

    expect(rerouteSeconds).toEqual([2, 7, 12]);
  });
});

describe('arrival', () => {
  test('the end of the route is the arrival', () => {
    expect(followRoute(buildTrack(LEFT_TURN_WAYPOINTS)).progress.status).toBe(
      'arrived'
    );
  });

  test('reaching the destination by another road is an arrival', () => {
    const { progress } = followRoute(
      buildTrack([
        [0, 0],
        [0, 1000],
        [1500, 1000],
      ])
    );

    expect(progress.status).toBe('arrived');
  });
});
