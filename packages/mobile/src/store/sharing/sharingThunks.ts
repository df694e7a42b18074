// Starts and extends the user's shares.
import { MINUTE_MS } from '../../config/time';
import type { SharingWindow } from '../../helpers/sharing/sharingWindow';
import {
  generatedApi,
  type HomeTripRequest,
  type OwnShareResponse,
  type TripStartRequest,
} from '../../services/api/generatedApi';
import type { AppThunk } from '../types';
import { selectOpenShares } from './sharingSelectors';

interface Trip extends Omit<TripStartRequest, 'shareMode' | 'customMinutes'> {
  sharingWindow: SharingWindow;
}

export const SHARE_EXTENSION_MINUTES = 15;

const { endpoints, util } = generatedApi;

/** Lets GPS start and screens update without waiting for the list of shares to be refetched. */
export function cacheOwnShare(share: OwnShareResponse): AppThunk {
  return dispatch => {
    if (share.stoppedAt === null) {
      dispatch(
        util.updateQueryData('listOwnShares', undefined, shares => {
          const index = shares.findIndex(
            ({ outingId }) => outingId === share.outingId
          );
          shares[index === -1 ? shares.length : index] = share;
        })
      );
    }
  };
}

/** Rejects with an ApiError. */
export function startTrip({
  sharingWindow,
  ...trip
}: Trip): AppThunk<Promise<void>> {
  const { shareMode, customMinutes } = sharingWindow;
  const request = {
    ...trip,
    shareMode,
    customMinutes: shareMode === 'custom' ? customMinutes : null,
  };
  return async dispatch => {
    const share = await dispatch(
      endpoints.startTrip.initiate(request, { track: false })
    ).unwrap();
    dispatch(cacheOwnShare(share));
  };
}

/** Rejects with an ApiError. */
export function startHomeTrip(
  request: HomeTripRequest
): AppThunk<Promise<void>> {
  return async dispatch => {
    const share = await dispatch(
      endpoints.startHomeTrip.initiate(request, { track: false })
    ).unwrap();
    dispatch(cacheOwnShare(share));
  };
}

/** Rejects with an ApiError. */
export function extendShare(shareId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const share = selectOpenShares(getState()).find(({ id }) => id === shareId);
    if (!share) {
      throw { code: 'share_closed', params: {} };
    }
    const endTimeMs =
      Date.parse(share.endsAt) + SHARE_EXTENSION_MINUTES * MINUTE_MS;
    const shareUpdateRequest = { endsAt: new Date(endTimeMs).toISOString() };
    const extendedShare = await dispatch(
      endpoints.updateShare.initiate(
        { shareId, shareUpdateRequest },
        { track: false }
      )
    ).unwrap();
    dispatch(cacheOwnShare(extendedShare));
  };
}
