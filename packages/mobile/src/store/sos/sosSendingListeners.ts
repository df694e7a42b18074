// Runs the cancel countdown, then retries an SOS and its end until the server confirms them.
import { SECOND_MS } from '../../config/time';
import { selectIsForeground } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { selectIsSessionActive } from '../session/sessionSelectors';
import type { AppThunk, RootState } from '../types';
import { selectIsSosCountingDown, selectQueuedSosId } from './sosSelectors';
import { SOS_COUNTDOWN_SECONDS, sosCountdownAdvanced } from './sosSlice';
import { sendQueuedSos, sendSosEnd } from './sosThunks';

interface PendingRequest {
  sosId: string;
  thunk: AppThunk<Promise<void>>;
}

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** A new SOS goes before the end of an earlier one, which it replaces on the server. */
function selectNextRequest(state: RootState): PendingRequest | undefined {
  if (!selectIsSessionActive(state)) {
    return undefined;
  }
  const sosId = selectQueuedSosId(state);
  if (sosId) {
    return { sosId, thunk: sendQueuedSos(sosId) };
  }
  const [end] = state.sos.unsentEnds;
  return end && { sosId: end.sosId, thunk: sendSosEnd(end) };
}

export function startSosSendingListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;
  /** One request at a time per SOS, so that a cancellation cannot overtake its SOS. */
  const inFlightSosIds = new Set<string>();

  async function sendNextRequest(): Promise<void> {
    const request = selectNextRequest(getState());
    if (!request || inFlightSosIds.has(request.sosId)) {
      return;
    }
    inFlightSosIds.add(request.sosId);
    try {
      await dispatch(request.thunk);
    } finally {
      inFlightSosIds.delete(request.sosId);
    }
  }

  context.repeatWhile(selectIsSosCountingDown, SECOND_MS, () =>
    dispatch(sosCountdownAdvanced({ seconds: 1 }))
  );
  // A phone that is locked during the countdown may suspend the app before it ends.
  context.watchState(
    selectIsForeground,
    isForeground =>
      !isForeground &&
      dispatch(sosCountdownAdvanced({ seconds: SOS_COUNTDOWN_SECONDS }))
  );

  context.watchState(selectQueuedSosId, sendNextRequest);
  context.watchState(state => state.sos.unsentEnds, sendNextRequest);
  context.watchState(selectIsSessionActive, sendNextRequest);
  context.watchState(state => state.connection.hasNetwork, sendNextRequest);
  context.repeatWhile(
    state => selectNextRequest(state) !== undefined,
    RETRY_INTERVAL_MS,
    sendNextRequest
  );
}
