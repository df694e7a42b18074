// A child's approved contacts, each of which a parent can remove.
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { QueryState } from '../../components/common/QueryState';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { getDisplayName } from '../../helpers/users';
import type { ScreenProps } from '../../navigation/routeParams';
import {
  useListChildContactsQuery,
  useRemoveChildContactMutation,
  type UserSummary,
} from '../../services/api/generatedApi';

export function ChildContactsScreen({
  navigation,
  route,
}: ScreenProps<'ChildContacts'>): ReactElement {
  const { childId, childName } = route.params;
  const { t } = useTranslation();
  // A change to a child's contacts sends no event to the parents.
  const contactsQuery = useListChildContactsQuery(childId, {
    refetchOnMountOrArgChange: true,
  });
  const [removeContact] = useRemoveChildContactMutation();
  const [selectedUser, setSelectedUser] = useState<UserSummary>();

  function renderRow(user: UserSummary): ReactElement {
    const name = getDisplayName(user, t);
    return (
      <ListRow
        key={user.id}
        title={name}
        leading={<Avatar user={user} />}
        trailing={
          <Button
            label={t('circles.children.contacts.remove')}
            accessibilityLabel={t('circles.children.contacts.removeUser', {
              name,
            })}
            variant="destructive"
            isCompact
            onPress={() => setSelectedUser(user)}
          />
        }
      />
    );
  }

  return (
    <ScreenLayout
      title={t('circles.children.contacts.title')}
      subtitle={childName}
      onBack={navigation.goBack}
    >
      <QueryState query={contactsQuery}>
        {users =>
          users.length === 0 ? (
            <EmptyState
              icon={Users}
              title={t('contacts.emptyTitle')}
              hint={t('circles.children.contacts.emptyHint')}
            />
          ) : (
            <RowGroup>{users.map(renderRow)}</RowGroup>
          )
        }
      </QueryState>
      {selectedUser && (
        <ConfirmationSheet
          title={t('contacts.removeTitle', {
            name: getDisplayName(selectedUser, t),
          })}
          message={t('circles.children.contacts.removeMessage')}
          confirmLabel={t('contacts.remove')}
          onConfirm={() =>
            removeContact({ childId, userId: selectedUser.id }).unwrap()
          }
          onClose={() => setSelectedUser(undefined)}
        />
      )}
    </ScreenLayout>
  );
}
