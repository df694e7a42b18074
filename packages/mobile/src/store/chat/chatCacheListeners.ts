// Writes messages, reactions and read markers into the cached threads and conversation list.

import { isAnyOf } from '@reduxjs/toolkit';

import {
  applyLastMessage,
  applyReadMarker,
  isAfterReadMarker,
  type ReadMarker,
} from '../../helpers/chat/conversationList';
import {
  applyThreadEvent,
  getConversationId,
  type ThreadEvent,
} from '../../helpers/chat/messagePages';
import type { ConversationResponse } from '../../services/api/generatedApi';
import { threadApi } from '../../services/api/threadApi';
import type { ListenerContext } from '../listenerContext';
import { selectUserId } from '../session/sessionSelectors';
import { selectConversation, selectConversationsQuery } from './chatSelectors';
import { offlineThreadUpdated } from './offlineThreadsSlice';
import { entryQueued } from './outboxSlice';

const { endpoints, util } = threadApi;

const isRequestSettled = isAnyOf(
  endpoints.getThread.matchFulfilled,
  endpoints.getThread.matchRejected,
  endpoints.listConversations.matchFulfilled,
  endpoints.listConversations.matchRejected
);

export function startChatCacheListeners(context: ListenerContext): void {
  const { dispatch, getState, onAction, onServerEvent } = context;
  const updatesByRequestId = new Map<string, (() => void)[]>();

  /** A response on its way may predate the event, so `update` runs again once it has arrived. */
  function applyUpdate(
    { isLoading, requestId }: { isLoading: boolean; requestId?: string },
    update: () => void
  ): void {
    update();
    if (isLoading && requestId !== undefined) {
      const updates = updatesByRequestId.get(requestId) ?? [];
      updatesByRequestId.set(requestId, [...updates, update]);
    }
  }

  function updateThread(event: ThreadEvent): void {
    const conversationId = getConversationId(event);
    applyUpdate(endpoints.getThread.select(conversationId)(getState()), () => {
      dispatch(
        util.updateQueryData('getThread', conversationId, ({ pages }) =>
          applyThreadEvent(pages, event)
        )
      );
      dispatch(offlineThreadUpdated(event));
    });
  }

  function updateConversations(
    recipe: (conversations: ConversationResponse[]) => void
  ): void {
    applyUpdate(selectConversationsQuery(getState()), () =>
      dispatch(util.updateQueryData('listConversations', undefined, recipe))
    );
  }

  function updateReadMarker(marker: ReadMarker): void {
    updateConversations(conversations =>
      applyReadMarker(conversations, marker)
    );
  }

  onAction(isRequestSettled, ({ meta: { requestId } }) => {
    updatesByRequestId.get(requestId)?.forEach(update => update());
    updatesByRequestId.delete(requestId);
  });

  onServerEvent('reaction', updateThread);
  onServerEvent('message', event => {
    const { message } = event;
    const ownId = selectUserId(getState());
    updateThread(event);
    updateConversations(conversations =>
      applyLastMessage(conversations, message, ownId)
    );
    if (!selectConversation(getState(), message.conversationId)) {
      dispatch(util.invalidateTags(['conversations']));
    }
  });

  onAction(entryQueued.match, ({ payload: { event } }) => {
    if (event.type === 'conversation.read') {
      updateReadMarker(event);
    }
  });
  onServerEvent('read', marker => {
    updateReadMarker(marker);
    const conversation = selectConversation(getState(), marker.conversationId);
    if (conversation && isAfterReadMarker(marker.readUntil, conversation)) {
      dispatch(util.invalidateTags(['conversations']));
    }
  });
}
