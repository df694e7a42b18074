// The six reactions, which appear one after another.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { hasReaction, REACTION_EMOJIS } from '../../helpers/chat/reactions';
import { useSession } from '../../hooks/session/useSession';
import type {
  MessageResponse,
  ReactionEmoji,
} from '../../services/api/generatedApi';
import { floatingShadow, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface ReactionPaletteProps {
  message: MessageResponse;
  onSelect(emoji: ReactionEmoji): void;
}

const BUTTON_SIZE = 48;
const ANIMATION_DURATION_MS = 160;
const ANIMATION_STAGGER_MS = 25;

export const PALETTE_HEIGHT = BUTTON_SIZE + 2 * spacing.xs;

export function ReactionPalette({
  message,
  onSelect,
}: ReactionPaletteProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { userId } = useSession();

  return (
    <View style={styles.palette}>
      {REACTION_EMOJIS.map((emoji, index) => {
        const isSelected = hasReaction(message.reactions, emoji, userId);
        return (
          <Animated.View
            key={emoji}
            entering={ZoomIn.duration(ANIMATION_DURATION_MS).delay(
              index * ANIMATION_STAGGER_MS
            )}
          >
            <Touchable
              aria-label={emoji}
              aria-selected={isSelected}
              onPress={() => onSelect(emoji)}
              style={[styles.button, isSelected && styles.selected]}
            >
              <AppText variant="headline" allowFontScaling={false}>
                {emoji}
              </AppText>
            </Touchable>
          </Animated.View>
        );
      })}
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  palette: {
    ...floatingShadow,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.circle,
    backgroundColor: palette.card,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
  },
  selected: {
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
}));
