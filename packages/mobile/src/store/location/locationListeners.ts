// Runs the app's one location watcher, only while a background activity needs it.
import { SECOND_MS } from '../../config/time';
import type { Unsubscribe } from '../../services/device/types';
import { selectIsLocationNeeded } from '../background/backgroundActivities';
import { selectIsForeground } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { checkPermissions } from '../permissions/permissionsSlice';
import { fixReceived, refreshOwnFix } from './locationSlice';

/** iOS reports nothing while stationary, so a silent watcher is polled. */
const FIX_POLL_INTERVAL_MS = 10 * SECOND_MS;

export function startLocationListeners(context: ListenerContext): void {
  const { device, dispatch, getState } = context;
  let stopWatching: Unsubscribe | undefined;
  let hasWatcherFailed = false;
  let lastReceiptTimeMs = 0;

  function startWatching(): Unsubscribe {
    return device.geolocation.watchLocation(
      fix => {
        hasWatcherFailed = false;
        dispatch(fixReceived(fix));
      },
      failure => {
        hasWatcherFailed = true;
        if (failure === 'permissionDenied') {
          dispatch(checkPermissions());
        }
      }
    );
  }

  function resetWatcher(): void {
    stopWatching?.();
    hasWatcherFailed = false;
    stopWatching = selectIsLocationNeeded(getState())
      ? startWatching()
      : undefined;
  }

  async function pollSilentWatcher(): Promise<void> {
    if (Date.now() - lastReceiptTimeMs <= FIX_POLL_INTERVAL_MS / 2) {
      return;
    }
    const fix = await dispatch(refreshOwnFix());
    // An Android watcher that started with location turned off never recovers.
    // In the background, iOS may refuse to start a new one.
    if (fix && hasWatcherFailed && selectIsForeground(getState())) {
      resetWatcher();
    }
  }

  context.watchState(selectIsLocationNeeded, resetWatcher);
  context.onAction(fixReceived.match, () => {
    lastReceiptTimeMs = Date.now();
  });
  context.repeatWhile(
    selectIsLocationNeeded,
    FIX_POLL_INTERVAL_MS,
    pollSilentWatcher
  );
  context.addCleanup(() => stopWatching?.());
}
