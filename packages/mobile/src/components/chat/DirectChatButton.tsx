// The button on a person's row that opens the chat with them.

import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayName } from '../../helpers/users';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import type { UserSummary } from '../../services/api/generatedApi';
import { IconButton } from '../common/IconButton';

interface DirectChatButtonProps {
  user: UserSummary;
}

export function DirectChatButton({
  user,
}: DirectChatButtonProps): ReactElement {
  const { t } = useTranslation();
  const { openDirectChat } = useOpenChat();

  return (
    <IconButton
      icon={MessageCircle}
      label={t('chat.messageUser', { name: getDisplayName(user, t) })}
      variant="tinted"
      onPress={() => openDirectChat(user)}
    />
  );
}
