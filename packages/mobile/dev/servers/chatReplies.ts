// Scripts the socket server's answers to chat events.

import type { ErrorBody, ErrorCode } from '../../src/services/api/generatedApi';
import { buildMessageEvent, buildReactionEvent } from '../factories/chat';
import { OWN_USER_ID } from '../factories/users';
import type { FakeSocketServer } from './FakeSocketServer';

type RefusalsByText = Record<
  string,
  { code: ErrorCode; params?: ErrorBody['params'] }
>;

/** Confirms every chat event, except the messages whose text is a key of `refusals`. */
export function scriptChatReplies(
  socket: FakeSocketServer,
  refusals: RefusalsByText = {}
): void {
  socket.scriptReply('message.send', ({ id, conversationId, text }) => {
    const refusal = refusals[text];
    if (refusal) {
      const error = { params: {}, detail: 'Scripted refusal', ...refusal };
      return [{ type: 'refusal', eventId: id, error }];
    }
    const sentAt = new Date(
      Date.now() + socket.receivedEvents.length
    ).toISOString();
    return [
      buildMessageEvent({
        id,
        conversationId,
        senderId: OWN_USER_ID,
        text,
        sentAt,
      }),
    ];
  });

  for (const type of ['reaction.add', 'reaction.remove'] as const) {
    socket.scriptReply(type, ({ id, conversationId, messageId, emoji }) => [
      buildReactionEvent({
        eventId: id,
        conversationId,
        messageId,
        userId: OWN_USER_ID,
        emoji,
        isAdded: type === 'reaction.add',
      }),
    ]);
  }

  socket.scriptReply(
    'conversation.read',
    ({ id, conversationId, readUntil }) => [
      { type: 'read', eventId: id, conversationId, readUntil },
    ]
  );
}
