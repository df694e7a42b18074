// A message's text, with its time and, for the user's own, its delivery status.

import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { isEmojiOnly } from '../../helpers/chat/messageText';
import type {
  DeliveryStatus,
  ThreadMessage,
} from '../../helpers/chat/threadMessages';
import { useFormatters } from '../../hooks/common/useFormatters';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconGlyph } from '../common/Icon';
import { UserText } from '../common/UserText';

interface MessageBubbleProps {
  message: ThreadMessage;
  isOwn: boolean;
  isFirstInGroup?: boolean;
  isSelectable?: boolean;
}

const STATUS_ICONS: Record<DeliveryStatus, IconGlyph> = {
  sending: Clock,
  sent: Check,
  failed: CircleAlert,
};
const STATUS_ICON_SIZE = 13;
const BUBBLE_RADIUS = 18;
const SENDER_SIDE_RADIUS = 5;

export function MessageBubble({
  message: { text, sentAt, status },
  isOwn,
  isFirstInGroup = true,
  isSelectable = false,
}: MessageBubbleProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { formatClockTime } = useFormatters();

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        !isFirstInGroup &&
          (isOwn ? styles.ownContinued : styles.receivedContinued),
      ]}
    >
      <UserText
        variant={isEmojiOnly(text) ? 'brand' : 'body'}
        color={isOwn ? 'onFill' : 'text'}
        selectable={isSelectable}
      >
        {text}
      </UserText>
      <View style={styles.details}>
        <AppText variant="detail" color={isOwn ? 'onFill' : 'secondaryText'}>
          {formatClockTime(sentAt)}
        </AppText>
        {isOwn && (
          <Icon
            glyph={STATUS_ICONS[status]}
            color="onFill"
            size={STATUS_ICON_SIZE}
          />
        )}
      </View>
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: BUBBLE_RADIUS,
  },
  own: {
    borderBottomEndRadius: SENDER_SIDE_RADIUS,
    backgroundColor: palette.accentFill,
  },
  received: {
    borderBottomStartRadius: SENDER_SIDE_RADIUS,
    backgroundColor: palette.field,
  },
  ownContinued: { borderTopEndRadius: SENDER_SIDE_RADIUS },
  receivedContinued: { borderTopStartRadius: SENDER_SIDE_RADIUS },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginStart: 'auto',
  },
}));
