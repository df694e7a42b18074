// Sends each change of audience until the server confirms it, one request at a time.

import { generatedApi } from '../../services/api/generatedApi';
import type { ListenerContext } from '../listenerContext';
import { retryPendingChanges } from '../pendingChangeRetries';
import { selectIsSessionActive } from '../session/sessionSelectors';
import { audienceChanged, audienceConfirmed } from './sharingSlice';
import { cacheOwnShare } from './sharingThunks';

export function startAudienceListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;
  let isSending = false;

  async function sendAudienceChanges(): Promise<void> {
    const [change] = getState().sharing.audienceChanges;
    if (isSending || !change) {
      return;
    }
    const audience = change.audienceUsers.map(({ id }) => id);
    isSending = true;
    const { data: share } = await dispatch(
      generatedApi.endpoints.updateShare.initiate(
        { shareId: change.shareId, shareUpdateRequest: { audience } },
        { track: false }
      )
    );
    isSending = false;
    if (share) {
      dispatch(cacheOwnShare(share));
      dispatch(audienceConfirmed(change));
      await sendAudienceChanges();
    }
  }

  context.onAction(audienceChanged.match, sendAudienceChanges);
  retryPendingChanges(
    context,
    state =>
      selectIsSessionActive(state) && state.sharing.audienceChanges.length > 0,
    sendAudienceChanges
  );
}
