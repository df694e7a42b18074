// The user's profile, settings and account.
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { QueryState } from '../../components/common/QueryState';
import { RowCard } from '../../components/common/RowCard';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { Section } from '../../components/common/Section';
import { AlertSettings } from '../../components/settings/AlertSettings';
import { GuidanceSettings } from '../../components/settings/GuidanceSettings';
import { PeopleSettings } from '../../components/settings/PeopleSettings';
import { PhoneSettings } from '../../components/settings/PhoneSettings';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { useSession } from '../../hooks/session/useSession';
import type { ScreenProps } from '../../navigation/routeParams';
import { useGetSettingsQuery } from '../../services/api/generatedApi';

const AVATAR_SIZE = 52;

export function AccountSettingsScreen({
  navigation,
}: ScreenProps<'AccountSettings'>): ReactElement {
  const { t } = useTranslation();
  const { profile } = useSession();
  const settingsQuery = useGetSettingsQuery();
  const isAdult = profile.role === 'adult';
  return (
    <ScreenLayout title={t('settings.title')} onBack={navigation.goBack}>
      <RowCard>
        <ListRow
          leading={<Avatar user={profile} size={AVATAR_SIZE} />}
          title={profile.displayName ?? ''}
          subtitle={t('settings.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </RowCard>
      <PhoneSettings />
      <PeopleSettings />
      <QueryState query={settingsQuery}>
        {() => (
          <>
            <GuidanceSettings />
            <AlertSettings />
          </>
        )}
      </QueryState>
      <Section
        title={t('settings.account')}
        hint={isAdult ? undefined : t('settings.childDeletionHint')}
      >
        <RowGroup>
          {isAdult && (
            <ListRow
              icon={Smartphone}
              title={t('settings.devices.title')}
              onPress={() => navigation.navigate('Devices')}
            />
          )}
          <SignOutRow />
          {isAdult && (
            <ListRow
              icon={Trash}
              title={t('settings.deletion.title')}
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('settings.about')}>
        <ListRow
          icon={Info}
          title={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </Section>
    </ScreenLayout>
  );
}
