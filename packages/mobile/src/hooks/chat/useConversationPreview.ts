// The line under a conversation's title: typing, a failure, the draft or the last message.

import { useTranslation } from 'react-i18next';

import { getUser } from '../../helpers/chat/conversationText';
import { mergeThreadMessages } from '../../helpers/chat/threadMessages';
import { getDisplayName } from '../../helpers/users';
import type { ConversationResponse } from '../../services/api/generatedApi';
import { selectDraft } from '../../store/chat/chatSlice';
import { useAppSelector } from '../../store/hooks';
import type { ColorName } from '../../theme/palettes';
import { useSession } from '../session/useSession';
import { useOutboxEntries } from './useOutboxEntries';
import { useTypingLabel } from './useTypingLabel';

interface ConversationPreview {
  /** In the app's language: a status, or the sender of `text`. */
  label?: string;
  /** What a user wrote. */
  text?: string;
  color?: ColorName;
}

export function useConversationPreview(
  conversation: ConversationResponse
): ConversationPreview {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { id, lastMessage, type, users } = conversation;
  const typingLabel = useTypingLabel(conversation);
  const draft = useAppSelector(state => selectDraft(state, id)).trim();
  const messages = mergeThreadMessages(
    [{ messages: lastMessage ? [lastMessage] : [] }],
    useOutboxEntries(id),
    userId
  );
  const message =
    messages.find(({ status }) => status === 'failed') ?? messages.at(-1);

  if (typingLabel) {
    return { label: typingLabel, color: 'accent' };
  }
  if (message?.status === 'failed') {
    return {
      label: t('chat.status.failed'),
      text: message.text,
      color: 'danger',
    };
  }
  if (draft) {
    return { label: t('chat.draft'), text: draft, color: 'warning' };
  }
  if (!message) {
    return { label: t('chat.noMessages') };
  }
  const { senderId, status, text } = message;
  if (senderId === userId) {
    return {
      label: t(status === 'sending' ? 'chat.status.sending' : 'common.you'),
      text,
    };
  }
  return type === 'direct'
    ? { text }
    : { label: getDisplayName(getUser(users, senderId), t), text };
}
