// Describes who is typing in a conversation, and nothing when nobody is.

import { useTranslation } from 'react-i18next';

import { describeTyping } from '../../helpers/chat/conversationText';
import type { ConversationResponse } from '../../services/api/generatedApi';
import { selectTypingUserIds } from '../../store/chat/chatSlice';
import { useAppSelector } from '../../store/hooks';

export function useTypingLabel(
  conversation: ConversationResponse
): string | undefined {
  const { t } = useTranslation();
  const userIds = useAppSelector(state =>
    selectTypingUserIds(state, conversation.id)
  );
  return describeTyping(conversation, userIds, t);
}
