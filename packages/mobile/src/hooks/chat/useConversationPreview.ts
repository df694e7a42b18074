// The line under a conversation's title: typing, a failure, the draft or the last message.

import { useTranslation } from 'react-i18next';

import { getUser } from '../../helpers/chat/conversationText';
import { mergeThreadMessages } from '../../helpers/chat/threadMessages';
import { isolateText } from '../../helpers/formatting/bidirectionalText';
import { getDisplayName } from '../../helpers/users';
import type { ConversationResponse } from '../../services/api/generatedApi';
import { selectDraft } from '../../store/chat/chatSlice';
import { useAppSelector } from '../../store/hooks';
import type { ColorName } from '../../theme/palettes';
import { useSession } from '../session/useSession';
import { useOutboxEntries } from './useOutboxEntries';
import { useTypingLabel } from './useTypingLabel';

interface ConversationPreview {
  text: string;
  color: ColorName;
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

  function buildPreview(
    prefix: string,
    text: string,
    color: ColorName = 'secondaryText'
  ): ConversationPreview {
    return { text: t('chat.preview', { prefix, text }), color };
  }

  if (typingLabel) {
    return { text: typingLabel, color: 'accent' };
  }
  if (message?.status === 'failed') {
    return buildPreview(t('chat.status.failed'), message.text, 'danger');
  }
  if (draft) {
    return buildPreview(t('chat.draft'), draft, 'warning');
  }
  if (!message) {
    return { text: t('chat.noMessages'), color: 'secondaryText' };
  }
  if (message.senderId === userId) {
    const prefix = t(
      message.status === 'sending' ? 'chat.status.sending' : 'common.you'
    );
    return buildPreview(prefix, message.text);
  }
  return type === 'direct'
    ? { text: isolateText(message.text), color: 'secondaryText' }
    : buildPreview(
        getDisplayName(getUser(users, message.senderId), t),
        message.text
      );
}
