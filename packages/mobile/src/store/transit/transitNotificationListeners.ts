// Keeps the lock-screen notification current, and sounds the get-off and disruption alerts.

import { createSerialQueue } from '../../helpers/serialQueue';
import { getAlightingStop } from '../../helpers/transit/progress';
import type { TransitSummary } from '../../helpers/transit/instructions';
import type { ListenerContext } from '../listenerContext';
import { presentNotification } from '../notifications/presentNotification';
import { selectTranslator } from '../preferences/preferenceSelectors';
import type { RootState } from '../types';
import {
  selectTransitActivity,
  TRANSIT_LINK,
  TRANSIT_NOTIFICATION_ID,
} from './transitActivity';
import {
  selectIsProgressEstimated,
  selectTransitProgress,
  selectTransitSummary,
} from './transitSelectors';

const ALERT_NOTIFICATION_ID = 'transit-alert';

function selectLegKey(state: RootState): string {
  return `${state.transit.trip?.id} ${selectTransitProgress(state).legIndex}`;
}

function selectStopAlertKey({ transit }: RootState): string {
  return `${transit.trip?.id} ${transit.alertedLegIndex}`;
}

function selectDisruptionKey(state: RootState): string {
  const { alertedLegIndex, trip } = state.transit;
  return `${trip?.id} ${alertedLegIndex} ${selectTransitProgress(state).disruption}`;
}

function describeStopAlert(state: RootState): TransitSummary | null {
  const { alertedLegIndex, trip } = state.transit;
  const ride =
    alertedLegIndex === null ? undefined : trip?.legs[alertedLegIndex];
  if (ride?.kind !== 'ride') {
    return null;
  }
  const t = selectTranslator(state);
  return {
    title: t('transit.alertTitle', { stopName: getAlightingStop(ride).name }),
    body: t(
      selectIsProgressEstimated(state)
        ? 'transit.estimatedAlertBody'
        : 'transit.alertBody'
    ),
  };
}

function describeDisruption(state: RootState): TransitSummary | null {
  return selectTransitProgress(state).disruption && selectTransitSummary(state);
}

export function startTransitNotificationListeners(
  context: ListenerContext
): void {
  const { dispatch, getState } = context;
  const { foregroundService, localNotifications } = context.device;
  /** A removal must not overtake the display of an alert. */
  const enqueue = createSerialQueue();

  function alertOncePerKey(
    selectKey: (state: RootState) => string,
    describeAlert: (state: RootState) => TransitSummary | null
  ): void {
    // The stored state had its alert before the restart.
    const alertedKeys = new Set([selectKey(getState())]);
    context.watchState(selectKey, async key => {
      const summary = describeAlert(getState());
      if (summary && !alertedKeys.has(key)) {
        alertedKeys.add(key);
        await enqueue(() =>
          dispatch(
            presentNotification({
              ...summary,
              id: ALERT_NOTIFICATION_ID,
              channel: 'stopAlerts',
              url: TRANSIT_LINK,
            })
          )
        );
      }
    });
  }

  context.watchState(selectLegKey, () =>
    enqueue(() => localNotifications.cancelNotification(ALERT_NOTIFICATION_ID))
  );
  alertOncePerKey(selectStopAlertKey, describeStopAlert);
  alertOncePerKey(selectDisruptionKey, describeDisruption);

  // On Android, the foreground service shows this notification.
  if (!foregroundService.isSupported) {
    context.watchState(selectTransitActivity, activity =>
      activity
        ? localNotifications.displayNotification(activity.notification)
        : localNotifications.cancelNotification(TRANSIT_NOTIFICATION_ID)
    );
  }
}
