// Describes a conversation's title, its members and who is typing.

import type { TFunction } from 'i18next';

import type {
  ConversationResponse,
  UserSummary,
} from '../../services/api/generatedApi';
import { getDisplayName } from '../users';

/** An unlisted user, such as one who has just left, has no name. */
export function getUser(users: UserSummary[], userId: string): UserSummary {
  return (
    users.find(({ id }) => id === userId) ?? {
      id: userId,
      displayName: null,
      photoUrl: null,
      phone: null,
      isDeleted: false,
    }
  );
}

export function listNames(
  users: UserSummary[],
  userIds: string[],
  t: TFunction
): string[] {
  return userIds.map(userId => getDisplayName(getUser(users, userId), t));
}

/** The other user of a direct conversation. */
export function findPeer(
  { type, users }: ConversationResponse,
  ownId: string
): UserSummary | undefined {
  return type === 'direct' ? users.find(({ id }) => id !== ownId) : undefined;
}

export function getConversationTitle(
  conversation: ConversationResponse,
  ownId: string,
  t: TFunction
): string {
  const peer = findPeer(conversation, ownId);
  return peer ? getDisplayName(peer, t) : (conversation.title ?? '');
}

export function describeTyping(
  { type, users }: ConversationResponse,
  typingUserIds: string[],
  t: TFunction
): string | undefined {
  const [name, secondName] = listNames(users, typingUserIds, t);
  if (name === undefined) {
    return undefined;
  }
  if (type === 'direct') {
    return t('chat.typing');
  }
  return secondName === undefined
    ? t('chat.userTyping', { name })
    : t('chat.severalTyping');
}
