// One conversation, also when it has no message yet and so is missing from the list.

import { useMemo } from 'react';

import { buildDirectConversationId } from '../../helpers/chat/conversationIds';
import { hasErrorCode } from '../../services/api/apiError';
import {
  useGetConversationQuery,
  type ConversationResponse,
} from '../../services/api/generatedApi';
import { selectConversation } from '../../store/chat/chatSelectors';
import { selectRelatedUsers } from '../../store/contacts/contactSelectors';
import { useAppSelector } from '../../store/hooks';
import { useSession } from '../session/useSession';

interface ConversationQuery {
  data?: ConversationResponse;
  error?: unknown;
  isFetching: boolean;
  /** The server has answered that the user is not a member. */
  isUnavailable: boolean;
  refetch(): unknown;
}

export function useConversation(conversationId: string): ConversationQuery {
  const { userId } = useSession();
  const listedConversation = useAppSelector(state =>
    selectConversation(state, conversationId)
  );
  const query = useGetConversationQuery(conversationId, {
    skip: listedConversation !== undefined,
  });
  const peer = useAppSelector(selectRelatedUsers).find(
    ({ id }) => buildDirectConversationId(userId, id) === conversationId
  );

  // It lets the user write a first message to a contact while offline.
  const emptyConversation = useMemo<ConversationResponse | undefined>(
    () =>
      peer && {
        id: conversationId,
        type: 'direct',
        refId: null,
        title: null,
        memberIds: [userId, peer.id],
        users: [peer],
        canSend: true,
        lastMessage: null,
        readUntil: null,
        unreadCount: 0,
      },
    [conversationId, peer, userId]
  );

  return {
    ...query,
    data: listedConversation ?? query.data ?? emptyConversation,
    isUnavailable: hasErrorCode(query.error, 'not_found'),
  };
}
