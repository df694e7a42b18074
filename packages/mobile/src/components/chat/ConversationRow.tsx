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
  const preview = useConversationPreview(conversation);
  const isUnread = unreadCount > 0;
  const time =
    lastMessage &&
    (isSameDay(lastMessage.sentAt, nowMs)
      ? formatters.formatClockTime(lastMessage.sentAt)
      : formatters.formatDay(lastMessage.sentAt, nowMs));

  return (
    <Touchable
      aria-label={[appendUnreadCount(title, unreadCount, t), preview.text, time]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText
            variant="cardTitle"
            numberOfLines={1}
            style={[styles.text, isUnread && styles.unreadTitle]}
          >
            {title}
          </AppText>
          <AppText
            variant="detail"
            color={isUnread ? 'accent' : 'secondaryText'}
          >
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="row"
            color={preview.color}
            numberOfLines={1}
            style={[styles.text, styles.preview]}
          >
            {preview.text.replace(/\s*\n\s*/g, ' ')}
          </AppText>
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
    gap: spacing.sm,
  },
  text: { flex: 1 },
  unreadTitle: { fontWeight: '700' },
  preview: { fontWeight: '400' },
});
