// Conversations, messages and chat events. The defaults describe the direct conversation with Karim.

import { buildDirectConversationId } from '../../src/helpers/chat/conversationIds';
import type {
  ConversationResponse,
  MessageEvent,
  MessagePageResponse,
  MessageResponse,
  ReactionEvent,
} from '../../src/services/api/generatedApi';
import { buildTimestamp } from './timestamps';
import { buildUserSummary, OTHER_USER, OWN_USER_ID } from './users';

export const CONVERSATION_ID = buildDirectConversationId(
  OWN_USER_ID,
  OTHER_USER.id
);

export function buildMessage(
  overrides: Partial<MessageResponse> = {}
): MessageResponse {
  return {
    id: 'message-1',
    conversationId: CONVERSATION_ID,
    senderId: OTHER_USER.id,
    text: 'Where are you?',
    sentAt: buildTimestamp(-1),
    reactions: {},
    ...overrides,
  };
}

/** `messages` are oldest first, as on the screen. */
export function buildMessagePage(
  messages: MessageResponse[] = [],
  nextCursor: string | null = null
): MessagePageResponse {
  return { messages: [...messages].reverse(), users: [OTHER_USER], nextCursor };
}

export function buildConversation(
  overrides: Partial<ConversationResponse> = {}
): ConversationResponse {
  return {
    id: CONVERSATION_ID,
    type: 'direct',
    refId: null,
    title: null,
    memberIds: [OWN_USER_ID, OTHER_USER.id],
    users: [buildUserSummary(), OTHER_USER],
    canSend: true,
    lastMessage: null,
    readUntil: null,
    unreadCount: 0,
    ...overrides,
  };
}

export function buildMessageEvent(
  overrides: Partial<MessageResponse> = {}
): MessageEvent {
  return { type: 'message', message: buildMessage(overrides) };
}

export function buildReactionEvent(
  overrides: Partial<ReactionEvent> = {}
): ReactionEvent {
  return {
    type: 'reaction',
    eventId: 'event-1',
    conversationId: CONVERSATION_ID,
    messageId: 'message-1',
    userId: OTHER_USER.id,
    emoji: '👍',
    isAdded: true,
    ...overrides,
  };
}
