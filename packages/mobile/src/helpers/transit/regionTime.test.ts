import { i18n } from '../../i18n';
import { createFormatters } from '../formatting/formatters';
import { applyTimeZone } from './regionTime';

test.each([
  ['2027-03-28T04:30:00Z', 'Europe/Berlin', true, '06:30'],
  ['2027-01-08T23:10:00Z', 'Africa/Tunis', true, '00:10'],
  ['2027-01-08T23:10:00Z', 'America/Los_Angeles', false, '3:10 PM'],
])(
  'shows %s by the clock of %s',
  (time, timeZone, uses24HourClock, expected) => {
    const formatters = createFormatters({
      t: i18n.t,
      locale: 'en',
      units: 'km',
      uses24HourClock,
    });

    expect(applyTimeZone(formatters, timeZone).formatClockTime(time)).toBe(
      expected
    );
  }
);
