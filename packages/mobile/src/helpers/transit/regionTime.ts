// Clock times in the region's time zone, so that they match the timetable at the stop.

import type { Formatters } from '../formatting/formatters';

/** Returns `formatters` with a `formatClockTime` that uses `timeZone`. */
export function applyTimeZone(
  formatters: Formatters,
  timeZone: string
): Formatters {
  const zonedFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  return {
    ...formatters,
    formatClockTime(time) {
      const [hours, minutes] = zonedFormat.format(new Date(time)).split(':');
      // The date is arbitrary; no time zone changes its offset on it.
      const localTime = new Date(2020, 0, 15, Number(hours), Number(minutes));
      return formatters.formatClockTime(localTime.getTime());
    },
  };
}
