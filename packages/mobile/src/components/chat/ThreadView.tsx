// A conversation's header, messages and composer.

import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import {
  getConversationTitle,
  listNames,
} from '../../helpers/chat/conversationText';
import { useReadTracking } from '../../hooks/chat/useReadTracking';
import { useThread } from '../../hooks/chat/useThread';
import { useTypingLabel } from '../../hooks/chat/useTypingLabel';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useSession } from '../../hooks/session/useSession';
import type { ConversationResponse } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { ScreenLayout } from '../common/ScreenLayout';
import { ConversationAvatar } from './ConversationAvatar';
import { HistoryStatus } from './HistoryStatus';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { ThreadHeaderButton } from './ThreadHeaderButton';

interface ThreadViewProps {
  conversation: ConversationResponse;
  onBack(): void;
}

export function ThreadView({
  conversation,
  onBack,
}: ThreadViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { formatNameList } = useFormatters();
  const { userId } = useSession();
  const { id, canSend, memberIds, type, users } = conversation;
  const thread = useThread(id);
  const firstUnreadId = useReadTracking(conversation, thread.messages);
  const typingLabel = useTypingLabel(conversation);
  const otherIds = memberIds.filter(memberId => memberId !== userId);
  const membersLabel =
    type !== 'direct' && otherIds.length > 0
      ? formatNameList(listNames(users, otherIds, t))
      : undefined;

  return (
    <ScreenLayout
      title={getConversationTitle(conversation, userId, t)}
      subtitle={typingLabel ?? membersLabel}
      avatar={<ConversationAvatar conversation={conversation} />}
      actions={<ThreadHeaderButton conversation={conversation} />}
      isScrollable={false}
      onBack={onBack}
    >
      <View style={styles.messages}>
        {thread.messages.length > 0 ? (
          <MessageList
            conversation={conversation}
            thread={thread}
            firstUnreadId={firstUnreadId}
          />
        ) : (
          <View style={styles.placeholder}>
            {thread.isComplete ? (
              <EmptyState
                icon={MessageCircle}
                title={t('chat.noMessages')}
                hint={t(`chat.noMessagesHint.${type}`)}
              />
            ) : (
              <HistoryStatus thread={thread} />
            )}
          </View>
        )}
      </View>
      {canSend ? (
        <MessageComposer conversationId={id} />
      ) : (
        <Notice
          tone="neutral"
          message={t('errors.conversation_closed')}
          style={styles.closedNotice}
        />
      )}
    </ScreenLayout>
  );
}

const createStyles = defineStyles(palette => ({
  messages: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  placeholder: { flex: 1, paddingHorizontal: spacing.gutter },
  closedNotice: { margin: spacing.md },
}));
