// Applies socket events to the loaded pages of a thread. Pages and messages are newest first.

import { compareDesc } from 'date-fns/compareDesc';
import { isBefore } from 'date-fns/isBefore';

import type {
  MessageEvent,
  MessagePageResponse,
  MessageResponse,
  ReactionEvent,
} from '../../services/api/generatedApi';
import { applyReactionChange } from './reactions';

export type ThreadEvent = MessageEvent | ReactionEvent;

export function getConversationId(event: ThreadEvent): string {
  return (event.type === 'message' ? event.message : event).conversationId;
}

function findMessage(
  pages: MessagePageResponse[],
  messageId: string
): MessageResponse | undefined {
  return pages
    .flatMap(page => page.messages)
    .find(({ id }) => id === messageId);
}

function insertMessage(
  pages: MessagePageResponse[],
  message: MessageResponse
): void {
  // The confirmation of a resent message can be older than every loaded page.
  const page = pages.find(
    ({ nextCursor }) =>
      nextCursor === null || !isBefore(message.sentAt, nextCursor)
  );
  if (page && !findMessage(pages, message.id)) {
    page.messages = [message, ...page.messages].sort((first, second) =>
      compareDesc(first.sentAt, second.sentAt)
    );
  }
}

/** Mutates `pages`, an Immer draft. A repeated event changes nothing. */
export function applyThreadEvent(
  pages: MessagePageResponse[],
  event: ThreadEvent
): void {
  if (event.type === 'message') {
    insertMessage(pages, event.message);
    return;
  }
  const message = findMessage(pages, event.messageId);
  if (message) {
    message.reactions = applyReactionChange(message.reactions, event);
  }
}

export function truncatePage(
  page: MessagePageResponse,
  maxMessageCount: number
): MessagePageResponse {
  const messages = page.messages.slice(0, maxMessageCount);
  const oldestMessage = messages.at(-1);
  return oldestMessage && messages.length < page.messages.length
    ? { ...page, messages, nextCursor: oldestMessage.sentAt }
    : page;
}
