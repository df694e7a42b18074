// Sends, acknowledges and ends an SOS.
import { buildSosLocation } from '../../helpers/sos/sosEvents';
import {
  hasErrorCode,
  isTransientError,
  type ApiError,
} from '../../services/api/apiError';
import {
  generatedApi,
  type SosResponse,
} from '../../services/api/generatedApi';
import { getServerTimeMs } from '../connection/connectionSlice';
import { selectOwnFix } from '../location/locationSlice';
import { selectOpenShares } from '../sharing/sharingSelectors';
import { shareStopped } from '../sharing/sharingSlice';
import type { AppThunk } from '../types';
import {
  selectQueuedSosId,
  selectSosEvents,
  selectUnsentSos,
} from './sosSelectors';
import {
  sosAttemptFailed,
  sosEndQueued,
  sosEndSent,
  sosSent,
  type UnsentSosEnd,
} from './sosSlice';

const { endpoints, util } = generatedApi;

function prependIfAbsent<Item extends { id: string }>(
  item: Item,
  items: Item[] = []
): Item[] {
  return items.some(({ id }) => id === item.id) ? items : [item, ...items];
}

export function updateCachedSos(
  sosId: string,
  update: (sos: SosResponse) => void
): AppThunk {
  return dispatch =>
    dispatch(
      util.updateQueryData('listSosEvents', undefined, sosEvents =>
        sosEvents.filter(({ id }) => id === sosId).forEach(update)
      )
    );
}

/** Makes one attempt, with the latest fix if there is one. It never waits for a fix. */
export function sendQueuedSos(sosId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    // A fix that the server refused must not block the SOS.
    const fix = hasErrorCode(selectUnsentSos(state)?.error, 'invalid_input')
      ? null
      : selectOwnFix(state);
    const location =
      fix && buildSosLocation(fix, Date.now(), getServerTimeMs(state));
    const { data, error } = await dispatch(
      endpoints.startSos.initiate({ id: sosId, location }, { track: false })
    );
    if (!data) {
      dispatch(sosAttemptFailed({ sosId, error: error as ApiError }));
    } else if (selectQueuedSosId(getState()) === sosId) {
      const { share, ...sos } = data;
      // The share is cached first: Android would not restart a foreground service that stopped in between.
      dispatch(
        util.upsertQueryEntries([
          {
            endpointName: 'listOwnShares',
            arg: undefined,
            value: prependIfAbsent(share, selectOpenShares(getState())),
          },
          {
            endpointName: 'listSosEvents',
            arg: undefined,
            value: prependIfAbsent(sos, selectSosEvents(getState())),
          },
        ])
      );
      dispatch(sosSent(sosId));
    }
  };
}

/** Stops sharing at once, offline too, and queues the end. */
export function resolveOwnSos(sos: SosResponse): AppThunk {
  return dispatch => {
    dispatch(sosEndQueued({ sosId: sos.id, state: 'resolved' }));
    dispatch(shareStopped(sos.shareId));
  };
}

export function sendSosEnd({
  sosId,
  state,
}: UnsentSosEnd): AppThunk<Promise<void>> {
  return async dispatch => {
    const { error } = await dispatch(
      endpoints.endSos.initiate(
        { sosId, sosEndRequest: { state } },
        { track: false }
      )
    );
    if (!error || !isTransientError(error)) {
      dispatch(updateCachedSos(sosId, sos => Object.assign(sos, { state })));
      dispatch(sosEndSent(sosId));
    }
  };
}

/** Rejects with an ApiError. */
export function acknowledgeSos(sosId: string): AppThunk<Promise<unknown>> {
  return dispatch =>
    dispatch(
      endpoints.acknowledgeSos.initiate(sosId, { track: false })
    ).unwrap();
}
