// The scrolling messages. It follows new ones while the user is at the end, and loads earlier ones at the start.

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { getUser } from '../../helpers/chat/conversationText';
import { buildThreadRows, type ThreadRow } from '../../helpers/chat/threadRows';
import type { Thread } from '../../hooks/chat/useThread';
import type { ConversationResponse } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { HistoryStatus } from './HistoryStatus';
import { MessageRow } from './MessageRow';
import { ReactionOverlay } from './ReactionOverlay';

interface MessageListProps {
  conversation: ConversationResponse;
  thread: Thread;
  firstUnreadId?: string;
}

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

export function MessageList({
  conversation,
  thread,
  firstUnreadId,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const lastHeight = useRef(0);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [selection, setSelection] = useState<{
    messageId: string;
    top?: number;
  }>();
  const { messages, isComplete, loadEarlierMessages } = thread;
  const rows = useMemo(
    () => buildThreadRows(messages, firstUnreadId),
    [firstUnreadId, messages]
  );
  const users = [...conversation.users, ...thread.users];
  const selectedMessage = messages.find(
    ({ id }) => id === selection?.messageId
  );
  const lastMessage = messages.at(-1);
  const lastQueuedId =
    lastMessage?.status === 'sending' ? lastMessage.id : undefined;

  useEffect(() => {
    if (lastQueuedId !== undefined) {
      list.current?.scrollToEnd();
    }
  }, [lastQueuedId]);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsScrolledBack(distanceToEnd > layoutMeasurement.height / 2);
  }

  /** Keeps the last message in view when the keyboard opens or the composer grows. */
  function handleLayout(height: number): void {
    if (height < lastHeight.current && !isScrolledBack) {
      list.current?.scrollToEnd({ animated: false });
    }
    lastHeight.current = height;
  }

  return (
    <View
      onLayout={event => handleLayout(event.nativeEvent.layout.height)}
      style={styles.container}
    >
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={row => row.message.id}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          isComplete ? null : <HistoryStatus thread={thread} />
        }
        onStartReachedThreshold={1}
        onStartReached={loadEarlierMessages}
        onScroll={event => handleScroll(event.nativeEvent)}
        renderItem={({ item: row }) => (
          <MessageRow
            row={row}
            sender={getUser(users, row.message.senderId)}
            conversation={conversation}
            onSelect={top => setSelection({ messageId: row.message.id, top })}
          />
        )}
      />
      {isScrolledBack && (
        <View style={styles.scrollButton}>
          <IconButton
            icon={ChevronDown}
            label={t('chat.scrollToLatest')}
            variant="floating"
            onPress={() => list.current?.scrollToEnd()}
          />
        </View>
      )}
      {selectedMessage && (
        <ReactionOverlay
          message={selectedMessage}
          users={users}
          isGroup={conversation.type !== 'direct'}
          bubbleTop={selection?.top}
          onClose={() => setSelection(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.sm },
  scrollButton: { position: 'absolute', bottom: spacing.md, end: spacing.md },
});
