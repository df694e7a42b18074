// One itinerary to choose: its times, its legs and its first departure.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Formatters } from '../../helpers/formatting/formatters';
import { getStop } from '../../helpers/transit/progress';
import {
  computeItinerarySeconds,
  listRides,
} from '../../helpers/transit/transitTrip';
import type { Itinerary } from '../../services/api/generatedApi';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { LegSequence } from './LegSequence';

interface ItineraryCardProps {
  itinerary: Itinerary;
  /** In the region's time zone. */
  formatters: Formatters;
  isSelected: boolean;
  onSelect(): void;
}

export function ItineraryCard({
  itinerary,
  formatters: { formatClockTime, formatTravelTime },
  isSelected,
  onSelect,
}: ItineraryCardProps): ReactElement {
  const { t } = useTranslation();
  const [firstRide, ...laterRides] = listRides(itinerary.legs);

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card isSelected={isSelected} style={styles.card}>
        <View style={styles.header}>
          {isSelected && (
            <Icon glyph={CircleCheck} color="accent" size={sizes.smallIcon} />
          )}
          <AppText variant="cardTitle" style={styles.times}>
            {t('transit.timeRange', {
              start: formatClockTime(itinerary.departureAt),
              end: formatClockTime(itinerary.arrivalAt),
            })}
          </AppText>
          <AppText variant="button">
            {formatTravelTime(computeItinerarySeconds(itinerary))}
          </AppText>
        </View>
        <LegSequence legs={itinerary.legs} />
        {firstRide && (
          <AppText variant="secondary">
            {t('transit.firstDeparture', {
              time: formatClockTime(firstRide.departureAt),
              stopName: getStop(firstRide, 0).name,
              transfers:
                laterRides.length === 0
                  ? t('transit.direct')
                  : t('transit.transfers', { count: laterRides.length }),
            })}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  times: { flex: 1 },
});
