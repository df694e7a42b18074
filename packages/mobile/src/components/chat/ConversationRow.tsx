// One conversation in the list: its last message, time and unread count.

import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getConversationTitle } from '../../helpers/chat/conversationText';
import { appendUnreadCount } from '../../helpers/chat/unreadCount';
import { useConversationPreview } from '../../hooks/chat/useConversationPreview';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import { useSession } from '../../hooks/session/useSession';
import type { ConversationResponse } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { UserText } from '../common/UserText';
import { ConversationAvatar } from './ConversationAvatar';
import { UnreadBadge } from './UnreadBadge';

interface ConversationRowProps {
  conversation: ConversationResponse;
  onPress(): void;
}

export function ConversationRow({
  conversation,
  onPress,
}: ConversationRowProps): ReactElement {
  const { t, formatters, nowMs } = useWordingContext();
  const { lastMessage, unreadCount } = conversation;
  const title = getConversationTitle(conversation, useSession().userId, t);
  const {
    label,
    text,
    color = 'secondaryText',
  } = useConversationPreview(conversation);
  const prefix = label && text ? t('chat.previewPrefix', { label }) : label;
  const previewProps = { variant: 'row', color, numberOfLines: 1 } as const;
  const isUnread = unreadCount > 0;
  const time =
    lastMessage &&
    (isSameDay(lastMessage.sentAt, nowMs)
      ? formatters.formatClockTime(lastMessage.sentAt)
      : formatters.formatDay(lastMessage.sentAt, nowMs));

  return (
    <Touchable
      aria-label={[appendUnreadCount(title, unreadCount, t), label, text, time]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <UserText
            variant="cardTitle"
            numberOfLines={1}
            style={[styles.title, isUnread && styles.unreadTitle]}
          >
            {title}
          </UserText>
          <AppText
            variant="detail"
            color={isUnread ? 'accent' : 'secondaryText'}
          >
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <View style={styles.preview}>
            {prefix !== undefined && (
              <AppText
                {...previewProps}
                style={[
                  styles.previewText,
                  text !== undefined && styles.prefix,
                ]}
              >
                {prefix}
              </AppText>
            )}
            {text !== undefined && (
              <UserText {...previewProps} style={styles.previewText}>
                {text.replace(/\s+/g, ' ')}
              </UserText>
            )}
          </View>
          <UnreadBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 2 },
  line: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  unreadTitle: { fontWeight: '700' },
  preview: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  previewText: { flexShrink: 1, fontWeight: '400' },
  prefix: { flexShrink: 0, maxWidth: '50%' },
});
