// Who can see me: every open share of the user, with its audience and its end.

import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { LocationNotices } from '../../components/permissions/LocationNotices';
import { ActiveShareCard } from '../../components/sharing/ActiveShareCard';
import { SosShareCard } from '../../components/sharing/SosShareCard';
import type { ScreenProps } from '../../navigation/routeParams';
import { useListOwnSharesQuery } from '../../services/api/generatedApi';
import { selectIsOffline } from '../../store/connection/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectHasUnconfirmedChange,
  selectOpenShares,
} from '../../store/sharing/sharingSelectors';
import { shareStopped } from '../../store/sharing/sharingSlice';

export function ActiveSharesScreen({
  navigation,
}: ScreenProps<'ActiveShares'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sharesQuery = useListOwnSharesQuery();
  const shares = useAppSelector(selectOpenShares);
  const hasUnsentChange = useAppSelector(
    state => selectIsOffline(state) && selectHasUnconfirmedChange(state)
  );
  const sosShare = shares.find(share => share.trip === null);
  const tripShares = shares.filter(share => share.trip !== null);

  function getStopLabel(): string {
    if (sosShare) {
      return t('sharing.active.stopAllExceptSos');
    }
    return t(shares.length > 1 ? 'sharing.active.stopAll' : 'sharing.stop');
  }

  return (
    <ScreenLayout
      title={t('sharing.active.title')}
      onBack={navigation.goBack}
      footer={
        tripShares.length > 0 && (
          <Button
            label={getStopLabel()}
            variant="destructive"
            onPress={() =>
              tripShares.forEach(share => dispatch(shareStopped(share.id)))
            }
          />
        )
      }
    >
      {hasUnsentChange && <Notice message={t('sharing.active.unsentChange')} />}
      <LocationNotices />
      {sosShare && <SosShareCard share={sosShare} />}
      {shares.map(
        share =>
          share.trip && (
            <ActiveShareCard
              key={share.id}
              share={share}
              trip={share.trip}
              hasStopRow={tripShares.length > 1}
            />
          )
      )}
      {shares.length === 0 && (
        <QueryState query={sharesQuery}>
          {() => (
            <EmptyState
              icon={EyeOff}
              title={t('sharing.active.emptyTitle')}
              hint={t('sharing.active.emptyHint')}
            />
          )}
        </QueryState>
      )}
    </ScreenLayout>
  );
}
