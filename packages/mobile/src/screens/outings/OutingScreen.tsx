// The Outing card: everyone's position on the map, and their arrival on one card.
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutingChatButton } from '../../components/chat/OutingChatButton';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { OutingNavigateButton } from '../../components/guidance/OutingNavigateButton';
import { DestinationMarker } from '../../components/map/DestinationMarker';
import { MapSheetLayout } from '../../components/map/MapSheetLayout';
import { MapTitleBar } from '../../components/map/MapTitleBar';
import { OwnPositionMarker } from '../../components/map/OwnPositionMarker';
import { ArrivalCard } from '../../components/outings/ArrivalCard';
import { OutingFooter } from '../../components/outings/OutingFooter';
import { OutingMenuButton } from '../../components/outings/OutingMenuButton';
import { OutingNotices } from '../../components/outings/OutingNotices';
import { ShareMarker } from '../../components/sharing/ShareMarker';
import {
  findParticipant,
  getDestinationPoint,
  isOutingOpen,
} from '../../helpers/outings/participants';
import { useServerTime } from '../../hooks/common/useServerTime';
import { useSession } from '../../hooks/session/useSession';
import type { ScreenProps } from '../../navigation/routeParams';
import { useListOutingsQuery } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectVisibleShares } from '../../store/positions/positionSelectors';

const SNAP_PERCENTS = [20, 52, 80] as const;

export function OutingScreen({
  navigation,
  route,
}: ScreenProps<'Outing'>): ReactElement {
  const { outingId } = route.params;
  const { t } = useTranslation();
  const { userId } = useSession();
  const nowMs = useServerTime();
  const outingsQuery = useListOutingsQuery();
  const shares = useAppSelector(selectVisibleShares).filter(
    share => share.trip?.outingId === outingId
  );
  const outing = outingsQuery.data?.find(({ id }) => id === outingId);
  const ownParticipant = outing && findParticipant(outing, userId);

  if (!outing || !ownParticipant) {
    // A notification can name an outing that the cached list does not hold yet.
    const isListCurrent = !outingsQuery.isFetching && !outingsQuery.isError;
    return (
      <ScreenLayout onBack={navigation.goBack}>
        <QueryState
          query={
            isListCurrent ? outingsQuery : { ...outingsQuery, data: undefined }
          }
        >
          {() => (
            <EmptyState
              icon={CalendarX}
              title={t('outings.missingTitle')}
              hint={t('outings.missingHint')}
            />
          )}
        </QueryState>
      </ScreenLayout>
    );
  }

  const destination = getDestinationPoint(outing);
  const isOpen = isOutingOpen(outing, nowMs);
  const ownStatus = ownParticipant.status;
  return (
    <MapSheetLayout
      snapPercents={SNAP_PERCENTS}
      focus={{
        points: [destination],
        userIds: shares.map(share => share.user.id),
      }}
      mapContent={
        <>
          <DestinationMarker point={destination} name={outing.destName} />
          <OwnPositionMarker />
          {shares.map(share => (
            <ShareMarker key={share.id} share={share} />
          ))}
        </>
      }
      topBar={
        <MapTitleBar
          title={outing.title}
          subtitle={
            outing.isHomeTrip || outing.destName === outing.title
              ? undefined
              : outing.destName
          }
          action={
            !outing.isHomeTrip && (
              <OutingMenuButton
                outing={outing}
                ownParticipant={ownParticipant}
                isOpen={isOpen}
              />
            )
          }
          onBack={navigation.goBack}
        />
      }
      floatingActions={
        <>
          <OutingNavigateButton outing={outing} placement="map" />
          {ownStatus !== 'declined' && !outing.isHomeTrip && (
            <OutingChatButton outing={outing} />
          )}
        </>
      }
      footer={
        isOpen &&
        ownStatus !== 'arrived' && (
          <OutingFooter outing={outing} ownStatus={ownStatus} />
        )
      }
    >
      {isOpen && (
        <OutingNotices outing={outing} ownParticipant={ownParticipant} />
      )}
      <ArrivalCard outing={outing} />
    </MapSheetLayout>
  );
}
