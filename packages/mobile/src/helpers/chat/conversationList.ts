// Applies messages and read markers to the conversation list, an Immer draft. Both are safe to repeat.

import { isAfter } from 'date-fns/isAfter';

import type {
  ConversationResponse,
  MessageResponse,
  ReadEvent,
} from '../../services/api/generatedApi';

export type ReadMarker = Pick<ReadEvent, 'conversationId' | 'readUntil'>;

/** Whether `timestamp` is past the user's read marker in `conversation`. */
export function isAfterReadMarker(
  timestamp: string,
  { readUntil }: Pick<ConversationResponse, 'readUntil'>
): boolean {
  return readUntil === null || isAfter(timestamp, readUntil);
}

export function applyLastMessage(
  conversations: ConversationResponse[],
  message: MessageResponse,
  ownId: string | undefined
): void {
  const index = conversations.findIndex(
    ({ id }) => id === message.conversationId
  );
  const conversation = conversations[index];
  if (
    !conversation ||
    !isAfter(message.sentAt, conversation.lastMessage?.sentAt ?? 0)
  ) {
    return;
  }
  conversation.lastMessage = message;
  if (message.senderId !== ownId) {
    conversation.unreadCount += 1;
  }
  conversations.splice(index, 1);
  conversations.unshift(conversation);
}

/** Ignores a marker before the last message, since only the server can count what remains. */
export function applyReadMarker(
  conversations: ConversationResponse[],
  { conversationId, readUntil }: ReadMarker
): void {
  const conversation = conversations.find(({ id }) => id === conversationId);
  if (
    conversation &&
    !isAfter(conversation.lastMessage?.sentAt ?? 0, readUntil)
  ) {
    conversation.readUntil = readUntil;
    conversation.unreadCount = 0;
  }
}
