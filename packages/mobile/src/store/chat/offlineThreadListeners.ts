// Downloads each recent conversation whose offline copy is behind, and drops the copies of the others.

import { generatedApi } from '../../services/api/generatedApi';
import { threadApi } from '../../services/api/threadApi';
import type { ListenerContext } from '../listenerContext';
import {
  MAX_OFFLINE_THREAD_COUNT,
  offlineThreadsRetained,
  selectOfflinePage,
} from './offlineThreadsSlice';

export function startOfflineThreadListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;

  function downloadThread(conversationId: string): void {
    dispatch(
      threadApi.endpoints.getThread.initiate(conversationId, {
        forceRefetch: true,
        subscribe: false,
      })
    );
  }

  context.onAction(
    generatedApi.endpoints.listConversations.matchFulfilled,
    ({ payload }) => {
      const conversations = payload.slice(0, MAX_OFFLINE_THREAD_COUNT);
      dispatch(offlineThreadsRetained(conversations.map(({ id }) => id)));
      for (const { id, lastMessage } of conversations) {
        const page = selectOfflinePage(getState(), id);
        if (!page || page.messages[0]?.id !== lastMessage?.id) {
          downloadThread(id);
        }
      }
    }
  );

  // A block or an account deletion removes messages from the middle of a thread.
  context.onServerEvent('resource.changed', ({ resources }) => {
    if (resources.includes('messages')) {
      Object.keys(getState().offlineThreads.pages).forEach(downloadThread);
    }
  });
}
