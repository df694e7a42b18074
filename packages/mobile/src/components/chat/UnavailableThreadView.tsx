// A conversation that the user is not in. Their unsent messages remain until they delete them.

import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { mergeThreadMessages } from '../../helpers/chat/threadMessages';
import { useOutboxEntries } from '../../hooks/chat/useOutboxEntries';
import { useSession } from '../../hooks/session/useSession';
import { EmptyState } from '../common/EmptyState';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';

interface UnavailableThreadViewProps {
  conversationId: string;
}

export function UnavailableThreadView({
  conversationId,
}: UnavailableThreadViewProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const messages = mergeThreadMessages(
    [],
    useOutboxEntries(conversationId),
    userId
  );

  return (
    <>
      <EmptyState
        icon={MessageCircleOff}
        title={t('chat.unavailableTitle')}
        hint={t('chat.notMember')}
      />
      {messages.map(message => (
        <View key={message.id} style={styles.message}>
          <MessageBubble message={message} isOwn isSelectable />
          <FailedMessageActions message={message} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end' },
});
