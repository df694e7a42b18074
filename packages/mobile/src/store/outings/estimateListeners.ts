// Writes each new arrival estimate into the cached outings and shares, and ends the user's own on Stop sharing.
import { findParticipant } from '../../helpers/outings/participants';
import {
  generatedApi,
  type ParticipantResponse,
  type VisibleShareResponse,
} from '../../services/api/generatedApi';
import type { ListenerContext } from '../listenerContext';
import { selectVisibleSharesQuery } from '../positions/positionSelectors';
import { selectUserId } from '../session/sessionSelectors';
import { selectOwnSharesQuery } from '../sharing/sharingSelectors';
import { shareStopped } from '../sharing/sharingSlice';
import type { RootState } from '../types';
import { selectOuting, selectOutingsQuery } from './outingSelectors';

const { invalidateTags, updateQueryData } = generatedApi.util;

function findTripShare(
  shares: VisibleShareResponse[],
  outingId: string,
  userId: string
): VisibleShareResponse | undefined {
  return shares.find(
    ({ user, trip }) => user.id === userId && trip?.outingId === outingId
  );
}

/** False while a response is on its way, since it may predate a new estimate. */
function isTripCachedAsLive(
  state: RootState,
  outingId: string,
  userId: string
): boolean {
  const outing = selectOuting(state, outingId);
  if (outing) {
    const participant = findParticipant(outing, userId);
    return (
      participant?.sharingStatus === 'live' &&
      !selectOutingsQuery(state).isLoading
    );
  }
  // A viewer from a circle has the share, but not its outing.
  const { data: shares = [], isLoading } = selectVisibleSharesQuery(state);
  const share = findTripShare(shares, outingId, userId);
  return share?.sharingStatus === 'live' && !isLoading;
}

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
    if (!isTripCachedAsLive(getState(), outingId, userId)) {
      dispatch(invalidateTags(['outings', 'positions']));
      return;
    }
    updateParticipant(outingId, userId, estimate);
    dispatch(
      updateQueryData('listVisibleShares', undefined, shares => {
        const share = findTripShare(shares, outingId, userId);
        Object.assign(share?.trip ?? {}, estimate);
      })
    );
  });
}
