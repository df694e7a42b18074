// Invites more people to an outing.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import {
  useInviteUsersMutation,
  type OutingResponse,
} from '../../services/api/generatedApi';
import { ModalSheet } from '../common/ModalSheet';
import { SubmitButton } from '../common/SubmitButton';
import { InviteePicker } from './InviteePicker';

interface InviteMoreSheetProps {
  outing: OutingResponse;
  onClose(): void;
}

export function InviteMoreSheet({
  outing,
  onClose,
}: InviteMoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [inviteUsers] = useInviteUsersMutation();
  const [inviteeIds, setInviteeIds] = useState<string[]>([]);
  const invitation = useAsyncAction(async () => {
    await inviteUsers({
      outingId: outing.id,
      invitationRequest: { inviteeIds },
    }).unwrap();
    onClose();
  });
  return (
    <ModalSheet
      title={t('outings.inviteMore')}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('outings.invite')}
          isDisabled={inviteeIds.length === 0}
          action={invitation}
        />
      }
    >
      <InviteePicker
        selectedIds={inviteeIds}
        excludedIds={outing.participants.map(({ user }) => user.id)}
        onChange={setInviteeIds}
        onAddContact={() => navigation.navigate('Contacts')}
      />
    </ModalSheet>
  );
}
