// The current step of the transit trip, which opens it. Empty without one.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectTransitSummary } from '../../store/transit/transitSelectors';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowCard } from '../common/RowCard';
import { TRAVEL_MODE_ICONS } from '../outings/outingIcons';

export function TransitTripCard(): ReactElement | null {
  const navigation = useNavigation();
  const summary = useAppSelector(selectTransitSummary);
  return (
    summary && (
      <RowCard>
        <ListRow
          leading={<IconTile glyph={TRAVEL_MODE_ICONS.transit} />}
          title={summary.title}
          subtitle={summary.body}
          onPress={() => navigation.navigate('TransitTrip')}
        />
      </RowCard>
    )
  );
}
