// Selects any number of users, as avatar chips.
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleId } from '../../helpers/selection';
import { getDisplayName } from '../../helpers/users';
import type { UserSummary } from '../../services/api/generatedApi';
import { Avatar } from '../common/Avatar';
import { Pill } from '../common/Pill';
import { PillGroup } from '../common/PillGroup';

interface UserPillsProps {
  users: UserSummary[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  /** Pills that come before the users. */
  children?: ReactNode;
}

const AVATAR_SIZE = 24;

export function UserPills({
  users,
  selectedIds,
  onChange,
  children,
}: UserPillsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PillGroup>
      {children}
      {users.map(user => {
        const isSelected = selectedIds.includes(user.id);
        return (
          <Pill
            key={user.id}
            role="checkbox"
            label={getDisplayName(user, t)}
            icon={isSelected ? Check : undefined}
            avatar={
              isSelected ? undefined : <Avatar user={user} size={AVATAR_SIZE} />
            }
            isSelected={isSelected}
            onPress={() => onChange(toggleId(selectedIds, user.id))}
          />
        );
      })}
    </PillGroup>
  );
}
