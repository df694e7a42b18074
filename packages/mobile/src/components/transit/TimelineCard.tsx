// The remaining legs of the transit trip on one rail, under the time to arrival.

import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../config/time';
import {
  computeLegSeconds,
  type TransitTrip,
} from '../../helpers/transit/transitTrip';
import { useServerTime } from '../../hooks/common/useServerTime';
import { useAppSelector } from '../../store/hooks';
import {
  selectTransitArrivalTimeMs,
  selectTransitFormatters,
  selectTransitProgress,
} from '../../store/transit/transitSelectors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TRAVEL_MODE_ICONS } from '../outings/outingIcons';
import { RideRows } from './RideRows';
import { TimelineRow } from './TimelineRow';

interface TimelineCardProps {
  trip: TransitTrip;
}

export function TimelineCard({ trip }: TimelineCardProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const progress = useAppSelector(selectTransitProgress);
  const arrivalTimeMs = useAppSelector(selectTransitArrivalTimeMs);
  const { formatClockTime, formatDistance, formatTravelTime } = useAppSelector(
    selectTransitFormatters
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {t('transit.itinerary')}
        </AppText>
        {arrivalTimeMs === null ? (
          <AppText variant="secondary">{t('transit.arrivalUnknown')}</AppText>
        ) : (
          <View accessible style={styles.arrival}>
            <AppText variant="screenTitle">
              {formatTravelTime((arrivalTimeMs - nowMs) / SECOND_MS)}
            </AppText>
            <AppText variant="detail">
              {t('transit.arriveAt', { time: formatClockTime(arrivalTimeMs) })}
            </AppText>
          </View>
        )}
      </View>
      <View role="list">
        {trip.legs.slice(progress.legIndex).map((leg, index) =>
          leg.kind === 'ride' ? (
            <RideRows
              key={index}
              ride={leg}
              isCurrent={index === 0}
              progress={progress}
            />
          ) : (
            <TimelineRow
              key={index}
              icon={TRAVEL_MODE_ICONS.walk}
              title={t('transit.walkFor', {
                duration: formatTravelTime(computeLegSeconds(leg)),
              })}
              subtitle={formatDistance(leg.distanceMeters)}
              rail="walk"
              isCurrent={index === 0}
            />
          )
        )}
        <TimelineRow
          icon={MapPin}
          title={trip.destName}
          time={
            arrivalTimeMs === null ? undefined : formatClockTime(arrivalTimeMs)
          }
          rail="none"
          isCurrent={false}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  arrival: { alignItems: 'flex-end' },
});
