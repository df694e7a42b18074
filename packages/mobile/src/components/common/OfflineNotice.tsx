// Says that the server is out of reach, for as long as it is.
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../store/connection/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { Notice, type NoticeProps } from './Notice';

export function OfflineNotice({
  style,
}: Pick<NoticeProps, 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <Notice icon={WifiOff} message={t('common.offline')} style={style} />
  ) : null;
}
