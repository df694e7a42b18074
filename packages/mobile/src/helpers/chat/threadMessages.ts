// Merges a thread's confirmed messages with the user's own unconfirmed ones.

import type { ApiError } from '../../services/api/apiError';
import type {
  MessagePageResponse,
  MessageResponse,
} from '../../services/api/generatedApi';
import type { OutboxEntry } from '../../store/chat/outboxSlice';
import { applyReactionChange } from './reactions';

export type DeliveryStatus = 'sending' | 'sent' | 'failed';

export interface ThreadMessage extends MessageResponse {
  status: DeliveryStatus;
  error?: ApiError;
}

/** Returns the messages oldest first. `entries` are those of the same conversation as `pages`. */
export function mergeThreadMessages(
  pages: Pick<MessagePageResponse, 'messages'>[],
  entries: OutboxEntry[],
  ownId: string
): ThreadMessage[] {
  const messages = new Map<string, ThreadMessage>();
  for (const message of pages.flatMap(page => page.messages).reverse()) {
    messages.set(message.id, { ...message, status: 'sent' });
  }

  for (const { event, queuedAt, error } of entries) {
    if (event.type === 'message.send' && !messages.has(event.id)) {
      messages.set(event.id, {
        id: event.id,
        conversationId: event.conversationId,
        senderId: ownId,
        text: event.text,
        sentAt: queuedAt,
        reactions: {},
        status: error ? 'failed' : 'sending',
        error,
      });
    }
    const target = 'messageId' in event && messages.get(event.messageId);
    if (target) {
      target.reactions = applyReactionChange(target.reactions, {
        emoji: event.emoji,
        userId: ownId,
        isAdded: event.type === 'reaction.add',
      });
    }
  }
  return [...messages.values()];
}
