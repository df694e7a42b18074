// Opens the outing of an outing's chat, or calls the other user of a direct one.

import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findPeer } from '../../helpers/chat/conversationText';
import { useSession } from '../../hooks/session/useSession';
import type { ConversationResponse } from '../../services/api/generatedApi';
import { IconButton } from '../common/IconButton';
import { CallButton } from '../contacts/CallButton';

interface ThreadHeaderButtonProps {
  conversation: ConversationResponse;
}

export function ThreadHeaderButton({
  conversation,
}: ThreadHeaderButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
  return peer?.phone ? <CallButton user={peer} variant="plain" /> : null;
}
