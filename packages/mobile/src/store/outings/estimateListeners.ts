// Writes each new arrival estimate into the cached outings and shares.
import { findParticipant } from '../../helpers/outings/participants';
import { generatedApi } from '../../services/api/generatedApi';
import type { ListenerContext } from '../listenerContext';
import { selectOuting, selectOutingsQuery } from './outingSelectors';

const { invalidateTags, updateQueryData } = generatedApi.util;

export function startEstimateListeners({
  dispatch,
  getState,
  onServerEvent,
}: ListenerContext): void {
  onServerEvent('eta', ({ outingId, userId, etaSeconds, etaUpdatedAt }) => {
    const estimate = { etaSeconds, etaUpdatedAt };
    const cachedOuting = selectOuting(getState(), outingId);
    const isLive =
      cachedOuting &&
      findParticipant(cachedOuting, userId)?.sharingStatus === 'live';
    // A response that is still on its way may predate this estimate.
    if (!isLive || selectOutingsQuery(getState()).isLoading) {
      dispatch(invalidateTags(['outings', 'positions']));
      return;
    }
    dispatch(
      updateQueryData('listOutings', undefined, outings => {
        const outing = outings.find(({ id }) => id === outingId);
        Object.assign(
          (outing && findParticipant(outing, userId)) ?? {},
          estimate
        );
      })
    );
    dispatch(
      updateQueryData('listVisibleShares', undefined, shares => {
        const share = shares.find(
          ({ user, trip }) => user.id === userId && trip?.outingId === outingId
        );
        Object.assign(share?.trip ?? {}, estimate);
      })
    );
  });
}
