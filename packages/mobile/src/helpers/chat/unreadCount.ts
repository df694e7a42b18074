// Describes an unread count, for a badge and for screen readers.

import type { TFunction } from 'i18next';

const MAX_BADGE_COUNT = 99;

export function formatUnreadCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function appendUnreadCount(
  label: string,
  count: number,
  t: TFunction
): string {
  return count > 0 ? t('chat.unread', { label, count }) : label;
}
