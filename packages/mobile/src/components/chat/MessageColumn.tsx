// The part of a thread's width that a message may take, on its sender's side.

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface MessageColumnProps extends ViewProps {
  isOwn: boolean;
  /** In a group, a received message leaves room for its sender's avatar. */
  isGroup: boolean;
}

export const AVATAR_COLUMN_WIDTH = 36;
const OPPOSITE_MARGIN = 48;

export function MessageColumn({
  isOwn,
  isGroup,
  style,
  ...viewProps
}: MessageColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.column,
        isOwn ? styles.own : styles.received,
        !isOwn && isGroup && styles.besideAvatar,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', pointerEvents: 'box-none' },
  own: { alignItems: 'flex-end', paddingStart: OPPOSITE_MARGIN },
  received: { alignItems: 'flex-start', paddingEnd: OPPOSITE_MARGIN },
  besideAvatar: { paddingStart: AVATAR_COLUMN_WIDTH },
});
