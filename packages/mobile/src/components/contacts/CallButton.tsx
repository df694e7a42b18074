// Calls a user, or says that they have no phone number.
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../helpers/users';
import { useDialer } from '../../hooks/common/useDialer';
import type { UserSummary } from '../../services/api/generatedApi';
import { showBanner } from '../../services/banners';
import { IconButton } from '../common/IconButton';

interface CallButtonProps {
  user: UserSummary;
  variant?: 'plain' | 'tinted';
}

export function CallButton({
  user,
  variant = 'tinted',
}: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const openDialer = useDialer();
  const name = getDisplayName(user, t);

  function handlePress(): void {
    if (user.phone === null) {
      showBanner({ title: t('circles.noPhone', { name }) });
    } else {
      openDialer(user.phone);
    }
  }

  return (
    <IconButton
      icon={user.phone === null ? PhoneOff : Phone}
      label={t('common.callUser', { name })}
      variant={variant}
      onPress={handlePress}
    />
  );
}
