// Invites more people to an outing.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import {
  useInviteUsersMutation,
  type OutingResponse,
} from '../../services/api/generatedApi';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { ModalSheet } from '../common/ModalSheet';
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
        <>
          <ErrorNotice error={invitation.error} />
          <Button
            label={t('outings.invite')}
            isDisabled={inviteeIds.length === 0}
            isLoading={invitation.isRunning}
            onPress={invitation.run}
          />
        </>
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
