import {
  buildItinerary,
  buildRideLeg,
  GRID_POINTS,
} from '../../../dev/factories/itineraries';
import {
  buildGridPoint,
  buildLocationFix,
} from '../../../dev/factories/locations';
import { MINUTE_MS } from '../../config/time';
import { computeDistanceMeters } from '../geo';
import { estimateArrivalTimeMs } from './timetableProgress';
import {
  applyElapsedTime,
  applyFix,
  getProgress,
  INITIAL_TRACKING,
  isTripDone,
} from './tracking';

const { ORIGIN, A, B, C, D, E, F, G, DESTINATION } = GRID_POINTS;
const BUS_SPEED_MPS = 5;
const WALKING_SPEED_MPS = 1.25;

jest.useFakeTimers();

/** Feeds the tracker one fix a second, and records where each alert fires. */
class SimulatedRider {
  tracking = INITIAL_TRACKING;
  timeMs = Date.now();
  point = ORIGIN;
  hasGps = true;
  alertPoints = [];

  constructor(legs = buildItinerary().legs) {
    this.legs = legs;
  }

  get progress() {
    return getProgress(this.tracking);
  }

  get arrivalMinute() {
    const timeMs = estimateArrivalTimeMs(this.legs, this.progress);
    return timeMs && Math.round((timeMs - Date.now()) / MINUTE_MS);
  }

  get isDone() {
    return isTripDone(this.legs, this.tracking, this.timeMs);
  }

  advanceOneSecond(fix) {
    const { alertedLegIndex } = this.tracking;
    this.timeMs += 1000;
    this.tracking = this.hasGps
      ? applyFix(
          this.legs,
          this.tracking,
          buildLocationFix({ ...fix, timestampMs: this.timeMs })
        )
      : applyElapsedTime(this.legs, this.tracking, this.timeMs);
    if (this.tracking.alertedLegIndex !== alertedLegIndex) {
      this.alertPoints.push(fix);
    }
    return this;
  }

  moveThrough(points, speedMps) {
    for (const end of points) {
      const start = this.point;
      const stepCount = Math.round(
        computeDistanceMeters(start, end) / speedMps
      );
      for (let step = 1; step <= stepCount; step += 1) {
        this.advanceOneSecond({
          lat: start.lat + ((end.lat - start.lat) * step) / stepCount,
          lng: start.lng + ((end.lng - start.lng) * step) / stepCount,
          speedMps,
        });
      }
      this.point = end;
    }
    return this;
  }

  walkThrough(...points) {
    return this.moveThrough(points, WALKING_SPEED_MPS);
  }

  rideThrough(...points) {
    return this.moveThrough(points, BUS_SPEED_MPS);
  }

  waitUntilMinute(minute) {
    while (this.timeMs < Date.now() + minute * MINUTE_MS) {
      this.advanceOneSecond(this.point);
    }
    return this;
  }

  setGps(hasGps) {
    this.hasGps = hasGps;
    return this;
  }
}

function createRiderAtFirstStop(legs) {
  return new SimulatedRider(legs).walkThrough(A).waitUntilMinute(4);
}

function buildSingleRideLegs(pointsByStopId) {
  const [firstWalk] = buildItinerary().legs;
  return [firstWalk, buildRideLeg(pointsByStopId, { departureMinute: 4 })];
}

function listAlertStopIds(rider) {
  return rider.alertPoints.map(point =>
    Object.keys(GRID_POINTS).find(
      id => computeDistanceMeters(point, GRID_POINTS[id]) <= 61
    )
  );
}

describe('get-off alert', () => {
  test('fires once while the bus waits at the previous stop', () => {
    const rider = createRiderAtFirstStop()
      .rideThrough(B, C)
      .waitUntilMinute(10);

    expect(listAlertStopIds(rider)).toEqual(['C']);
  });

  test('fires on each ride of a trip with a transfer', () => {
    const rider = createRiderAtFirstStop().rideThrough(D).walkThrough(E);

    rider.waitUntilMinute(15).rideThrough(G);

    expect(listAlertStopIds(rider)).toEqual(['C', 'F']);
  });

  describe.each([
    ['loop', { C, D: buildGridPoint(900, 500) }],
    ['spur', { C }],
  ])('on a %s that passes B twice', (_shape, middleStops) => {
    const stops = { A, B, ...middleStops, B2: B, E: buildGridPoint(600, -600) };

    test('does not fire before the second pass', () => {
      const rider = createRiderAtFirstStop(buildSingleRideLegs(stops));

      rider.rideThrough(B, ...Object.values(middleStops));

      expect(rider.alertPoints).toEqual([]);
    });

    test('fires at the second pass', () => {
      const rider = createRiderAtFirstStop(buildSingleRideLegs(stops));

      rider.rideThrough(B, ...Object.values(middleStops), B);

      expect(listAlertStopIds(rider)).toEqual(['B']);
    });
  });

  test('fires before the alighting stop without a fix near the previous stop', () => {
    const rider = createRiderAtFirstStop().rideThrough(buildGridPoint(1000));

    rider.setGps(false).moveThrough([buildGridPoint(1350)], 15);
    rider.setGps(true).rideThrough(buildGridPoint(1400));

    expect(rider.alertPoints).toHaveLength(1);
  });

  test('fires by the timetable, delay included, in a tunnel', () => {
    const rider = createRiderAtFirstStop().waitUntilMinute(6).rideThrough(B);

    rider.setGps(false).rideThrough(D);

    expect(listAlertStopIds(rider)).toEqual(['C']);
  });

  test('fires when the bus never exceeds walking speed', () => {
    const rider = createRiderAtFirstStop().walkThrough(C);

    expect(listAlertStopIds(rider)).toEqual(['C']);
  });

  test('does not fire while waiting for a ride of one stop', () => {
    const rider = createRiderAtFirstStop(buildSingleRideLegs({ A, B }));

    expect(rider.waitUntilMinute(8).alertPoints).toEqual([]);
  });

  test('fires as a ride of one stop leaves', () => {
    const rider = createRiderAtFirstStop(buildSingleRideLegs({ A, B }));

    expect(rider.rideThrough(buildGridPoint(100)).alertPoints).toHaveLength(1);
  });

  test.each([
    ['an inaccurate fix', { ...C, accuracyM: 1500 }],
    ['an impossible jump', C],
  ])('ignores %s', (_name, fix) => {
    const rider = createRiderAtFirstStop().rideThrough(buildGridPoint(100));

    expect(rider.advanceOneSecond(fix).alertPoints).toEqual([]);
  });
});

