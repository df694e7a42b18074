// Opens an outing's transit trip, or the choice of an itinerary if the rider follows none.

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildTransitTarget } from '../../helpers/transit/transitTrip';
import type { OutingResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectHasTransitTrip } from '../../store/transit/transitSelectors';
import { Button } from '../common/Button';
import { TRAVEL_MODE_ICONS } from '../outings/outingIcons';
import { NewItinerarySheet } from './NewItinerarySheet';

interface TransitTripButtonProps {
  outing: OutingResponse;
}

export function TransitTripButton({
  outing,
}: TransitTripButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = buildTransitTarget(outing);
  const hasTrip = useAppSelector(state => selectHasTransitTrip(state, target));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label={t(hasTrip ? 'transit.openTrip' : 'transit.chooseItinerary')}
        icon={TRAVEL_MODE_ICONS.transit}
        onPress={() =>
          hasTrip ? navigation.navigate('TransitTrip') : setIsSheetOpen(true)
        }
      />
      {isSheetOpen && (
        <NewItinerarySheet
          target={target}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
