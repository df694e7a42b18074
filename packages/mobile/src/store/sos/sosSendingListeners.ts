// Runs the cancel countdown, then retries an SOS and its end until the server confirms them.
import { SECOND_MS } from '../../config/time';
import { selectIsForeground } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { selectIsSessionActive } from '../session/sessionSelectors';
import type { AppThunk, RootState } from '../types';
import { selectIsSosCountingDown, selectQueuedSosId } from './sosSelectors';
import { SOS_COUNTDOWN_SECONDS, sosCountdownAdvanced } from './sosSlice';
import { sendQueuedSos, sendSosEnd } from './sosThunks';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** A new SOS goes before the end of an earlier one, which it replaces on the server. */
function selectNextRequest(
  state: RootState
): AppThunk<Promise<void>> | undefined {
  if (!selectIsSessionActive(state)) {
    return undefined;
  }
  const queuedSosId = selectQueuedSosId(state);
  const [unsentEnd] = state.sos.unsentEnds;
  return queuedSosId
    ? sendQueuedSos(queuedSosId)
    : unsentEnd && sendSosEnd(unsentEnd);
}

export function startSosSendingListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;
  let isSending = false;

  /** One at a time, so that a cancellation cannot overtake its SOS. */
  async function sendNextRequest(): Promise<void> {
    const request = selectNextRequest(getState());
    if (isSending || !request) {
      return;
    }
    isSending = true;
    try {
      await dispatch(request);
    } finally {
      isSending = false;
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
