// Shows whether an SOS rings through quiet mode, and opens the system setting that decides it.
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useAppSelector } from '../../store/hooks';
import { selectSosReadiness } from '../../store/sos/sosReadinessSlice';
import { ListRow } from '../common/ListRow';

export function QuietModeRow(): ReactElement {
  const { t } = useTranslation();
  const { localNotifications } = useDevice();
  const isReady = useAppSelector(selectSosReadiness) === 'ready';
  const hint = t(
    Platform.OS === 'ios'
      ? 'sos.quietMode.iosHint'
      : 'sos.quietMode.androidHint'
  );
  return (
    <ListRow
      icon={BellRing}
      title={t('sos.quietMode.title')}
      subtitle={isReady ? undefined : hint}
      value={t(isReady ? 'common.on' : 'common.off')}
      onPress={() => localNotifications.openQuietModeSettings()}
    />
  );
}
