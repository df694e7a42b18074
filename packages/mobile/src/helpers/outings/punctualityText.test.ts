import { buildOuting } from '../../../dev/factories/outings';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { buildWordingContext } from '../../../dev/factories/wording';
import { describeDepartureTime, describeLateness } from './punctualityText';

jest.useFakeTimers({ now: new Date(2030, 0, 15, 12, 0) });

function describeArrivalAfter(minutes, outingOverrides = {}) {
  return describeLateness(
    buildOuting({ startAt: buildTimestamp(), ...outingOverrides }),
    Date.parse(buildTimestamp(minutes)),
    buildWordingContext()
  );
}

test.each([
  [-5, undefined],
  [0.9, undefined],
  [1, '1 min late'],
  [7.9, '7 min late'],
  [65, '1 h 5 min late'],
])(
  'an arrival %d minutes after the meeting time reads %s',
  (minutes, expected) => {
    expect(describeArrivalAfter(minutes)).toBe(expected);
  }
);

test.each([
  ['convoy', { kind: 'convoy' }],
  ['home trip', { isHomeTrip: true }],
])(
  'nobody is late in a %s, whose start is a departure time',
  (_name, overrides) => {
    expect(describeArrivalAfter(20, overrides)).toBeUndefined();
  }
);

test.each([
  [5, 'Leave by 12:05'],
  [-1, 'Time to leave'],
])('a departure in %d minutes reads "%s"', (minutes, expected) => {
  const departureTimeMs = Date.parse(buildTimestamp(minutes));

  expect(describeDepartureTime(departureTimeMs, buildWordingContext())).toBe(
    expected
  );
});
