// Lifts a message over the dimmed thread, between the reaction palette and the names of those who reacted.

import { Portal } from '@gorhom/portal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { listNames } from '../../helpers/chat/conversationText';
import { listReactionGroups } from '../../helpers/chat/reactions';
import type { ThreadMessage } from '../../helpers/chat/threadMessages';
import { isolateText } from '../../helpers/formatting/bidirectionalText';
import { useReactionToggle } from '../../hooks/chat/useReactionToggle';
import { useSession } from '../../hooks/session/useSession';
import type {
  ReactionEmoji,
  UserSummary,
} from '../../services/api/generatedApi';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { useModalLayer } from '../common/useModalLayer';
import { MessageBubble } from './MessageBubble';
import { MessageColumn } from './MessageColumn';
import { PALETTE_HEIGHT, ReactionPalette } from './ReactionPalette';

interface ReactionOverlayProps {
  message: ThreadMessage;
  users: UserSummary[];
  isGroup: boolean;
  /** The bubble keeps this offset in the window, unless the content would then not fit. */
  bubbleTop?: number;
  onClose(): void;
}

const ENTERING_ANIMATION = FadeIn.duration(120);

export function ReactionOverlay({
  message,
  users,
  isGroup,
  bubbleTop,
  onClose,
}: ReactionOverlayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const toggleReaction = useReactionToggle(message);
  const isOwn = message.senderId === useSession().userId;
  const groups = listReactionGroups(message.reactions);
  const paletteTop =
    (bubbleTop ?? windowHeight / 2) - PALETTE_HEIGHT - 2 * spacing.sm;
  useModalLayer(onClose);

  function handleSelect(emoji: ReactionEmoji): void {
    toggleReaction(emoji);
    onClose();
  }

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={t('chat.reactions')}
        entering={ENTERING_ANIMATION}
        onAccessibilityEscape={onClose}
        style={[
          StyleSheet.absoluteFill,
          styles.overlay,
          {
            alignItems: isOwn ? 'flex-end' : 'flex-start',
            paddingBottom: insets.bottom + spacing.lg,
          },
        ]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.spacer,
            { height: Math.max(0, paletteTop), minHeight: insets.top },
          ]}
        />
        <ReactionPalette message={message} onSelect={handleSelect} />
        <MessageColumn isOwn={isOwn} isGroup={isGroup} style={styles.column}>
          <ScrollView alwaysBounceVertical={false} style={styles.bubble}>
            <MessageBubble message={message} isOwn={isOwn} isSelectable />
          </ScrollView>
        </MessageColumn>
        {groups.length > 0 && (
          <View style={styles.groups}>
            {groups.map(({ emoji, userIds }) => (
              <AppText key={emoji} variant="row" numberOfLines={2}>
                {emoji}{' '}
                {listNames(users, userIds, t).map(isolateText).join(' · ')}
              </AppText>
            ))}
          </View>
        )}
      </Animated.View>
    </Portal>
  );
}

const createStyles = defineStyles(palette => ({
  overlay: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: palette.backdrop,
  },
  spacer: { flexShrink: 1 },
  column: { maxHeight: '45%' },
  bubble: { flexGrow: 0, maxWidth: '100%' },
  groups: {
    minWidth: '50%',
    maxWidth: '100%',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.floatingCard,
    backgroundColor: palette.card,
  },
}));
