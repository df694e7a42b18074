// The other user's avatar, or the icon of an outing or a circle.

import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { findPeer } from '../../helpers/chat/conversationText';
import { useSession } from '../../hooks/session/useSession';
import type { ConversationResponse } from '../../services/api/generatedApi';
import { sizes } from '../../theme/tokens';
import { Avatar } from '../common/Avatar';
import { IconTile } from '../common/IconTile';

interface ConversationAvatarProps {
  conversation: ConversationResponse;
}

export function ConversationAvatar({
  conversation,
}: ConversationAvatarProps): ReactElement {
  const peer = findPeer(conversation, useSession().userId);

  if (peer) {
    return <Avatar user={peer} size={sizes.touchTarget} />;
  }
  return conversation.type === 'circle' ? (
    <IconTile glyph={Users} tone="success" />
  ) : (
    <IconTile glyph={MapPin} />
  );
}
