// Times, durations, distances and lists, in the user's language and units.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';
import type { Locale } from '../../config/locales';
import { MINUTE_MS, SECOND_MS } from '../../config/time';
import type { Units } from '../../services/api/generatedApi';

/** An ISO 8601 string or Unix milliseconds, by the server's clock. */
type Time = string | number;

interface FormatterOptions {
  t: TFunction;
  locale: Locale;
  units: Units;
  uses24HourClock: boolean;
}

export interface Formatters {
  /** "12:42" */
  formatClockTime(time: Time): string;
  /** "Today", "Tomorrow", "Yesterday" or "Sat 9 Jan" */
  formatDay(time: Time, nowMs: number): string;
  /** "Today, 12:42" */
  formatDayAndTime(time: Time, nowMs: number): string;
  /** "12:42" today, otherwise with the day. */
  formatNearTime(time: Time, nowMs: number): string;
  /** "1 h 5 min", and never less than "1 min". */
  formatTravelTime(seconds: number): string;
  /** "just now" or "4 min ago" */
  formatElapsedTime(time: Time, nowMs: number): string;
  /** "350 m", "1.2 km", "500 ft" or "3 mi" */
  formatDistance(meters: number): string;
  /** "Lina", "Lina and Omar" or "Lina and 3 others" */
  formatNameList(names: string[]): string;
}

/** What a pure function needs to build text that depends on the time. */
export interface WordingContext {
  t: TFunction;
  formatters: Formatters;
  nowMs: number;
}

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;

const DATE_LOCALES = { en: enGB, fr, ar };
const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
const DISTANCE_UNITS = {
  km: {
    short: { name: 'meters', meters: 1, maxValue: 1000 },
    long: { name: 'kilometers', meters: 1000 },
  },
  mi: {
    short: { name: 'feet', meters: METERS_PER_FOOT, maxValue: 1000 },
    long: { name: 'miles', meters: METERS_PER_MILE },
  },
} as const;

export function createFormatters({
  t,
  locale,
  units,
  uses24HourClock,
}: FormatterOptions): Formatters {
  const dateOptions = { locale: DATE_LOCALES[locale] };
  // Arabic does not abbreviate weekdays.
  const weekday = locale === 'ar' ? 'EEEE' : 'EEE';

  function formatClockTime(time: Time): string {
    const is24Hour = uses24HourClock || locale === 'fr';
    return format(time, is24Hour ? 'HH:mm' : 'h:mm a', dateOptions);
  }

  function formatDay(time: Time, nowMs: number): string {
    const dayName = RELATIVE_DAYS[differenceInCalendarDays(time, nowMs) + 1];
    return dayName
      ? t(`formats.${dayName}`)
      : format(time, `${weekday} d MMM`, dateOptions);
  }

  function formatDayAndTime(time: Time, nowMs: number): string {
    return t('formats.dayAndTime', {
      day: formatDay(time, nowMs),
      time: formatClockTime(time),
    });
  }

  function formatNearTime(time: Time, nowMs: number): string {
    return differenceInCalendarDays(time, nowMs) === 0
      ? formatClockTime(time)
      : `${format(time, weekday, dateOptions)} ${formatClockTime(time)}`;
  }

  function formatTravelTime(seconds: number): string {
    const totalMinutes = Math.max(1, Math.round(seconds / 60));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('formats.minutes', { minutes });
    }
    return minutes === 0
      ? t('formats.hours', { hours })
      : t('formats.hoursAndMinutes', { hours, minutes });
  }

  function formatElapsedTime(time: Time, nowMs: number): string {
    const elapsedMs = nowMs - new Date(time).getTime();
    return elapsedMs < MINUTE_MS
      ? t('formats.justNow')
      : t('formats.ago', { duration: formatTravelTime(elapsedMs / SECOND_MS) });
  }

  function formatDistance(meters: number): string {
    const { short, long } = DISTANCE_UNITS[units];
    const shortValue = Math.round(meters / short.meters / 10) * 10;
    if (shortValue < short.maxValue) {
      return t(`formats.${short.name}`, { value: shortValue });
    }
    const longValue = meters / long.meters;
    // Arabic uses Western digits here, as clock times and road signs do.
    const value = longValue.toLocaleString(locale === 'fr' ? 'fr' : 'en', {
      maximumFractionDigits: longValue < 10 ? 1 : 0,
    });
    return t(`formats.${long.name}`, { value });
  }

  function formatNameList(names: string[]): string {
    const [first = '', second] = names;
    if (second === undefined) {
      return first;
    }
    return names.length === 2
      ? t('formats.twoNames', { first, second })
      : t('formats.nameAndOthers', { first, count: names.length - 1 });
  }

  return {
    formatClockTime,
    formatDay,
    formatDayAndTime,
    formatNearTime,
    formatTravelTime,
    formatElapsedTime,
    formatDistance,
    formatNameList,
  };
}
