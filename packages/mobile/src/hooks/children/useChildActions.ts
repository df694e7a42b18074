// The menu entries with which a parent manages a child's account.

import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../components/common/ActionSheet';
import { findMemberRole } from '../../helpers/circles';
import { getDisplayName } from '../../helpers/users';
import {
  useDeleteChildMutation,
  useIssueChildDeviceCodeMutation,
  useReassignChildMutation,
  useRevokeChildSessionsMutation,
  type CircleMemberResponse,
  type CircleResponse,
} from '../../services/api/generatedApi';
import { showBanner } from '../../services/banners';
import { useRequestId } from '../common/useRequestId';
import { useSession } from '../session/useSession';

/** Empty unless `member` is a child and the user is a parent of `circle`. */
export function useChildActions(
  circle: CircleResponse,
  member: CircleMemberResponse
): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { getRequestId, resetRequestId } = useRequestId();
  const [issueDeviceCode] = useIssueChildDeviceCodeMutation();
  const [revokeSessions] = useRevokeChildSessionsMutation();
  const [reassignChild] = useReassignChildMutation();
  const [deleteChild] = useDeleteChildMutation();
  const childId = member.user.id;
  const name = getDisplayName(member.user, t);

  function describeAction(
    key: 'newPhone' | 'lostPhone' | 'reassign' | 'delete',
    parentName = ''
  ): Pick<SheetAction, 'label' | 'confirmation'> {
    const names = { name, parentName };
    return {
      label: t(`circles.children.${key}.label`, names),
      confirmation: {
        title: t(`circles.children.${key}.title`, names),
        message: t(`circles.children.${key}.message`, names),
      },
    };
  }

  function buildReassignAction({
    user: parent,
  }: CircleMemberResponse): SheetAction {
    const parentName = getDisplayName(parent, t);
    return {
      ...describeAction('reassign', parentName),
      icon: ArrowLeftRight,
      onPress: async () => {
        await reassignChild({
          childId,
          childReassignmentRequest: { parentId: parent.id },
        }).unwrap();
        showBanner({
          title: t('circles.children.reassign.success', { parentName }),
        });
      },
    };
  }

  const contactsAction: SheetAction = {
    label: t('circles.children.contacts.title'),
    icon: Users,
    onPress: () =>
      navigation.navigate('ChildContacts', { childId, childName: name }),
  };
  const newPhoneAction: SheetAction = {
    ...describeAction('newPhone'),
    icon: Smartphone,
    onPress: async () => {
      const joinCode = await issueDeviceCode({
        childId,
        childDeviceCodeRequest: { id: getRequestId(childId) },
      }).unwrap();
      resetRequestId();
      navigation.navigate('ChildCode', {
        childName: name,
        joinCode,
        approvalKind: 'child_device',
      });
    },
  };
  const lostPhoneAction: SheetAction = {
    ...describeAction('lostPhone'),
    icon: LogOut,
    isDestructive: true,
    onPress: async () => {
      await revokeSessions(childId).unwrap();
      showBanner({ title: t('circles.children.lostPhone.success') });
    },
  };
  const deleteAction: SheetAction = {
    ...describeAction('delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => deleteChild(childId).unwrap(),
  };

  if (member.role !== 'child' || findMemberRole(circle, userId) !== 'parent') {
    return [];
  }
  if (member.parentId !== userId) {
    return [contactsAction, lostPhoneAction];
  }
  const otherParents = circle.members.filter(
    ({ role, user }) => role === 'parent' && user.id !== userId
  );
  return [
    contactsAction,
    newPhoneAction,
    ...otherParents.map(buildReassignAction),
    lostPhoneAction,
    deleteAction,
  ];
}
