// The foreground state, and restarting the app.

import { AppState } from 'react-native';
import Restart from 'react-native-restart';
import type { AppLifecycle } from './types';

// iOS reports `inactive` under a system dialog, while the app is still visible.
function isForegroundState(state: string | null | undefined): boolean {
  return state !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),

  watchForeground(listener) {
    let isForeground = appLifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      if (isForegroundState(state) !== isForeground) {
        isForeground = isForegroundState(state);
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },

  restartApp: () => Restart.restart(),
};
