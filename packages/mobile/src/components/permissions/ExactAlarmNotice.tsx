// Warns that Android may delay a scheduled notification, and opens the setting that prevents it.

import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { selectIsForeground } from '../../store/connection/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { Notice } from '../common/Notice';

export function ExactAlarmNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { localNotifications } = useDevice();
  const isForeground = useAppSelector(selectIsForeground);
  const [isAllowed, setIsAllowed] = useState(true);

  // `isForeground` repeats the check when the user returns from the settings.
  useEffect(() => {
    localNotifications.canUseExactAlarms().then(setIsAllowed);
  }, [isForeground, localNotifications]);

  return isAllowed ? null : (
    <Notice
      message={t('permissions.exactAlarmsMissing')}
      action={{
        label: t('permissions.openSettings'),
        onPress: () => localNotifications.openExactAlarmSettings(),
      }}
    />
  );
}
