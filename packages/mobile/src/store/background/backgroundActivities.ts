// The activities that keep the app running on a locked phone.
import type { LocalNotification } from '../../services/device/notificationTypes';
import { selectGuidanceActivity } from '../guidance/guidanceActivity';
import { selectIsGranted } from '../permissions/permissionsSlice';
import { selectIsSessionActive } from '../session/sessionSelectors';
import { selectSharingActivity } from '../sharing/sharingActivity';
import {
  selectStayReachableActivity,
  selectUnsentSosActivity,
} from '../sos/sosActivities';
import { selectTransitActivity } from '../transit/transitActivity';
import type { RootState } from '../types';

export interface BackgroundActivity {
  usesLocation: boolean;
  /** What Android's foreground service shows while this activity is the first. */
  notification: LocalNotification;
}

/** In order of priority. Each is memoised, and returns null while inactive. */
const ACTIVITY_SELECTORS: ((state: RootState) => BackgroundActivity | null)[] =
  [
    selectUnsentSosActivity,
    selectTransitActivity,
    selectGuidanceActivity,
    selectSharingActivity,
    selectStayReachableActivity,
  ];

function listActivities(state: RootState): BackgroundActivity[] {
  if (!selectIsSessionActive(state)) {
    return [];
  }
  return ACTIVITY_SELECTORS.flatMap(select => select(state) ?? []);
}

export function selectFirstActivity(
  state: RootState
): BackgroundActivity | undefined {
  return listActivities(state)[0];
}

export function selectIsLocationNeeded(state: RootState): boolean {
  return (
    selectIsGranted(state, 'location') &&
    listActivities(state).some(activity => activity.usesLocation)
  );
}
