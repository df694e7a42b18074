// Signs out of this phone, after saying what that stops.
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/session/useSession';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/session/sessionSlice';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ListRow } from '../common/ListRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { profile } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('settings.signOut')}
        isDestructive
        trailing={null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('settings.signOutTitle')}
          message={t(
            profile.role === 'child'
              ? 'settings.childSignOutMessage'
              : 'settings.signOutMessage'
          )}
          confirmLabel={t('settings.signOut')}
          onConfirm={() => dispatch(signedOut())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
