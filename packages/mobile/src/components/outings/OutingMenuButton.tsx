// The Outing card's menu: edit, invite more, decline, leave and end.
import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAnswerInvitationMutation,
  useEndOutingMutation,
  useLeaveOutingMutation,
  type OutingResponse,
  type ParticipantResponse,
} from '../../services/api/generatedApi';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';
import { InviteMoreSheet } from './InviteMoreSheet';

interface OutingMenuButtonProps {
  outing: OutingResponse;
  ownParticipant: ParticipantResponse;
  isOpen: boolean;
}

export function OutingMenuButton({
  outing,
  ownParticipant,
  isOpen,
}: OutingMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [answerInvitation] = useAnswerInvitationMutation();
  const [leaveOuting] = useLeaveOutingMutation();
  const [endOuting] = useEndOutingMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'invite'>();

  const outingId = outing.id;
  const canOrganise = isOpen && outing.organiserId === ownParticipant.user.id;
  const canDecline =
    isOpen && ['accepted', 'on_the_way'].includes(ownParticipant.status);
  const actions: (SheetAction | false)[] = [
    canOrganise && {
      label: t('outings.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditOuting', { outing }),
    },
    canOrganise && {
      label: t('outings.inviteMore'),
      icon: UserPlus,
      onPress: () => setOpenSheet('invite'),
    },
    canDecline && {
      label: t('outings.cannotCome'),
      icon: CircleX,
      confirmation: t('outings.confirmations.decline', { returnObjects: true }),
      onPress: () =>
        answerInvitation({
          outingId,
          answerRequest: { isAccepted: false },
        }).unwrap(),
    },
    {
      label: t('outings.leave'),
      icon: LogOut,
      isDestructive: true,
      confirmation: t('outings.confirmations.leave', { returnObjects: true }),
      onPress: async () => {
        await leaveOuting(outingId).unwrap();
        navigation.goBack();
      },
    },
    canOrganise && {
      label: t('outings.end'),
      icon: CircleStop,
      isDestructive: true,
      confirmation: t('outings.confirmations.end', { returnObjects: true }),
      onPress: () => endOuting(outingId).unwrap(),
    },
  ];
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreOptions')}
        variant="floating"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={outing.title}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'invite' && (
        <InviteMoreSheet outing={outing} onClose={closeSheet} />
      )}
    </>
  );
}
