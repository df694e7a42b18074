// One of the user's trip shares: who sees it and until when, with the actions that change either.

import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeShareEnd } from '../../helpers/sharing/shareSummary';
import { getDisplayName } from '../../helpers/users';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useFormatters } from '../../hooks/common/useFormatters';
import type {
  OwnShareResponse,
  OwnTripSummary,
} from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { shareStopped } from '../../store/sharing/sharingSlice';
import {
  extendShare,
  SHARE_EXTENSION_MINUTES,
} from '../../store/sharing/sharingThunks';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowCard } from '../common/RowCard';
import { TRAVEL_MODE_ICONS } from '../outings/outingIcons';
import { AudienceSheet } from './AudienceSheet';

interface ActiveShareCardProps {
  share: OwnShareResponse;
  trip: OwnTripSummary;
  /** False when the screen's own button already stops exactly this share. */
  hasStopRow: boolean;
}

export function ActiveShareCard({
  share,
  trip,
  hasStopRow,
}: ActiveShareCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const [isAudienceSheetOpen, setIsAudienceSheetOpen] = useState(false);
  const extension = useAsyncAction(() => dispatch(extendShare(share.id)));
  const names = share.audienceUsers.map(user => getDisplayName(user, t));

  return (
    <>
      <RowCard>
        <ListRow
          leading={<IconTile glyph={TRAVEL_MODE_ICONS[trip.travelMode]} />}
          title={trip.title}
          subtitle={
            share.isSendingDevice ? undefined : t('sharing.active.otherDevice')
          }
          onPress={() =>
            navigation.navigate(
              'Outing',
              { outingId: trip.outingId },
              { pop: true }
            )
          }
        />
        <ListRow
          icon={Eye}
          title={
            names.length === 0
              ? t('sharing.estimateOnly')
              : t('sharing.active.viewerCount', { count: names.length })
          }
          subtitle={names.join(t('formats.listSeparator'))}
          accessibilityHint={t('sharing.active.changeAudience')}
          onPress={() => setIsAudienceSheetOpen(true)}
        />
        <ListRow
          icon={Clock}
          title={describeShareEnd([share], t, formatters)}
          trailing={
            share.shareMode !== 'trip' && (
              <Button
                label={t('sharing.active.extend', {
                  minutes: SHARE_EXTENSION_MINUTES,
                })}
                variant="secondary"
                isCompact
                isLoading={extension.isRunning}
                onPress={extension.run}
              />
            )
          }
        />
        {hasStopRow && (
          <ListRow
            icon={CircleStop}
            title={t('sharing.stop')}
            aria-label={t('sharing.active.stopOne', { title: trip.title })}
            isDestructive
            trailing={null}
            onPress={() => dispatch(shareStopped(share.id))}
          />
        )}
      </RowCard>
      <ErrorNotice error={extension.error} />
      {isAudienceSheetOpen && (
        <AudienceSheet
          share={share}
          outingId={trip.outingId}
          onClose={() => setIsAudienceSheetOpen(false)}
        />
      )}
    </>
  );
}
