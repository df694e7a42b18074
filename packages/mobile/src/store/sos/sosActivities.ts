// Describes an unsent SOS, and staying reachable for one, as background activities.
import { createSelector } from '@reduxjs/toolkit';
import { buildLink } from '../../config/links';
import type { BackgroundActivity } from '../background/backgroundActivities';
import { selectCirclePeers } from '../circles/circleSelectors';
import { selectTranslator } from '../preferences/preferenceSelectors';
import type { RootState } from '../types';

/** Starts the GPS during the countdown, and keeps the retries running on a locked phone. */
export const selectUnsentSosActivity = createSelector(
  [(state: RootState) => state.sos.unsentSos !== null, selectTranslator],
  (hasUnsentSos, t): BackgroundActivity | null =>
    hasUnsentSos
      ? {
          usesLocation: true,
          notification: {
            id: 'unsent-sos',
            channel: 'ongoing',
            title: t('sos.indicator.unsent'),
            body: t('sos.unsent.retryHint'),
            url: buildLink('sos'),
          },
        }
      : null
);

/** Keeps the socket open while the app is closed, so that an SOS arrives. */
export const selectStayReachableActivity = createSelector(
  [
    (state: RootState) => state.sosReadiness.isStayReachableEnabled,
    (state: RootState) => selectCirclePeers(state).length > 0,
    selectTranslator,
  ],
  (isEnabled, hasCirclePeers, t): BackgroundActivity | null =>
    isEnabled && hasCirclePeers
      ? {
          usesLocation: false,
          notification: {
            id: 'stay-reachable',
            channel: 'ongoing',
            title: t('sos.stayReachable.notificationTitle'),
            body: t('sos.stayReachable.notificationBody'),
            url: buildLink('sos-delivery-check'),
          },
        }
      : null
);
