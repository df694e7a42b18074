// What limits the current transit trip: permissions, a lost signal, a connection at risk.

import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectIsGranted } from '../../store/permissions/permissionsSlice';
import {
  selectIsProgressEstimated,
  selectTransitArrivalTimeMs,
  selectTransitProgress,
} from '../../store/transit/transitSelectors';
import { Notice } from '../common/Notice';
import { PermissionNotice } from '../permissions/PermissionNotice';

export function TransitNotices(): ReactElement {
  const { t } = useTranslation();
  const isEstimated = useAppSelector(selectIsProgressEstimated);
  const hasLocation = useAppSelector(state =>
    selectIsGranted(state, 'location')
  );
  const isConnectionAtRisk = useAppSelector(
    state =>
      selectTransitArrivalTimeMs(state) === null &&
      selectTransitProgress(state).disruption === null
  );

  return (
    <>
      <PermissionNotice
        name="notifications"
        message={t('transit.notificationsMissing')}
      />
      <PermissionNotice
        name={hasLocation ? 'preciseLocation' : 'location'}
        message={t('transit.locationMissing')}
      />
      {isConnectionAtRisk && <Notice message={t('transit.connectionAtRisk')} />}
      {isEstimated && (
        <Notice
          tone="neutral"
          icon={LocateOff}
          message={t('transit.estimated')}
        />
      )}
    </>
  );
}
