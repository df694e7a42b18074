// What an adult can do with another member of a circle, a child included.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findMemberRole } from '../../helpers/circles';
import { getDisplayName } from '../../helpers/users';
import { useChildActions } from '../../hooks/children/useChildActions';
import { useBlockAction } from '../../hooks/contacts/useBlockAction';
import { useSession } from '../../hooks/session/useSession';
import {
  usePromoteMemberMutation,
  useRemoveMemberMutation,
  type CircleMemberResponse,
  type CircleResponse,
} from '../../services/api/generatedApi';
import { ActionSheet } from '../common/ActionSheet';

interface MemberActionSheetProps {
  circle: CircleResponse;
  member: CircleMemberResponse;
  onClose(): void;
}

export function MemberActionSheet({
  circle,
  member,
  onClose,
}: MemberActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const childActions = useChildActions(circle, member);
  const blockAction = useBlockAction(member.user);
  const [promoteMember] = usePromoteMemberMutation();
  const [removeMember] = useRemoveMemberMutation();
  const name = getDisplayName(member.user, t);
  const isParent = findMemberRole(circle, userId) === 'parent';
  const membership = { circleId: circle.id, userId: member.user.id };

  return (
    <ActionSheet
      title={name}
      onClose={onClose}
      actions={[
        isParent &&
          member.role === 'adult' && {
            label: t('circles.promote'),
            icon: ShieldCheck,
            confirmation: {
              title: t('circles.promoteTitle', { name }),
              message: t('circles.promoteMessage'),
            },
            onPress: () => promoteMember(membership).unwrap(),
          },
        isParent &&
          member.role !== 'child' && {
            label: t('circles.remove'),
            icon: UserMinus,
            isDestructive: true,
            confirmation: {
              title: t('circles.removeTitle', { name }),
              message: t('circles.removeMessage'),
            },
            onPress: () => removeMember(membership).unwrap(),
          },
        ...childActions,
        member.parentId !== userId && blockAction,
      ]}
    />
  );
}
