// Reads the user's own open shares.
import { createSelector } from '@reduxjs/toolkit';
import {
  generatedApi,
  type OwnShareResponse,
} from '../../services/api/generatedApi';
import { selectIsForeground } from '../connection/connectionSlice';
import type { RootState } from '../types';

export const selectOwnSharesQuery =
  generatedApi.endpoints.listOwnShares.select();

export const selectOpenShares = createSelector(
  [
    (state: RootState) => selectOwnSharesQuery(state).data,
    (state: RootState) => state.sharing.stops,
    (state: RootState) => state.sharing.audienceChanges,
  ],
  (shares = [], stops, audienceChanges) =>
    shares
      .filter(share => !stops.some(stop => stop.shareId === share.id))
      .map((share): OwnShareResponse => {
        const { audienceUsers } =
          audienceChanges.find(({ shareId }) => shareId === share.id) ?? share;
        return {
          ...share,
          audienceUsers,
          audience: audienceUsers.map(({ id }) => id),
        };
      })
);

/** The open shares that this phone started, and therefore sends fixes for. */
export const selectSendingShares = createSelector([selectOpenShares], shares =>
  shares.filter(share => share.isSendingDevice)
);

export function selectOutingShare(
  state: RootState,
  outingId: string
): OwnShareResponse | undefined {
  return selectOpenShares(state).find(share => share.outingId === outingId);
}

export function selectHasUnconfirmedStop(state: RootState): boolean {
  return state.sharing.stops.some(stop => !stop.isConfirmed);
}

export function selectHasUnconfirmedChange(state: RootState): boolean {
  return (
    selectHasUnconfirmedStop(state) || state.sharing.audienceChanges.length > 0
  );
}

export function selectIsSharingPaused(state: RootState): boolean {
  const status =
    state.permissions[
      selectIsForeground(state) ? 'location' : 'backgroundLocation'
    ];
  return (
    selectSendingShares(state).length > 0 &&
    status !== undefined &&
    status !== 'granted'
  );
}

export function selectIsSendingFixes(state: RootState): boolean {
  return selectSendingShares(state).length > 0 && !selectIsSharingPaused(state);
}

/** Until the server knows of a stop or a new audience, it would show an upload to the old one. */
export function selectCanUploadLocation(state: RootState): boolean {
  return selectIsSendingFixes(state) && !selectHasUnconfirmedChange(state);
}
