// Applies position events, and forgets a position once its share is gone.
import { generatedApi } from '../../services/api/generatedApi';
import type { ListenerContext } from '../listenerContext';
import { selectVisibleShares } from './positionSelectors';
import { positionReceived, visibleSharesChanged } from './positionsSlice';

export function startPositionListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;

  context.watchState(selectVisibleShares, shares =>
    dispatch(visibleSharesChanged(shares))
  );

  context.onServerEvent('position', ({ position }) => {
    dispatch(positionReceived(position));
    const hasResumed = selectVisibleShares(getState()).some(
      share =>
        share.user.id === position.userId && share.sharingStatus === 'paused'
    );
    if (hasResumed) {
      dispatch(generatedApi.util.invalidateTags(['outings', 'positions']));
    }
  });
}
