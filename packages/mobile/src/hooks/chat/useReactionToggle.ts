// Adds the user's reaction to a message, or removes it when it is already there.

import { hasReaction } from '../../helpers/chat/reactions';
import type {
  MessageResponse,
  ReactionEmoji,
} from '../../services/api/generatedApi';
import { queueReaction } from '../../store/chat/outboxThunks';
import { useAppDispatch } from '../../store/hooks';
import { useSession } from '../session/useSession';

export function useReactionToggle({
  id: messageId,
  conversationId,
  reactions,
}: MessageResponse): (emoji: ReactionEmoji) => void {
  const dispatch = useAppDispatch();
  const { userId } = useSession();

  return emoji => {
    const type = hasReaction(reactions, emoji, userId)
      ? 'reaction.remove'
      : 'reaction.add';
    dispatch(queueReaction({ type, conversationId, messageId, emoji }));
  };
}
