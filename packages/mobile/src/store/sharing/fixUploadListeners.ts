// Sends this phone's fixes while it has an open share.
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
import { fixReceived } from '../location/locationSlice';
import {
  selectCanUploadLocation,
  selectIsSendingFixes,
  selectSendingShares,
} from './sharingSelectors';

export function startFixUploadListeners(context: ListenerContext): void {
  const { dispatch, getState, realtime } = context;
  let lastUploadedFix: LocationFix | null = null;

  function uploadFixIfDue(fix: LocationFix): void {
    const state = getState();
    const serverTimeMs = getServerTimeMs(state);
    const shares = selectSendingShares(state).filter(
      share => Date.parse(share.endsAt) > serverTimeMs
    );
    const destinations = shares.flatMap(({ trip }) =>
      trip ? getDestinationPoint(trip) : []
    );
    if (
      shares.length === 0 ||
      !selectCanUploadLocation(state) ||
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

  context.onAction(fixReceived.match, ({ payload }) => uploadFixIfDue(payload));
  context.onServerEvent('ready', uploadNextFixAtOnce);
  context.watchState(selectSendingShares, uploadNextFixAtOnce);
  context.watchState(selectIsSendingFixes, uploadNextFixAtOnce);
  context.onServerEvent('refusal', ({ error }) => {
    if (error.code === 'share_closed') {
      dispatch(generatedApi.util.invalidateTags(['shares']));
    }
  });
}
