// A count of unread messages. The control that holds it announces the count.

import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { formatUnreadCount } from '../../helpers/chat/unreadCount';
import { radii } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface UnreadBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function UnreadBadge({
  count,
  style,
}: UnreadBadgeProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);

  return count > 0 ? (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="detail" color="onFill" style={styles.count}>
        {formatUnreadCount(count)}
      </AppText>
    </View>
  ) : null;
}

const createStyles = defineStyles(palette => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.circle,
    backgroundColor: palette.accentFill,
    pointerEvents: 'none',
  },
  count: { fontWeight: '600' },
}));
