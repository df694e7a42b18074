// Writes each new arrival estimate into the cached outings and shares, and ends the user's own on Stop sharing.
import { findParticipant } from '../../helpers/outings/participants';
import {
  generatedApi,
  type ParticipantResponse,
} from '../../services/api/generatedApi';
import type { ListenerContext } from '../listenerContext';
import { selectUserId } from '../session/sessionSelectors';
import { selectOwnSharesQuery } from '../sharing/sharingSelectors';
import { shareStopped } from '../sharing/sharingSlice';
import { selectOuting, selectOutingsQuery } from './outingSelectors';

const { invalidateTags, updateQueryData } = generatedApi.util;

export function startEstimateListeners({
  dispatch,
  getState,
  onAction,
  onServerEvent,
}: ListenerContext): void {
  function updateParticipant(
    outingId: string,
    userId: string,
    changes: Partial<ParticipantResponse>
  ): void {
    dispatch(
      updateQueryData('listOutings', undefined, outings => {
        const outing = outings.find(({ id }) => id === outingId);
        Object.assign(
          (outing && findParticipant(outing, userId)) ?? {},
          changes
        );
      })
    );
  }

  onAction(shareStopped.match, ({ payload: shareId }) => {
    const userId = selectUserId(getState());
    const outingId = selectOwnSharesQuery(getState()).data?.find(
      ({ id }) => id === shareId
    )?.outingId;
    if (outingId && userId) {
      updateParticipant(outingId, userId, { sharingStatus: 'ended' });
    }
  });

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
    updateParticipant(outingId, userId, estimate);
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
