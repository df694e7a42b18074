// The user's settings.
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { Section } from '../../components/common/Section';
import { GuidanceSettings } from '../../components/settings/GuidanceSettings';
import { LanguagePills } from '../../components/settings/LanguagePills';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/session/sessionSlice';

export function AccountSettingsScreen({
  navigation,
}: ScreenProps<'AccountSettings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <ScreenLayout title={t('settings.title')} onBack={navigation.goBack}>
      <Section title={t('settings.language')}>
        <LanguagePills />
      </Section>
      <GuidanceSettings />
      <RowGroup>
        <ListRow
          icon={Users}
          title={t('contacts.title')}
          onPress={() => navigation.navigate('Contacts')}
        />
        <ListRow
          icon={LogOut}
          title={t('settings.signOut')}
          isDestructive
          trailing={null}
          onPress={() => setIsSigningOut(true)}
        />
      </RowGroup>
      {isSigningOut && (
        <ConfirmationSheet
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          onConfirm={() => dispatch(signedOut())}
          onClose={() => setIsSigningOut(false)}
        />
      )}
    </ScreenLayout>
  );
}
