// Describes who sees the user's location, and until when.
import type { TFunction } from 'i18next';
import type { OwnShareResponse } from '../../services/api/generatedApi';
import type { Formatters } from '../formatting/formatters';
import { deduplicateUsers, getDisplayName } from '../users';

export function describeAudience(
  shares: OwnShareResponse[],
  t: TFunction,
  formatters: Formatters
): string {
  const users = deduplicateUsers(shares.flatMap(share => share.audienceUsers));
  const names = users.map(user => getDisplayName(user, t));
  return names.length === 0
    ? t('sharing.estimateOnly')
    : t('sharing.sharingWith', { names: formatters.formatNameList(names) });
}

/** Describes the share that ends last. */
export function describeShareEnd(
  shares: OwnShareResponse[],
  t: TFunction,
  formatters: Formatters
): string {
  if (shares.some(share => share.shareMode === 'trip')) {
    return t('sharing.untilArrival');
  }
  const endTimeMs = Math.max(...shares.map(share => Date.parse(share.endsAt)));
  return t('sharing.untilTime', {
    time: formatters.formatClockTime(endTimeMs),
  });
}
