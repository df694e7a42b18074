// Opens the phone's dialer, or shows the number on a device that cannot call.
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/DeviceContext';
import { isolateLeftToRightText } from '../../helpers/formatting/bidirectionalText';
import { showBanner } from '../../services/banners';

export function useDialer(): (phoneNumber: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useDevice();
  return phoneNumber =>
    links.openDialer(phoneNumber).catch(() =>
      showBanner({
        title: t('common.cannotCall'),
        body: isolateLeftToRightText(phoneNumber),
      })
    );
}
