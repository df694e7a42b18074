// Announces this user's typing, and tracks that of the other members.

import { SECOND_MS } from '../../config/time';
import type { ListenerContext } from '../listenerContext';
import {
  draftChanged,
  typingStarted,
  typingStopped,
  type Typist,
} from './chatSlice';

const TYPING_EVENT_INTERVAL_MS = 3 * SECOND_MS;
const TYPING_TIMEOUT_MS = 5 * SECOND_MS;

function getTypistKey({ conversationId, userId }: Typist): string {
  return `${conversationId} ${userId}`;
}

export function startTypingListeners(context: ListenerContext): void {
  const { dispatch, realtime } = context;
  const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const lastEventTimesMs = new Map<string, number>();

  function stopTyping(typist: Typist): void {
    const key = getTypistKey(typist);
    clearTimeout(expiryTimers.get(key));
    if (expiryTimers.delete(key)) {
      dispatch(typingStopped(typist));
    }
  }

  context.onAction(
    draftChanged.match,
    ({ payload: { conversationId, text } }) => {
      const elapsedMs =
        Date.now() - (lastEventTimesMs.get(conversationId) ?? 0);
      if (text !== '' && elapsedMs >= TYPING_EVENT_INTERVAL_MS) {
        lastEventTimesMs.set(conversationId, Date.now());
        realtime.sendEvent({ type: 'typing', conversationId });
      }
    }
  );

  context.onServerEvent('typing', typist => {
    const key = getTypistKey(typist);
    clearTimeout(expiryTimers.get(key));
    expiryTimers.set(
      key,
      setTimeout(() => stopTyping(typist), TYPING_TIMEOUT_MS)
    );
    dispatch(typingStarted(typist));
  });
  context.onServerEvent('message', ({ message }) =>
    stopTyping({
      conversationId: message.conversationId,
      userId: message.senderId,
    })
  );
  context.addCleanup(() => expiryTimers.forEach(timer => clearTimeout(timer)));
}
