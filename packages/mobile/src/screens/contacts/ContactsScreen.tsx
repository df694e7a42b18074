// The user's contact requests, contacts and blocked users, and the two ways to add someone.
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { Section } from '../../components/common/Section';
import { ContactRow } from '../../components/contacts/ContactRow';
import { InviteCodeSheet } from '../../components/contacts/InviteCodeSheet';
import type { ScreenProps } from '../../navigation/routeParams';
import { useListContactsQuery } from '../../services/api/generatedApi';

const CONTACT_STATES = ['requested', 'accepted', 'blocked'] as const;

export function ContactsScreen({
  navigation,
}: ScreenProps<'Contacts'>): ReactElement {
  const { t } = useTranslation();
  const contactsQuery = useListContactsQuery();
  const [isCodeShown, setIsCodeShown] = useState(false);

  return (
    <ScreenLayout
      title={t('contacts.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            label={t('contacts.add')}
            onPress={() => setIsCodeShown(true)}
          />
          <Button
            label={t('contacts.enterCode')}
            variant="plain"
            onPress={() => navigation.navigate('EnterCode')}
          />
        </>
      }
    >
      <QueryState query={contactsQuery}>
        {contacts => {
          const states = CONTACT_STATES.filter(
            state => contacts[state].length > 0
          );
          if (states.length === 0) {
            return (
              <EmptyState
                icon={Users}
                title={t('contacts.emptyTitle')}
                hint={t('contacts.emptyHint')}
              />
            );
          }
          return states.map(state => (
            <Section key={state} title={t(`contacts.sections.${state}`)}>
              <RowGroup>
                {contacts[state].map(user => (
                  <ContactRow key={user.id} user={user} state={state} />
                ))}
              </RowGroup>
            </Section>
          ));
        }}
      </QueryState>
      {isCodeShown && (
        <InviteCodeSheet
          title={t('contacts.add')}
          hint={t('contacts.codeHint')}
          invitationText={t('contacts.invitationText')}
          onClose={() => setIsCodeShown(false)}
        />
      )}
    </ScreenLayout>
  );
}
