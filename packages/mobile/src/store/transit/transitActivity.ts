// Describes a transit trip as a background activity, with its lock-screen notification.

import { createSelector } from '@reduxjs/toolkit';
import { buildLink } from '../../config/links';
import { listRides } from '../../helpers/transit/transitTrip';
import type { ItineraryLeg } from '../../services/api/generatedApi';
import type { BackgroundActivity } from '../background/backgroundActivities';
import { selectTranslator } from '../preferences/preferenceSelectors';
import {
  selectIsProgressEstimated,
  selectTransitProgress,
  selectTransitSummary,
  selectTransitTrip,
} from './transitSelectors';

export const TRANSIT_NOTIFICATION_ID = 'transit';
export const TRANSIT_LINK = buildLink('transit');

function countStops(legs: ItineraryLeg[]): number {
  return listRides(legs).reduce(
    (count, ride) => count + ride.stops.length - 1,
    0
  );
}

export const selectTransitActivity = createSelector(
  [
    selectTransitTrip,
    selectTransitProgress,
    selectTransitSummary,
    selectIsProgressEstimated,
    selectTranslator,
  ],
  (
    trip,
    { legIndex, stopIndex },
    summary,
    isEstimated,
    t
  ): BackgroundActivity | null => {
    if (!trip || !summary) {
      return null;
    }
    return {
      usesLocation: true,
      notification: {
        id: TRANSIT_NOTIFICATION_ID,
        channel: 'ongoing',
        title: summary.title,
        body: isEstimated
          ? `${summary.body}\n${t('transit.estimated')}`
          : summary.body,
        url: TRANSIT_LINK,
        action: { name: 'endTransitTrip', resourceId: trip.id },
        progress: {
          current: countStops(trip.legs.slice(0, legIndex)) + (stopIndex ?? 0),
          max: countStops(trip.legs),
        },
      },
    };
  }
);
