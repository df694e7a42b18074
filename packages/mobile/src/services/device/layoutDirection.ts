// Switches between left-to-right and right-to-left, which takes a restart.

import { I18nManager } from 'react-native';
import { appLifecycle } from './appLifecycle';
import type { LayoutDirection } from './types';

// Android writes the setting asynchronously, and a restart kills the process.
const RESTART_DELAY_MS = 500;

export const layoutDirection: LayoutDirection = {
  applyDirection(isRightToLeft) {
    // Without allowRTL(false), a phone set to Arabic would mirror English.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    if (I18nManager.isRTL !== isRightToLeft) {
      setTimeout(appLifecycle.restartApp, RESTART_DELAY_MS);
    }
  },
};
