// One message in a thread, with its separators, sender and reactions. A long press selects it.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ThreadRow } from '../../helpers/chat/threadRows';
import { getDisplayName } from '../../helpers/users';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useSession } from '../../hooks/session/useSession';
import type {
  ConversationResponse,
  UserSummary,
} from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';
import { AVATAR_COLUMN_WIDTH, MessageColumn } from './MessageColumn';
import { ReactionChips } from './ReactionChips';
import { DaySeparator, UnreadSeparator } from './ThreadSeparators';

interface MessageRowProps {
  row: ThreadRow;
  sender: UserSummary;
  conversation: ConversationResponse;
  /** `top` is the bubble's offset in the window, when a touch has revealed it. */
  onSelect(top?: number): void;
}

const AVATAR_SIZE = 28;
const LONG_PRESS_DURATION_MS = 350;

export function MessageRow({
  row,
  sender,
  conversation,
  onSelect,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { message, isFirstInGroup } = row;
  const isOwn = message.senderId === useSession().userId;
  const isGroup = conversation.type !== 'direct';
  const isSenderShown = isGroup && !isOwn;
  const canReact = conversation.canSend && message.status === 'sent';
  const senderName = isOwn ? t('common.you') : getDisplayName(sender, t);
  const labelParts = [
    t('chat.preview', { prefix: senderName, text: message.text }),
    formatClockTime(message.sentAt),
    isOwn && t(`chat.status.${message.status}`),
  ];

  const longPress = Gesture.LongPress()
    .enabled(canReact)
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(({ absoluteY, y }) => onSelect(absoluteY - y));

  return (
    <View style={styles.row}>
      {row.isFirstOfDay && <DaySeparator time={message.sentAt} />}
      {row.isFirstUnread && <UnreadSeparator />}
      <MessageColumn
        isOwn={isOwn}
        isGroup={isGroup}
        style={isFirstInGroup && styles.firstInGroup}
      >
        {isSenderShown && isFirstInGroup && (
          <AppText
            aria-hidden
            variant="detail"
            numberOfLines={1}
            style={styles.senderName}
          >
            {senderName}
          </AppText>
        )}
        <GestureDetector gesture={longPress}>
          <View
            accessible
            aria-label={labelParts.filter(Boolean).join(', ')}
            accessibilityActions={
              canReact ? [{ name: 'react', label: t('chat.react') }] : []
            }
            onAccessibilityAction={() => onSelect()}
            style={styles.bubble}
          >
            <MessageBubble
              message={message}
              isOwn={isOwn}
              isFirstInGroup={isFirstInGroup}
              isSelectable={!canReact}
            />
            {isSenderShown && row.isLastInGroup && (
              <View style={styles.avatar}>
                <Avatar user={sender} size={AVATAR_SIZE} />
              </View>
            )}
          </View>
        </GestureDetector>
        <ReactionChips message={message} isDisabled={!canReact} />
        <FailedMessageActions message={message} />
      </MessageColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingTop: 2 },
  firstInGroup: { paddingTop: spacing.sm },
  senderName: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingBottom: 2,
  },
  bubble: { maxWidth: '100%' },
  avatar: { position: 'absolute', bottom: 0, start: -AVATAR_COLUMN_WIDTH },
});
