// A child's only screen until a parent approves. The changed profile then ends this phase.

import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useSession } from '../../hooks/session/useSession';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/session/sessionSlice';

export function PendingApprovalScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { profile } = useSession();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <ScreenLayout
      title={t('auth.child.greeting', { name: profile.displayName })}
      footer={
        <Button
          label={t('settings.signOut')}
          variant="plain"
          onPress={() => setIsSigningOut(true)}
        />
      }
    >
      <EmptyState
        icon={Hourglass}
        title={t('auth.child.waitingTitle')}
        hint={t('auth.child.waitingHint')}
      />
      {isSigningOut && (
        <ConfirmationSheet
          title={t('settings.signOutTitle')}
          message={t('auth.child.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          onConfirm={() => dispatch(signedOut())}
          onClose={() => setIsSigningOut(false)}
        />
      )}
    </ScreenLayout>
  );
}
