// The condition that most limits guidance, if there is one.

import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../store/connection/connectionSlice';
import { selectRouteStatus } from '../../store/guidance/guidanceSelectors';
import { planningRetried } from '../../store/guidance/guidanceSlice';
import { selectWorstTrafficAhead } from '../../store/guidance/trafficSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsGranted } from '../../store/permissions/permissionsSlice';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';
import { PermissionNotice } from '../permissions/PermissionNotice';

const REQUIRED_PERMISSIONS = ['location', 'preciseLocation'] as const;

export function GuidanceNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const missingPermission = useAppSelector(state =>
    REQUIRED_PERMISSIONS.find(name => !selectIsGranted(state, name))
  );
  const planningError = useAppSelector(state =>
    selectRouteStatus(state) === 'onRoute'
      ? undefined
      : state.guidance.planningError
  );
  const hasLostSignal = useAppSelector(state => state.guidance.hasLostSignal);
  const isOffline = useAppSelector(selectIsOffline);
  const trafficLevel = useAppSelector(selectWorstTrafficAhead);

  if (missingPermission) {
    return <PermissionNotice name={missingPermission} />;
  }
  if (planningError) {
    return (
      <ErrorNotice
        error={planningError}
        onRetry={() => dispatch(planningRetried())}
      />
    );
  }
  if (hasLostSignal) {
    return (
      <Notice icon={SatelliteDish} message={t('guidance.notices.noSignal')} />
    );
  }
  if (isOffline) {
    return <Notice icon={WifiOff} message={t('guidance.notices.offline')} />;
  }
  return trafficLevel ? (
    <Notice message={t(`guidance.notices.${trafficLevel}`)} />
  ) : null;
}
