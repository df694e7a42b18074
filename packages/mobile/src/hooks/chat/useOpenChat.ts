// Opens the thread of an outing, a circle or another user.

import { useNavigation } from '@react-navigation/native';

import {
  buildCircleConversationId,
  buildDirectConversationId,
  buildOutingConversationId,
} from '../../helpers/chat/conversationIds';
import { useSession } from '../session/useSession';

interface ChatOpeners {
  openOutingChat(outing: { id: string }): void;
  openCircleChat(circle: { id: string }): void;
  openDirectChat(user: { id: string }): void;
}

export function useOpenChat(): ChatOpeners {
  const navigation = useNavigation();
  const { userId } = useSession();

  function openThread(conversationId: string): void {
    navigation.navigate('Thread', { conversationId });
  }

  return {
    openOutingChat: ({ id }) => openThread(buildOutingConversationId(id)),
    openCircleChat: ({ id }) => openThread(buildCircleConversationId(id)),
    openDirectChat: ({ id }) =>
      openThread(buildDirectConversationId(userId, id)),
  };
}
