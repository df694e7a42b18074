// Records the phone's state for crash reports. A breadcrumb holds fixed words only, never a user's data.
import { selectIsLocationNeeded } from '../background/backgroundActivities';
import { selectIsForeground } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { selectSessionPhase } from '../session/sessionSelectors';
import type { RootState } from '../types';

const BREADCRUMB_SELECTORS: ((state: RootState) => string)[] = [
  state => `Session: ${selectSessionPhase(state)}`,
  state => `Socket: ${state.connection.socketStatus}`,
  state => `Foreground: ${selectIsForeground(state)}`,
  state => `Location watcher: ${selectIsLocationNeeded(state)}`,
];

export function startBreadcrumbListeners({
  device,
  watchState,
}: ListenerContext): void {
  for (const selectBreadcrumb of BREADCRUMB_SELECTORS) {
    watchState(selectBreadcrumb, device.crashReporter.logBreadcrumb);
  }
}
