// An adult's menu for a circle: test its SOS, rename and leave.

import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findMemberRole } from '../../helpers/circles';
import { useSession } from '../../hooks/session/useSession';
import {
  useRemoveMemberMutation,
  useRenameCircleMutation,
  type CircleResponse,
} from '../../services/api/generatedApi';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';
import { CircleNameSheet } from './CircleNameSheet';

interface CircleMenuButtonProps {
  circle: CircleResponse;
}

export function CircleMenuButton({
  circle,
}: CircleMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const [renameCircle] = useRenameCircleMutation();
  const [removeMember] = useRemoveMemberMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename'>();
  const circleId = circle.id;
  const isOnlyMember = circle.members.length === 1;

  const actions: (SheetAction | false)[] = [
    !isOnlyMember && {
      label: t('sos.check.title'),
      icon: Siren,
      onPress: () => navigation.navigate('SosDeliveryCheck'),
    },
    findMemberRole(circle, userId) === 'parent' && {
      label: t('circles.rename'),
      icon: Pencil,
      onPress: () => setOpenSheet('rename'),
    },
    {
      label: t('circles.leave'),
      icon: LogOut,
      isDestructive: true,
      confirmation: {
        title: t('circles.leaveTitle', { name: circle.name }),
        message: t(
          isOnlyMember ? 'circles.leaveLastMessage' : 'circles.leaveMessage'
        ),
      },
      onPress: () => removeMember({ circleId, userId }).unwrap(),
    },
  ];
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.optionsFor', { name: circle.name })}
        variant="floating"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={circle.name}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <CircleNameSheet
          title={t('circles.rename')}
          submitLabel={t('common.save')}
          initialName={circle.name}
          onSubmit={name =>
            renameCircle({ circleId, circleUpdateRequest: { name } }).unwrap()
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
