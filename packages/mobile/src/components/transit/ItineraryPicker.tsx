// The choice among the next itineraries, or the reason why there is none.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyTimeZone } from '../../helpers/transit/regionTime';
import { buildItineraryKey } from '../../helpers/transit/transitTrip';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { ItinerarySearch } from '../../hooks/transit/useItinerarySearch';
import type { ItineraryChoices } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { QueryState } from '../common/QueryState';
import { TRAVEL_MODE_ICONS } from '../outings/outingIcons';
import { ItineraryCard } from './ItineraryCard';

interface ItineraryPickerProps {
  search: ItinerarySearch;
  onWalk(): void;
}

export function ItineraryPicker({
  search,
  onWalk,
}: ItineraryPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();

  function renderNoService({ walkSeconds }: ItineraryChoices): ReactElement {
    return (
      <EmptyState
        icon={TRAVEL_MODE_ICONS.transit}
        title={t('transit.noServiceTitle')}
        hint={
          walkSeconds === null
            ? t('transit.noServiceHint')
            : t('transit.noServiceWalkHint', {
                duration: formatters.formatTravelTime(walkSeconds),
              })
        }
        action={{
          label: t('transit.walkInstead'),
          variant: 'secondary',
          onPress: onWalk,
        }}
      />
    );
  }

  function renderItineraries({
    itineraries,
    timeZone,
  }: ItineraryChoices): ReactElement {
    const regionFormatters = applyTimeZone(formatters, timeZone);
    return (
      <View
        role="radiogroup"
        aria-label={t('transit.itinerary')}
        style={styles.list}
      >
        {itineraries.map(itinerary => (
          <ItineraryCard
            key={buildItineraryKey(itinerary)}
            itinerary={itinerary}
            formatters={regionFormatters}
            isSelected={itinerary === search.selectedItinerary}
            onSelect={() => search.selectItinerary(itinerary)}
          />
        ))}
      </View>
    );
  }

  if (!search.hasOrigin) {
    return (
      <Notice
        tone="neutral"
        message={t('transit.locating')}
        action={{ label: t('common.retry'), onPress: search.refreshOrigin }}
      />
    );
  }
  return (
    <QueryState query={search.query}>
      {choices =>
        choices.itineraries.length === 0
          ? renderNoService(choices)
          : renderItineraries(choices)
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
