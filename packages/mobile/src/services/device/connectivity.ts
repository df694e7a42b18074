// Whether the phone has a network connection.

import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './types';

export function createConnectivity(): Connectivity {
  // On iOS, NetInfo otherwise polls a Google host for a value that is not used here.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    watchConnectivity(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that requests are attempted.
        const isOnline = isConnected ?? true;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
