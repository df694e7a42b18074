// Restores the session at launch, and revokes its token after a sign-out.
import type { ListenerContext } from '../listenerContext';
import { selectSessionPhase } from './sessionSelectors';
import { restoreSession, revokeAbandonedToken } from './sessionThunks';

export function startSessionListeners(context: ListenerContext): void {
  context.dispatch(restoreSession());

  context.watchState(
    state =>
      selectSessionPhase(state) === 'signedOut' && state.connection.hasNetwork,
    canRevoke => canRevoke && context.dispatch(revokeAbandonedToken())
  );
}
