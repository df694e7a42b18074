// One contact, contact request or blocked user, with its actions.
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isolateLeftToRightText } from '../../helpers/formatting/bidirectionalText';
import { getDisplayName } from '../../helpers/users';
import {
  useAcceptContactMutation,
  useUnblockUserMutation,
  type ContactListResponse,
  type UserSummary,
} from '../../services/api/generatedApi';
import { DirectChatButton } from '../chat/DirectChatButton';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { ContactActionSheet } from './ContactActionSheet';

interface ContactRowProps {
  user: UserSummary;
  state: keyof ContactListResponse;
}

export function ContactRow({ user, state }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const [acceptContact, acceptance] = useAcceptContactMutation();
  const [unblockUser, unblocking] = useUnblockUserMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = getDisplayName(user, t);

  const actions =
    state === 'blocked' ? (
      <Button
        label={t('contacts.unblock')}
        variant="secondary"
        isCompact
        isLoading={unblocking.isLoading}
        onPress={() => unblockUser(user.id)}
      />
    ) : (
      <>
        {state === 'requested' && (
          <Button
            label={t('common.accept')}
            isCompact
            isLoading={acceptance.isLoading}
            onPress={() => acceptContact(user.id)}
          />
        )}
        {state === 'accepted' && <DirectChatButton user={user} />}
        <IconButton
          icon={Ellipsis}
          label={t('common.optionsFor', { name })}
          onPress={() => setIsMenuOpen(true)}
        />
      </>
    );

  return (
    <>
      <ListRow
        title={name}
        subtitle={user.phone ? isolateLeftToRightText(user.phone) : undefined}
        leading={<Avatar user={user} />}
        trailing={actions}
      />
      <ErrorNotice error={acceptance.error ?? unblocking.error} />
      {isMenuOpen && (
        <ContactActionSheet
          user={user}
          isRequest={state === 'requested'}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
