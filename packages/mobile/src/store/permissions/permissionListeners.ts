// Checks the permissions at launch and whenever the app leaves or returns to the foreground.
import { selectIsForeground } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { checkPermissions } from './permissionsSlice';

export function startPermissionListeners({
  dispatch,
  watchState,
}: ListenerContext): void {
  watchState(selectIsForeground, () => dispatch(checkPermissions()));
}
