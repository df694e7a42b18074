// Describes guidance as a background activity.

import { createSelector } from '@reduxjs/toolkit';
import { buildLink } from '../../config/links';
import { formatInstruction } from '../../helpers/guidance/instructionText';
import type { BackgroundActivity } from '../background/backgroundActivities';
import { selectTranslator } from '../preferences/preferenceSelectors';
import { selectSharingActivity } from '../sharing/sharingActivity';
import type { RootState } from '../types';
import {
  selectGuidedTrip,
  selectIsGuiding,
  selectNextStep,
  selectRouteStatus,
} from './guidanceSelectors';

export const selectGuidanceActivity = createSelector(
  [
    (state: RootState) =>
      selectIsGuiding(state) ? selectGuidedTrip(state) : null,
    (state: RootState) =>
      selectRouteStatus(state) === 'onRoute'
        ? selectNextStep(state)
        : undefined,
    selectSharingActivity,
    selectTranslator,
  ],
  (trip, step, sharingActivity, t): BackgroundActivity | null => {
    if (trip === null) {
      return null;
    }
    return {
      usesLocation: true,
      notification: {
        id: 'guidance',
        channel: 'ongoing',
        title: step ? formatInstruction(step, t) : t('guidance.title'),
        // This notification replaces that of sharing, so it names the audience.
        body:
          sharingActivity?.notification.title ??
          t('guidance.navigatingTo', { name: trip.destinationName }),
        url: buildLink('guidance'),
        action: { name: 'endGuidance', resourceId: trip.source.id },
      },
    };
  }
);
