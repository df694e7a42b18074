// Selects invitees among the user's circles and contacts. One chip selects a whole circle.
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/session/useSession';
import type { CircleResponse } from '../../services/api/generatedApi';
import {
  selectCirclePeers,
  selectCircles,
} from '../../store/circles/circleSelectors';
import { selectRelatedUsers } from '../../store/contacts/contactSelectors';
import { useAppSelector } from '../../store/hooks';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { UserPills } from '../contacts/UserPills';

interface InviteePickerProps {
  selectedIds: string[];
  excludedIds?: string[];
  onChange(selectedIds: string[]): void;
  onAddContact(): void;
}

export function InviteePicker({
  selectedIds,
  excludedIds = [],
  onChange,
  onAddContact,
}: InviteePickerProps): ReactElement {
  const { t } = useTranslation();
  const { profile } = useSession();
  const circles = useAppSelector(selectCircles);
  const circlePeers = useAppSelector(selectCirclePeers);
  const relatedUsers = useAppSelector(selectRelatedUsers);
  const allowedUsers =
    profile.role === 'child'
      ? circlePeers.map(peer => peer.user)
      : relatedUsers;
  const users = allowedUsers.filter(user => !excludedIds.includes(user.id));

  function renderCirclePill(circle: CircleResponse): ReactElement | null {
    const memberIds = circle.members
      .map(({ user }) => user.id)
      .filter(id => users.some(user => user.id === id));
    const otherIds = selectedIds.filter(id => !memberIds.includes(id));
    const isSelected = memberIds.every(id => selectedIds.includes(id));
    return memberIds.length < 2 ? null : (
      <Pill
        key={circle.id}
        role="checkbox"
        label={circle.name}
        icon={Users}
        isSelected={isSelected}
        onPress={() =>
          onChange(isSelected ? otherIds : [...otherIds, ...memberIds])
        }
      />
    );
  }

  if (users.length === 0) {
    return (
      <Notice
        tone="neutral"
        message={t('outings.nobodyToInvite')}
        action={{ label: t('contacts.add'), onPress: onAddContact }}
      />
    );
  }
  return (
    <UserPills users={users} selectedIds={selectedIds} onChange={onChange}>
      {circles.map(renderCirclePill)}
    </UserPills>
  );
}
