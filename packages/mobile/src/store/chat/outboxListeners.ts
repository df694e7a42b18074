// Sends the outbox one event at a time, so that no delay or refusal can reorder it.

import { SECOND_MS } from '../../config/time';
import { describeApiError } from '../../helpers/formatting/describeError';
import { buildLink } from '../../config/links';
import { isTransientError, type ApiError } from '../../services/api/apiError';
import { showBanner } from '../../services/banners';
import type { ListenerContext } from '../listenerContext';
import { presentNotification } from '../notifications/presentNotification';
import {
  selectFormatters,
  selectTranslator,
} from '../preferences/preferenceSelectors';
import type { RootState } from '../types';
import { selectVisibleConversationId } from './chatSlice';
import {
  entryFailed,
  entryRemoved,
  selectOutboxEntries,
  type OutboxEvent,
} from './outboxSlice';

const CONFIRMATION_TIMEOUT_MS = 10 * SECOND_MS;
const DEFAULT_RETRY_DELAY_SECONDS = 5;

function selectSendableEvent(state: RootState): OutboxEvent | undefined {
  return state.connection.socketStatus === 'ready'
    ? selectOutboxEntries(state).find(({ error }) => !error)?.event
    : undefined;
}

export function startOutboxListeners(context: ListenerContext): void {
  const { dispatch, getState, onServerEvent, realtime } = context;
  let resendTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleResend(delayMs: number): void {
    clearTimeout(resendTimer);
    resendTimer = setTimeout(sendNextEvent, delayMs);
  }

  /** The server applies a repeated event once, so resending is always safe. */
  function sendNextEvent(): void {
    const event = selectSendableEvent(getState());
    if (event) {
      realtime.sendEvent(event);
      scheduleResend(CONFIRMATION_TIMEOUT_MS);
    }
  }

  async function handleFinalRefusal(
    event: OutboxEvent,
    error: ApiError
  ): Promise<void> {
    const state = getState();
    const t = selectTranslator(state);
    const reason = describeApiError(error, t, selectFormatters(state));
    if (event.type !== 'message.send') {
      dispatch(entryRemoved(event.id));
      if (event.type !== 'conversation.read') {
        showBanner({ title: t('chat.reactionFailed'), body: reason });
      }
      return;
    }
    dispatch(entryFailed({ eventId: event.id, error }));
    if (selectVisibleConversationId(state) !== event.conversationId) {
      await dispatch(
        presentNotification({
          id: `message-failed-${event.conversationId}`,
          channel: 'messages',
          title: t('chat.messageFailed'),
          body: reason,
          url: buildLink('chats', event.conversationId),
        })
      );
    }
  }

  context.watchState(selectSendableEvent, sendNextEvent);
  context.addCleanup(() => clearTimeout(resendTimer));

  onServerEvent('message', ({ message }) => dispatch(entryRemoved(message.id)));
  onServerEvent('reaction', ({ eventId }) => dispatch(entryRemoved(eventId)));
  onServerEvent('read', ({ eventId }) => dispatch(entryRemoved(eventId)));
  onServerEvent('refusal', async ({ eventId, error: { code, params } }) => {
    const event = selectSendableEvent(getState());
    if (event?.id !== eventId) {
      return;
    }
    if (isTransientError({ code, params })) {
      const delaySeconds =
        params.retryAfterSeconds ?? DEFAULT_RETRY_DELAY_SECONDS;
      scheduleResend(Number(delaySeconds) * SECOND_MS);
    } else {
      await handleFinalRefusal(event, { code, params });
    }
  });
}
