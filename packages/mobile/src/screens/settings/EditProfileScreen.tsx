// Changes the user's name, photo and phone.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import type { ScreenProps } from '../../navigation/routeParams';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm(navigation.goBack);
  return (
    <ScreenLayout
      title={t('settings.editProfile')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.submission.isRunning}
          onPress={form.submission.run}
        />
      }
    >
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
      <ProfileFields form={form} />
    </ScreenLayout>
  );
}
