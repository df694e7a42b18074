// Runs the app's one location watcher, only while a background activity needs it.
import type { Unsubscribe } from '../../services/device/types';
import { selectIsLocationNeeded } from '../background/backgroundActivities';
import type { ListenerContext } from '../listenerContext';
import { checkPermissions } from '../permissions/permissionsSlice';
import { fixReceived } from './locationSlice';

export function startLocationListeners(context: ListenerContext): void {
  const { device, dispatch } = context;
  let stopWatching: Unsubscribe | undefined;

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
  context.addCleanup(() => stopWatching?.());
}
