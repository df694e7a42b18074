// Opens the outing of an outing's chat, or calls the other user of a direct one.

import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findPeer } from '../../helpers/chat/conversationText';
import { getDisplayName } from '../../helpers/users';
import { useDialer } from '../../hooks/common/useDialer';
import { useSession } from '../../hooks/session/useSession';
import type { ConversationResponse } from '../../services/api/generatedApi';
import { IconButton } from '../common/IconButton';

interface ThreadHeaderButtonProps {
  conversation: ConversationResponse;
}

export function ThreadHeaderButton({
  conversation,
}: ThreadHeaderButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDialer = useDialer();
  const { refId, type } = conversation;
  const peer = findPeer(conversation, useSession().userId);

  if (type === 'outing' && refId !== null) {
    return (
      <IconButton
        icon={MapIcon}
        label={t('chat.openOuting')}
        onPress={() =>
          navigation.navigate('Outing', { outingId: refId }, { pop: true })
        }
      />
    );
  }
  if (!peer?.phone) {
    return null;
  }
  const { phone } = peer;
  return (
    <IconButton
      icon={Phone}
      label={t('common.callUser', { name: getDisplayName(peer, t) })}
      onPress={() => openDialer(phone)}
    />
  );
}
