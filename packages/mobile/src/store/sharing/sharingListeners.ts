// Tells the server when the user stops a share or the phone has to pause it.
import { buildLink } from '../../config/links';
import { generatedApi } from '../../services/api/generatedApi';
import type { ListenerContext } from '../listenerContext';
import { presentNotification } from '../notifications/presentNotification';
import { retryPendingChanges } from '../pendingChangeRetries';
import { selectTranslator } from '../preferences/preferenceSelectors';
import { selectIsSessionActive } from '../session/sessionSelectors';
import {
  selectHasUnconfirmedStop,
  selectIsSharingPaused,
  selectSendingShares,
} from './sharingSelectors';
import { shareStopped } from './sharingSlice';

const PAUSE_NOTIFICATION_ID = 'sharing-paused';

const { pauseShare, stopShare } = generatedApi.endpoints;

export function startSharingListeners(context: ListenerContext): void {
  const { device, dispatch, getState } = context;

  function sendUnconfirmedStops(): void {
    for (const { shareId, isConfirmed } of getState().sharing.stops) {
      if (!isConfirmed) {
        dispatch(stopShare.initiate(shareId, { track: false }));
      }
    }
  }

  function announcePause(): Promise<boolean> {
    for (const share of selectSendingShares(getState())) {
      dispatch(pauseShare.initiate(share.id, { track: false }));
    }
    const t = selectTranslator(getState());
    return dispatch(
      presentNotification({
        id: PAUSE_NOTIFICATION_ID,
        channel: 'updates',
        title: t('sharing.paused'),
        body: t('sharing.pausedWarning'),
        url: buildLink('shares'),
      })
    );
  }

  context.onAction(shareStopped.match, sendUnconfirmedStops);
  retryPendingChanges(
    context,
    state => selectIsSessionActive(state) && selectHasUnconfirmedStop(state),
    sendUnconfirmedStops
  );

  context.watchState(selectIsSharingPaused, isPaused =>
    isPaused
      ? announcePause()
      : device.localNotifications.cancelNotification(PAUSE_NOTIFICATION_ID)
  );
}
