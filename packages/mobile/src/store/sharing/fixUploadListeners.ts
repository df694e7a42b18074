// Sends this phone's fixes while it has an open share.
import { SECOND_MS } from '../../config/time';
import type { LocationFix } from '../../helpers/geo';
import { getDestinationPoint } from '../../helpers/outings/participants';
import {
  buildFixRequest,
  isFixCurrent,
  isUploadDue,
} from '../../helpers/sharing/fixUpload';
import { generatedApi } from '../../services/api/generatedApi';
import { getServerTimeMs } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { fixReceived, refreshOwnFix } from '../location/locationSlice';
import {
  selectHasUnconfirmedStop,
  selectIsSendingFixes,
  selectSendingShares,
} from './sharingSelectors';

/** iOS reports nothing while stationary, so a silent watcher is polled. */
const FIX_POLL_INTERVAL_MS = 10 * SECOND_MS;

export function startFixUploadListeners(context: ListenerContext): void {
  const { dispatch, getState, realtime } = context;
  let lastUploadedFix: LocationFix | null = null;
  let lastReceiptTimeMs = 0;

  function uploadFixIfDue(fix: LocationFix): void {
    const state = getState();
    const serverTimeMs = getServerTimeMs(state);
    const shares = selectSendingShares(state).filter(
      share => Date.parse(share.endsAt) > serverTimeMs
    );
    const destinations = shares.flatMap(({ trip }) =>
      trip ? getDestinationPoint(trip) : []
    );
    // Until the server knows of a stop, it would show the fix to that share's audience.
    const canUpload =
      shares.length > 0 &&
      selectIsSendingFixes(state) &&
      !selectHasUnconfirmedStop(state);
    if (
      !canUpload ||
      !isFixCurrent(fix, Date.now(), serverTimeMs) ||
      !isUploadDue(fix, lastUploadedFix, destinations)
    ) {
      return;
    }
    lastUploadedFix = fix;
    const request = buildFixRequest(fix, serverTimeMs);
    const isSent = realtime.sendEvent({ type: 'position.update', ...request });
    if (!isSent && state.connection.hasNetwork) {
      dispatch(
        generatedApi.endpoints.updatePosition.initiate(request, {
          track: false,
        })
      );
    }
  }

  function uploadNextFixAtOnce(): void {
    lastUploadedFix = null;
  }

  context.onAction(fixReceived.match, ({ payload }) => {
    lastReceiptTimeMs = Date.now();
    uploadFixIfDue(payload);
  });
  context.onServerEvent('ready', uploadNextFixAtOnce);
  context.watchState(selectSendingShares, uploadNextFixAtOnce);
  context.watchState(selectIsSendingFixes, uploadNextFixAtOnce);
  context.repeatWhile(
    selectIsSendingFixes,
    FIX_POLL_INTERVAL_MS,
    () =>
      Date.now() - lastReceiptTimeMs > FIX_POLL_INTERVAL_MS / 2 &&
      dispatch(refreshOwnFix())
  );
  context.onServerEvent('refusal', ({ error }) => {
    if (error.code === 'share_closed') {
      dispatch(generatedApi.util.invalidateTags(['shares']));
    }
  });
}