describe('progress', () => {
  test('does not board a rider who walks along the line', () => {
    const rider = new SimulatedRider().walkThrough(buildGridPoint(300), B);

    expect(rider.progress).toMatchObject({ legIndex: 0, stopIndex: null });
  });

  test('boards a rider who gets on at a later stop', () => {
    const rider = new SimulatedRider()
      .walkThrough(B)
      .rideThrough(buildGridPoint(800));

    expect(rider.progress).toMatchObject({
      legIndex: 1,
      stopIndex: 1,
      disruption: null,
    });
  });

  test('returns to the real stop when GPS contradicts the estimate', () => {
    const rider = createRiderAtFirstStop().rideThrough(B);

    rider.setGps(false).waitUntilMinute(12).setGps(true).advanceOneSecond(B);

    expect(rider.progress).toMatchObject({ legIndex: 1, stopIndex: 1 });
  });

  test('finds the rider on the second ride after an underground transfer', () => {
    const rider = createRiderAtFirstStop().setGps(false).waitUntilMinute(17);

    rider.setGps(true).advanceOneSecond(F);

    expect(rider.progress).toMatchObject({ legIndex: 3, stopIndex: 1 });
  });

  test('tolerates a bend in the road between two stops', () => {
    const rider = createRiderAtFirstStop().rideThrough(
      B,
      buildGridPoint(900, 400)
    );

    expect(rider.progress).toMatchObject({ stopIndex: 1, disruption: null });
  });
});

describe('arrival estimate', () => {
  test('is the planned time while the connection absorbs a delay', () => {
    const rider = createRiderAtFirstStop().waitUntilMinute(6).rideThrough(B);

    expect(rider.arrivalMinute).toBe(22);
  });

  test('includes the delay of the last ride', () => {
    const rider = createRiderAtFirstStop().rideThrough(D).walkThrough(E);

    expect(rider.waitUntilMinute(20).rideThrough(F).arrivalMinute).toBe(27);
  });

  test('is unknown when a delay breaks the connection', () => {
    const rider = createRiderAtFirstStop().waitUntilMinute(10).rideThrough(B);

    expect(rider.arrivalMinute).toBeNull();
  });
});

describe('disruption', () => {
  test('is a missed stop when the rider stays on board', () => {
    const rider = createRiderAtFirstStop().rideThrough(buildGridPoint(2100));

    expect(rider.progress.disruption).toBe('missedStop');
  });

  test('ends when the rider has walked back from a missed last stop', () => {
    const rider = createRiderAtFirstStop().rideThrough(D).walkThrough(E);

    rider
      .waitUntilMinute(15)
      .rideThrough(buildGridPoint(1800, 1900))
      .walkThrough(G);

    expect(rider.progress.disruption).toBeNull();
  });

  test('is a missed connection when the rider cannot reach the stop in time', () => {
    expect(new SimulatedRider().waitUntilMinute(3).progress.disruption).toBe(
      'missedConnection'
    );
  });

  test('is a missed connection after alighting too late', () => {
    const rider = createRiderAtFirstStop().waitUntilMinute(10).rideThrough(D);

    expect(rider.walkThrough(E).progress.disruption).toBe('missedConnection');
  });

  test.each([
    [9, null],
    [11, 'missedConnection'],
  ])('after waiting %i minutes for a late bus is %s', (minutes, expected) => {
    const rider = createRiderAtFirstStop().waitUntilMinute(4 + minutes);

    expect(rider.progress.disruption).toBe(expected);
  });

  test('is off route on a bus that goes elsewhere', () => {
    const rider = createRiderAtFirstStop().rideThrough(
      B,
      buildGridPoint(600, -800)
    );

    expect(rider.progress.disruption).toBe('offRoute');
  });
});

describe('trip', () => {
  function createRiderAtDestination() {
    const rider = createRiderAtFirstStop().rideThrough(D).walkThrough(E);
    return rider.waitUntilMinute(15).rideThrough(G).walkThrough(DESTINATION);
  }

  test('is done at the destination', () => {
    expect(createRiderAtDestination().isDone).toBe(true);
  });

  test.each([
    [30, false],
    [38, true],
  ])('without GPS at minute %i is done: %s', (minute, expected) => {
    expect(
      new SimulatedRider().setGps(false).waitUntilMinute(minute).isDone
    ).toBe(expected);
  });

  test('is done 3 hours after the planned arrival when abandoned', () => {
    const { legs, tracking } = createRiderAtFirstStop();

    expect(isTripDone(legs, tracking, Date.now() + 202 * MINUTE_MS)).toBe(true);
  });
});
