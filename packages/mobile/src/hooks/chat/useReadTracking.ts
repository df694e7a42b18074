// Marks a thread's messages as read while the user is looking at it.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { isAfterReadMarker } from '../../helpers/chat/conversationList';
import type { ThreadMessage } from '../../helpers/chat/threadMessages';
import type { ConversationResponse } from '../../services/api/generatedApi';
import {
  selectVisibleConversationId,
  threadClosed,
  threadOpened,
} from '../../store/chat/chatSlice';
import { queueReadMarker } from '../../store/chat/outboxThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useSession } from '../session/useSession';

/** Returns the id of the first message that was unread when the thread opened. */
export function useReadTracking(
  conversation: ConversationResponse,
  messages: ThreadMessage[]
): string | undefined {
  const dispatch = useAppDispatch();
  const { userId } = useSession();
  const conversationId = conversation.id;
  const isVisible =
    useAppSelector(selectVisibleConversationId) === conversationId;
  const [initialConversation] = useState(conversation);

  function findFirstUnread(
    snapshot: ConversationResponse
  ): ThreadMessage | undefined {
    return messages.find(
      ({ senderId, sentAt }) =>
        senderId !== userId && isAfterReadMarker(sentAt, snapshot)
    );
  }

  const newestMessage = messages
    .filter(({ status }) => status === 'sent')
    .at(-1);
  const readUntil = findFirstUnread(conversation) && newestMessage?.sentAt;

  useFocusEffect(
    useCallback(() => {
      dispatch(threadOpened(conversationId));
      return () => {
        dispatch(threadClosed(conversationId));
      };
    }, [conversationId, dispatch])
  );

  useEffect(() => {
    if (isVisible && readUntil) {
      dispatch(queueReadMarker({ conversationId, readUntil }));
    }
  }, [conversationId, dispatch, isVisible, readUntil]);

  return initialConversation.unreadCount > 0
    ? findFirstUnread(initialConversation)?.id
    : undefined;
}
