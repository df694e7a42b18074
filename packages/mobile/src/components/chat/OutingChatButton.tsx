// The floating button that opens an outing's chat, with its unread count.

import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildOutingConversationId } from '../../helpers/chat/conversationIds';
import { appendUnreadCount } from '../../helpers/chat/unreadCount';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import type { OutingResponse } from '../../services/api/generatedApi';
import { selectConversation } from '../../store/chat/chatSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { UnreadBadge } from './UnreadBadge';

interface OutingChatButtonProps {
  outing: OutingResponse;
}

export function OutingChatButton({
  outing,
}: OutingChatButtonProps): ReactElement {
  const { t } = useTranslation();
  const { openOutingChat } = useOpenChat();
  const unreadCount = useAppSelector(
    state =>
      selectConversation(state, buildOutingConversationId(outing.id))
        ?.unreadCount ?? 0
  );

  return (
    <View>
      <IconButton
        icon={MessageCircle}
        label={appendUnreadCount(t('chat.openChat'), unreadCount, t)}
        variant="floating"
        onPress={() => openOutingChat(outing)}
      />
      <UnreadBadge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.xs, end: -spacing.xs },
});
