// When a change that the server has not confirmed is sent again.
import { SECOND_MS } from '../config/time';
import type { ListenerContext } from './listenerContext';
import type { RootState } from './types';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Calls `sendChanges` on each connection, and periodically while `selectShouldRetry` holds. */
export function retryPendingChanges(
  context: ListenerContext,
  selectShouldRetry: (state: RootState) => boolean,
  sendChanges: () => unknown
): void {
  context.onServerEvent('ready', sendChanges);
  context.repeatWhile(selectShouldRetry, RETRY_INTERVAL_MS, sendChanges);
}
