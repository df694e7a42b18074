// The time that an SOS gives to its fix.
import { buildLocationFix } from '../../../dev/factories/locations';
import { MINUTE_MS } from '../../config/time';
import { buildSosLocation } from './sosEvents';

const SERVER_TIME_MS = Date.parse('2027-03-01T10:00:00Z');
const FAST_PHONE_TIME_MS = SERVER_TIME_MS + 30 * MINUTE_MS;

test.each([
  [0, '2027-03-01T10:00:00.000Z'],
  [12, '2027-03-01T09:48:00.000Z'],
])(
  'a fix that is %i minutes old is dated by the server’s clock',
  (ageMinutes, expectedTime) => {
    const fix = buildLocationFix({
      timestampMs: FAST_PHONE_TIME_MS - ageMinutes * MINUTE_MS,
    });

    expect(
      buildSosLocation(fix, FAST_PHONE_TIME_MS, SERVER_TIME_MS).locatedAt
    ).toBe(expectedTime);
  }
);
