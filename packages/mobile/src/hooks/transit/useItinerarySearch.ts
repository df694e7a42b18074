// The next itineraries to a destination, kept current, and the one that the rider selected.

import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { MINUTE_MS } from '../../config/time';
import { useEnsurePermission } from '../../context/PermissionPromptContext';
import type { GeoPoint } from '../../helpers/geo';
import {
  buildItineraryKey,
  type TransitTarget,
} from '../../helpers/transit/transitTrip';
import {
  useSearchItinerariesQuery,
  type Itinerary,
  type ItineraryChoices,
} from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { readOwnPoint } from '../../store/location/locationSlice';
import { transitTripStarted } from '../../store/transit/transitSlice';

export interface ItinerarySearch {
  hasOrigin: boolean;
  query: {
    data?: ItineraryChoices;
    error?: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
  selectedItinerary: Itinerary | undefined;
  selectItinerary(itinerary: Itinerary): void;
  refreshOrigin(): Promise<void>;
  /** Makes the selected itinerary the current transit trip, and opens it. */
  followItinerary(): void;
}

export function useItinerarySearch(
  initialOrigin: GeoPoint | null,
  target: TransitTarget
): ItinerarySearch {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const ensurePermission = useEnsurePermission();
  const [refreshedOrigin, setRefreshedOrigin] = useState<GeoPoint | null>(null);
  const [selectedKey, setSelectedKey] = useState<string>();

  const origin = refreshedOrigin ?? initialOrigin;
  const query = useSearchItinerariesQuery(
    origin ? { origin, destination: target.destination } : skipToken,
    { pollingInterval: MINUTE_MS, refetchOnMountOrArgChange: true }
  );
  // After a failed refresh, the previous result may list vehicles that have left.
  const choices = query.isError ? undefined : query.currentData;
  const selectedItinerary =
    choices?.itineraries.find(
      itinerary => buildItineraryKey(itinerary) === selectedKey
    ) ?? choices?.itineraries[0];

  return {
    hasOrigin: origin !== null,
    query: { ...query, data: choices },
    selectedItinerary,
    selectItinerary: itinerary => setSelectedKey(buildItineraryKey(itinerary)),
    async refreshOrigin() {
      setRefreshedOrigin(await dispatch(readOwnPoint()));
    },
    followItinerary() {
      if (choices && selectedItinerary) {
        const { timeZone } = choices;
        const { legs } = selectedItinerary;
        dispatch(
          transitTripStarted({ ...target, id: generateUuid(), timeZone, legs })
        );
        navigation.navigate('TransitTrip');
        ensurePermission('notifications');
      }
    },
  };
}
