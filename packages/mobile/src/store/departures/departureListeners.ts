// Keeps a departure reminder for each accepted meet-up. It reads a fix only in the foreground.

import { MINUTE_MS } from '../../config/time';
import {
  isReminderOutdated,
  type DepartureRequest,
} from '../../helpers/outings/departureReminder';
import {
  getServerTimeMs,
  selectIsForeground,
  selectIsOffline,
} from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { selectOutingsQuery } from '../outings/outingSelectors';
import { selectIsGranted } from '../permissions/permissionsSlice';
import { selectIsSessionActive } from '../session/sessionSelectors';
import type { RootState } from '../types';
import {
  buildDepartureRequest,
  selectDepartureReminder,
  selectIsRequestCurrent,
} from './departureSelectors';
import { reminderRemoved } from './departuresSlice';
import { computeReminders } from './departureThunks';

const CHECK_INTERVAL_MS = MINUTE_MS;
/** Stays well below the routing rate limit and the 64 notifications that iOS schedules. */
const MAX_REMINDER_COUNT = 20;

function selectCanCompute(state: RootState): boolean {
  return (
    selectIsSessionActive(state) &&
    selectIsForeground(state) &&
    !selectIsOffline(state) &&
    selectIsGranted(state, 'location')
  );
}

function listDueRequests(state: RootState): DepartureRequest[] {
  const nowMs = getServerTimeMs(state);
  return (selectOutingsQuery(state).data ?? [])
    .filter(outing => Date.parse(outing.startAt) > nowMs)
    .flatMap(outing => buildDepartureRequest(state, outing) ?? [])
    .slice(0, MAX_REMINDER_COUNT)
    .filter(({ outingId }) => {
      const reminder = selectDepartureReminder(state, outingId);
      return !reminder || isReminderOutdated(reminder, nowMs);
    });
}

export function startDepartureListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;
  let isComputing = false;

  function removeObsoleteReminders(): void {
    for (const { request } of Object.values(
      getState().departures.reminders.entities
    )) {
      if (!selectIsRequestCurrent(getState(), request)) {
        dispatch(reminderRemoved(request.outingId));
      }
    }
  }

  async function refreshReminders(): Promise<void> {
    // Before the outings have loaded, every stored reminder would seem obsolete.
    if (selectOutingsQuery(getState()).data === undefined) {
      return;
    }
    removeObsoleteReminders();
    const requests = listDueRequests(getState());
    if (requests.length === 0 || isComputing || !selectCanCompute(getState())) {
      return;
    }
    isComputing = true;
    try {
      await dispatch(computeReminders(requests));
    } finally {
      isComputing = false;
    }
    // Covers the changes that were skipped while computing.
    await refreshReminders();
  }

  context.watchState(state => selectOutingsQuery(state).data, refreshReminders);
  context.watchState(state => state.departures.travelModes, refreshReminders);
  context.watchState(selectCanCompute, refreshReminders);
  context.repeatWhile(selectCanCompute, CHECK_INTERVAL_MS, refreshReminders);
}
