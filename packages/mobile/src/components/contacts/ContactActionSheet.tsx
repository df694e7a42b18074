// What the user can do with one contact or contact request.
import Phone from 'lucide-react-native/icons/phone';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../helpers/users';
import { useDialer } from '../../hooks/common/useDialer';
import { useBlockAction } from '../../hooks/contacts/useBlockAction';
import {
  useRemoveContactMutation,
  type UserSummary,
} from '../../services/api/generatedApi';
import { ActionSheet } from '../common/ActionSheet';

interface ContactActionSheetProps {
  user: UserSummary;
  isRequest: boolean;
  onClose(): void;
}

export function ContactActionSheet({
  user,
  isRequest,
  onClose,
}: ContactActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const openDialer = useDialer();
  const blockAction = useBlockAction(user);
  const [removeContact] = useRemoveContactMutation();
  const name = getDisplayName(user, t);
  const { phone } = user;
  return (
    <ActionSheet
      title={name}
      onClose={onClose}
      actions={[
        phone !== null && {
          label: t('contacts.call'),
          icon: Phone,
          onPress: () => openDialer(phone),
        },
        {
          label: t(isRequest ? 'common.decline' : 'contacts.remove'),
          icon: UserMinus,
          isDestructive: true,
          confirmation: {
            title: t(
              isRequest ? 'contacts.declineTitle' : 'contacts.removeTitle',
              { name }
            ),
            message: t('contacts.removeMessage'),
          },
          onPress: () => removeContact(user.id).unwrap(),
        },
        blockAction,
      ]}
    />
  );
}
