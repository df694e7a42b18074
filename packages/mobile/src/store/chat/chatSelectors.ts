// Reads conversations from the query cache.

import {
  generatedApi,
  type ConversationResponse,
} from '../../services/api/generatedApi';
import type { RootState } from '../types';

export const selectConversationsQuery =
  generatedApi.endpoints.listConversations.select();

export function selectConversation(
  state: RootState,
  conversationId: string
): ConversationResponse | undefined {
  return selectConversationsQuery(state).data?.find(
    ({ id }) => id === conversationId
  );
}

export function selectTotalUnreadCount(state: RootState): number {
  const conversations = selectConversationsQuery(state).data ?? [];
  return conversations.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}
