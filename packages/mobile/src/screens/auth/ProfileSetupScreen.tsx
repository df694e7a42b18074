// Takes a new user's name, photo and phone.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/session/sessionSlice';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useProfileForm();
  return (
    <ScreenLayout
      title={t('auth.profileSetup')}
      actions={
        <Button
          label={t('settings.signOut')}
          variant="plain"
          isCompact
          onPress={() => dispatch(signedOut())}
        />
      }
      footer={
        <Button
          label={t('common.continue')}
          isLoading={form.submission.isRunning}
          onPress={form.submission.run}
        />
      }
    >
      <ProfileFields form={form} />
    </ScreenLayout>
  );
}
