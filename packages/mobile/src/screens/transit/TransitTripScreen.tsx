// Transit trip: the next stop and the stops remaining, above the timeline of legs.

import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from '../../components/common/ButtonPair';
import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { DestinationMarker } from '../../components/map/DestinationMarker';
import { MapSheetLayout } from '../../components/map/MapSheetLayout';
import { MapTitleBar } from '../../components/map/MapTitleBar';
import { OwnPositionMarker } from '../../components/map/OwnPositionMarker';
import { InstructionHeadline } from '../../components/transit/InstructionHeadline';
import { ItineraryOverlay } from '../../components/transit/ItineraryOverlay';
import { NewItinerarySheet } from '../../components/transit/NewItinerarySheet';
import { TimelineCard } from '../../components/transit/TimelineCard';
import { TransitNotices } from '../../components/transit/TransitNotices';
import { getLeg } from '../../helpers/transit/progress';
import { listLegPoints } from '../../helpers/transit/transitTrip';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectTransitProgress,
  selectTransitTrip,
} from '../../store/transit/transitSelectors';
import { endTransitTrip } from '../../store/transit/transitThunks';

const SNAP_PERCENTS = [25, 60, 85] as const;

export function TransitTripScreen({
  navigation,
}: ScreenProps<'TransitTrip'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const trip = useAppSelector(selectTransitTrip);
  const { legIndex, disruption } = useAppSelector(selectTransitProgress);
  const [openSheet, setOpenSheet] = useState<'itinerary' | 'end' | null>(null);

  if (!trip) {
    return (
      <ScreenLayout onBack={navigation.goBack}>
        <EmptyState
          icon={Flag}
          title={t('transit.endedTitle')}
          hint={t('transit.endedHint')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </ScreenLayout>
    );
  }

  return (
    <>
      <MapSheetLayout
        snapPercents={SNAP_PERCENTS}
        focus={{ points: listLegPoints(getLeg(trip.legs, legIndex)) }}
        mapContent={
          <>
            <ItineraryOverlay legs={trip.legs} />
            <DestinationMarker point={trip.destination} name={trip.destName} />
            <OwnPositionMarker />
          </>
        }
        topBar={
          <MapTitleBar title={trip.destName} onBack={navigation.goBack} />
        }
        footer={
          <ButtonPair
            secondary={{
              label: t('transit.endTrip'),
              variant: 'destructive',
              onPress: () => setOpenSheet('end'),
            }}
            primary={{
              label: t('transit.newItinerary'),
              variant: disruption ? 'primary' : 'secondary',
              onPress: () => setOpenSheet('itinerary'),
            }}
          />
        }
      >
        <InstructionHeadline trip={trip} />
        <TransitNotices />
        <TimelineCard trip={trip} />
      </MapSheetLayout>
      {openSheet === 'itinerary' && (
        <NewItinerarySheet target={trip} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'end' && (
        <ConfirmationSheet
          title={t('transit.endTitle')}
          message={t('transit.endMessage')}
          confirmLabel={t('transit.endTrip')}
          onConfirm={() => dispatch(endTransitTrip(trip.id))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
