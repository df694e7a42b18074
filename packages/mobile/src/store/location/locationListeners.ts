// Runs the app's one location watcher, only while a background activity needs it.
import { SECOND_MS } from '../../config/time';
import type { Unsubscribe } from '../../services/device/types';
import { selectIsLocationNeeded } from '../background/backgroundActivities';
import type { ListenerContext } from '../listenerContext';
import { checkPermissions } from '../permissions/permissionsSlice';
import { fixReceived, refreshOwnFix } from './locationSlice';

/** iOS reports nothing while stationary, so a silent watcher is polled. */
const FIX_POLL_INTERVAL_MS = 10 * SECOND_MS;

export function startLocationListeners(context: ListenerContext): void {
  const { device, dispatch } = context;
  let stopWatching: Unsubscribe | undefined;
  let lastReceiptTimeMs = 0;

  function startWatching(): Unsubscribe {
    return device.geolocation.watchLocation(
      fix => dispatch(fixReceived(fix)),
      failure => failure === 'permissionDenied' && dispatch(checkPermissions())
    );
  }

  context.watchState(selectIsLocationNeeded, isNeeded => {
    stopWatching?.();
    stopWatching = isNeeded ? startWatching() : undefined;
  });
  context.onAction(fixReceived.match, () => {
    lastReceiptTimeMs = Date.now();
  });
  context.repeatWhile(
    selectIsLocationNeeded,
    FIX_POLL_INTERVAL_MS,
    () =>
      Date.now() - lastReceiptTimeMs > FIX_POLL_INTERVAL_MS / 2 &&
      dispatch(refreshOwnFix())
  );
  context.addCleanup(() => stopWatching?.());
}
