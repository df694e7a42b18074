// Runs Android's one foreground service, only while a background activity exists.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectIsForeground } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import {
  selectFirstActivity,
  selectIsLocationNeeded,
} from './backgroundActivities';

export function startBackgroundListeners(context: ListenerContext): void {
  const { foregroundService } = context.device;

  // Android refuses a start in the background, so a change of visibility starts it again.
  const selectServiceState = createSelector(
    [selectFirstActivity, selectIsLocationNeeded, selectIsForeground],
    (activity, usesLocation) =>
      activity && { notification: activity.notification, usesLocation },
    { memoize: lruMemoize }
  );

  context.watchState(selectServiceState, service =>
    service
      ? foregroundService.startService(service.notification, {
          usesLocation: service.usesLocation,
        })
      : foregroundService.stopService()
  );
}
