// Adds messages, reactions and read markers to the outbox.

import { v4 as generateUuid } from 'uuid';
import type { ReadMarker } from '../../helpers/chat/conversationList';
import type {
  MessageSendEvent,
  ReactionChangeEvent,
} from '../../services/api/generatedApi';
import { getServerTimeMs } from '../connection/connectionSlice';
import type { AppThunk } from '../types';
import { entryQueued, type OutboxEvent } from './outboxSlice';

function queueEvent(event: OutboxEvent): AppThunk {
  return (dispatch, getState) => {
    const queuedAt = new Date(getServerTimeMs(getState())).toISOString();
    dispatch(entryQueued({ event, queuedAt }));
  };
}

export function queueMessage(
  message: Pick<MessageSendEvent, 'conversationId' | 'text'>
): AppThunk {
  return queueEvent({ ...message, type: 'message.send', id: generateUuid() });
}

export function queueReaction(
  change: Omit<ReactionChangeEvent, 'id'>
): AppThunk {
  return queueEvent({ ...change, id: generateUuid() });
}

export function queueReadMarker(marker: ReadMarker): AppThunk {
  return queueEvent({
    ...marker,
    type: 'conversation.read',
    id: generateUuid(),
  });
}

/** Moves a failed message to the end of the queue, under the same id. */
export function retryMessage({
  id,
  conversationId,
  text,
}: Omit<MessageSendEvent, 'type'>): AppThunk {
  return queueEvent({ type: 'message.send', id, conversationId, text });
}
