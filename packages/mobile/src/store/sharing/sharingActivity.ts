// Describes location sharing as a background activity.
import { createSelector } from '@reduxjs/toolkit';
import { buildLink } from '../../config/links';
import {
  describeAudience,
  describeShareEnd,
} from '../../helpers/sharing/shareSummary';
import type { BackgroundActivity } from '../background/backgroundActivities';
import {
  selectFormatters,
  selectTranslator,
} from '../preferences/preferenceSelectors';
import { selectIsSendingFixes, selectSendingShares } from './sharingSelectors';

export const selectSharingActivity = createSelector(
  [
    selectIsSendingFixes,
    selectSendingShares,
    selectTranslator,
    selectFormatters,
  ],
  (isSendingFixes, shares, t, formatters): BackgroundActivity | null => {
    if (!isSendingFixes) {
      return null;
    }
    // With several shares, or an SOS, the button would be ambiguous.
    const tripShare =
      shares.length === 1 && shares[0]?.trip ? shares[0] : undefined;
    return {
      usesLocation: true,
      notification: {
        id: 'sharing',
        channel: 'ongoing',
        title: describeAudience(shares, t, formatters),
        body: describeShareEnd(shares, t, formatters),
        url: buildLink('shares'),
        action: tripShare && { name: 'stopSharing', resourceId: tripShare.id },
      },
    };
  }
);
