// The count of each reaction to a message. A tap adds or removes the user's own.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { listReactionGroups } from '../../helpers/chat/reactions';
import { useReactionToggle } from '../../hooks/chat/useReactionToggle';
import { useSession } from '../../hooks/session/useSession';
import type { MessageResponse } from '../../services/api/generatedApi';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface ReactionChipsProps {
  message: MessageResponse;
  isDisabled: boolean;
}

const CHIP_HEIGHT = 28;
const CHIP_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;
const HIT_SLOP = { top: CHIP_SLOP, bottom: CHIP_SLOP };

export function ReactionChips({
  message,
  isDisabled,
}: ReactionChipsProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const { userId } = useSession();
  const toggleReaction = useReactionToggle(message);
  const groups = listReactionGroups(message.reactions);

  if (groups.length === 0) {
    return null;
  }
  return (
    <View hitSlop={HIT_SLOP} style={styles.chips}>
      {groups.map(({ emoji, userIds }) => {
        const isSelected = userIds.includes(userId);
        return (
          <Touchable
            key={emoji}
            aria-label={`${emoji} ${userIds.length}`}
            aria-selected={isSelected}
            disabled={isDisabled}
            hitSlop={HIT_SLOP}
            onPress={() => toggleReaction(emoji)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <AppText variant="row">{emoji}</AppText>
            <AppText
              variant="secondary"
              color={isSelected ? 'accent' : 'secondaryText'}
              style={styles.count}
            >
              {userIds.length}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: CHIP_SLOP,
  },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  selected: {
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
  count: { fontWeight: '600' },
}));
