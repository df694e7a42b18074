// The settings that decide who can reach the user.
import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/settings/useSetting';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { ChoiceRow } from './ChoiceRow';

const INVITE_POLICIES = ['contacts', 'circle'] as const;

export function PeopleSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [invitePolicy, setInvitePolicy] = useSetting('invitePolicy');
  return (
    <Section title={t('settings.people')}>
      <RowGroup>
        <ListRow
          icon={Users}
          title={t('contacts.title')}
          subtitle={t('settings.contactsHint')}
          onPress={() => navigation.navigate('Contacts')}
        />
        {invitePolicy && (
          <ChoiceRow
            icon={UserCheck}
            title={t('settings.invitePolicy')}
            hint={t('settings.invitePolicyHint')}
            options={INVITE_POLICIES.map(value => ({
              value,
              label: t(`settings.invitePolicies.${value}`),
            }))}
            value={invitePolicy}
            onChange={setInvitePolicy}
          />
        )}
      </RowGroup>
    </Section>
  );
}
