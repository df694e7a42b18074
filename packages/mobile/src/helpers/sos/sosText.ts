// Describes the outcome and the location of an SOS, and the SMS that stands in for one.
import type { TFunction } from 'i18next';
import type { SosLocation, SosResponse } from '../../services/api/generatedApi';
import type { WordingContext } from '../formatting/formatters';
import { isSosShareOpen } from './sosEvents';

const COORDINATE_FRACTION_DIGITS = 5;
/** Distances are rounded to tens, and none may read as 0. */
const MIN_SHOWN_ACCURACY_METERS = 10;

export function describeSosEnd(
  { state, isEndedByParent }: Pick<SosResponse, 'state' | 'isEndedByParent'>,
  name: string,
  t: TFunction
): string {
  if (isEndedByParent) {
    return t('sos.ended.byParent', { name });
  }
  return t(
    state === 'cancelled' ? 'sos.ended.cancelled' : 'sos.ended.resolved',
    { name }
  );
}

export function describeOwnSosSharing(
  sos: SosResponse,
  { t, formatters, nowMs }: WordingContext
): string {
  return isSosShareOpen(sos, nowMs)
    ? t('sos.sent.sharingUntil', {
        time: formatters.formatNearTime(sos.shareEndsAt, nowMs),
      })
    : t('sos.sent.sharingEnded');
}

export function formatCoordinates({ lat, lng }: SosLocation): string {
  return [lat, lng]
    .map(degrees => degrees.toFixed(COORDINATE_FRACTION_DIGITS))
    .join(', ');
}

export function describeLocationQuality(
  location: SosLocation,
  { t, formatters, nowMs }: WordingContext
): string {
  return t('sos.alert.locationQuality', {
    elapsed: formatters.formatElapsedTime(location.locatedAt, nowMs),
    distance: formatters.formatDistance(
      Math.max(MIN_SHOWN_ACCURACY_METERS, location.accuracyM)
    ),
  });
}

/** The coordinates have their own line, without direction marks, so that a maps app accepts a copy. */
export function buildSosSmsBody(
  location: SosLocation | null,
  { t, formatters, nowMs }: WordingContext
): string {
  if (location === null) {
    return t('sos.sms.body');
  }
  const time = formatters.formatNearTime(location.locatedAt, nowMs);
  return [
    t('sos.sms.body'),
    t('sos.sms.location', { time }),
    formatCoordinates(location),
  ].join('\n');
}
