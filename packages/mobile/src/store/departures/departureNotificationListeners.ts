// Schedules each departure reminder with the system, which shows it even if the app is closed.

import { buildLink } from '../../config/links';
import type { DepartureReminder } from '../../helpers/outings/departureReminder';
import {
  getServerTimeMs,
  selectClockOffsetMs,
  selectIsForeground,
} from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import {
  selectFormatters,
  selectTranslator,
} from '../preferences/preferenceSelectors';
import { reminderComputed, reminderRemoved } from './departuresSlice';

function buildNotificationId(outingId: string): string {
  return `departure-${outingId}`;
}

export function startDepartureNotificationListeners(
  context: ListenerContext
): void {
  const { getState } = context;
  const { localNotifications } = context.device;

  async function scheduleReminder({
    request,
    departureTimeMs,
    notificationTimeMs,
  }: DepartureReminder): Promise<void> {
    const state = getState();
    if (
      departureTimeMs === null ||
      notificationTimeMs === null ||
      notificationTimeMs <= getServerTimeMs(state)
    ) {
      return;
    }
    const t = selectTranslator(state);
    const { formatClockTime } = selectFormatters(state);
    await localNotifications.scheduleNotification(
      {
        id: buildNotificationId(request.outingId),
        channel: 'updates',
        title: t('outings.departure.leaveBy', {
          time: formatClockTime(departureTimeMs),
        }),
        body: t('outings.departure.notificationBody', {
          title: request.title,
          time: formatClockTime(request.startAt),
        }),
        url: buildLink('outings', request.outingId),
      },
      new Date(notificationTimeMs - selectClockOffsetMs(state))
    );
  }

  function rescheduleReminders(): Promise<unknown> {
    return Promise.all(
      Object.values(getState().departures.reminders.entities).map(
        scheduleReminder
      )
    );
  }

  context.onAction(reminderComputed.match, ({ payload }) =>
    scheduleReminder(payload)
  );
  context.onAction(reminderRemoved.match, ({ payload: outingId }) =>
    localNotifications.cancelNotification(buildNotificationId(outingId))
  );
  // The user may have allowed exact alarms in the system's settings.
  context.watchState(selectIsForeground, rescheduleReminders);
  context.watchState(selectFormatters, rescheduleReminders);
  context.watchState(selectClockOffsetMs, rescheduleReminders);
  context.watchState(
    state => state.permissions.notifications,
    rescheduleReminders
  );
}
