// The six reactions, and adding or removing one.

import type {
  MessageResponse,
  ReactionEmoji,
  ReactionEvent,
} from '../../services/api/generatedApi';

type Reactions = MessageResponse['reactions'];

interface ReactionGroup {
  emoji: ReactionEmoji;
  userIds: string[];
}

export const REACTION_EMOJIS: ReactionEmoji[] = [
  '👍',
  '❤️',
  '😂',
  '😮',
  '😢',
  '🙏',
];

/** Applying the same change twice gives the same result as once. */
export function applyReactionChange(
  reactions: Reactions,
  {
    emoji,
    userId,
    isAdded,
  }: Pick<ReactionEvent, 'emoji' | 'userId' | 'isAdded'>
): Reactions {
  const otherIds = reactions[emoji]?.filter(id => id !== userId) ?? [];
  return { ...reactions, [emoji]: isAdded ? [...otherIds, userId] : otherIds };
}

export function hasReaction(
  reactions: Reactions,
  emoji: ReactionEmoji,
  userId: string
): boolean {
  return reactions[emoji]?.includes(userId) ?? false;
}

/** Returns the reactions in use, in the order of the palette. */
export function listReactionGroups(reactions: Reactions): ReactionGroup[] {
  return REACTION_EMOJIS.map(emoji => ({
    emoji,
    userIds: reactions[emoji] ?? [],
  })).filter(({ userIds }) => userIds.length > 0);
}
