// Lists the people whom the user can message.

import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayName } from '../../helpers/users';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { selectRelatedUsers } from '../../store/contacts/contactSelectors';
import { useAppSelector } from '../../store/hooks';
import { Avatar } from '../common/Avatar';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { RowGroup } from '../common/RowGroup';

interface NewMessageSheetProps {
  onAddContact(): void;
  onClose(): void;
}

export function NewMessageSheet({
  onAddContact,
  onClose,
}: NewMessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openDirectChat } = useOpenChat();
  const users = useAppSelector(selectRelatedUsers);

  return (
    <ModalSheet title={t('chat.newMessage')} onClose={onClose}>
      {users.length === 0 ? (
        <EmptyState
          icon={UserPlus}
          title={t('chat.noRecipientsTitle')}
          hint={t('chat.noRecipientsHint')}
          action={{ label: t('chat.addContact'), onPress: onAddContact }}
        />
      ) : (
        <RowGroup>
          {users.map(user => (
            <ListRow
              key={user.id}
              title={getDisplayName(user, t)}
              leading={<Avatar user={user} />}
              onPress={() => openDirectChat(user)}
            />
          ))}
        </RowGroup>
      )}
    </ModalSheet>
  );
}
