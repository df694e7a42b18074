// Writes changes to storage at once, where redux-persist's own timer would be too late.

import { isAction, type UnknownAction } from '@reduxjs/toolkit';
import { FLUSH } from 'redux-persist';
import { selectIsForeground } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { signedOut } from '../session/sessionSlice';

function canChangeState(action: unknown): action is UnknownAction {
  return isAction(action) && action.type !== FLUSH;
}

export function startStorageListeners(
  { getState, onAction }: ListenerContext,
  flushStorage: () => Promise<unknown>
): void {
  // In the background, timers stop with the last activity, and the process can then be killed.
  onAction(
    canChangeState,
    () => !selectIsForeground(getState()) && flushStorage()
  );
  // An interrupted sign-out must leave nothing for the next user.
  onAction(signedOut.match, flushStorage);
}
