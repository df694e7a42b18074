// The name and initials under which a user is shown.
import type { TFunction } from 'i18next';
import type { UserSummary } from '../services/api/generatedApi';

export function getDisplayName(
  user: Pick<UserSummary, 'displayName' | 'isDeleted'>,
  t: TFunction
): string {
  if (user.isDeleted) {
    return t('common.deletedUser');
  }
  return user.displayName ?? t('common.hiddenUser');
}

/** One character, since two Arabic initials would join into a word. */
export function getInitial(displayName: string): string {
  const [firstCharacter = ''] = displayName.trim();
  return firstCharacter.toUpperCase();
}

export function deduplicateUsers(users: UserSummary[]): UserSummary[] {
  return [...new Map(users.map(user => [user.id, user])).values()];
}
