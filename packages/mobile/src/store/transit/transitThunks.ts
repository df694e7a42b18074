// The ways in which a rider leaves a transit trip early.

import { generatedApi } from '../../services/api/generatedApi';
import { selectOutingShare } from '../sharing/sharingSelectors';
import { shareStopped } from '../sharing/sharingSlice';
import type { AppThunk } from '../types';
import { selectTransitTrip } from './transitSelectors';
import { transitTripEnded } from './transitSlice';

/** Rejects with an ApiError. An open share keeps its audience and its end. */
export function switchToWalking(outingId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const share = selectOutingShare(getState(), outingId);
    if (share) {
      await dispatch(
        generatedApi.endpoints.switchToWalking.initiate(share.id, {
          track: false,
        })
      ).unwrap();
    }
    const trip = selectTransitTrip(getState());
    if (trip?.outingId === outingId) {
      dispatch(transitTripEnded(trip.id));
    }
  };
}

/** Stops its share too, since a rider who ends a trip expects to be seen no longer. */
export function endTransitTrip(tripId: string): AppThunk {
  return (dispatch, getState) => {
    const trip = selectTransitTrip(getState());
    const share =
      trip?.id === tripId && selectOutingShare(getState(), trip.outingId);
    if (share) {
      dispatch(shareStopped(share.id));
    }
    dispatch(transitTripEnded(tripId));
  };
}
