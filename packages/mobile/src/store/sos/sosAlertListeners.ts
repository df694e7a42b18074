// Opens a received SOS, and removes its notification once it is answered.
import { buildLink } from '../../config/links';
import { isAwaitingAcknowledgement } from '../../helpers/sos/sosEvents';
import type { SosResponse } from '../../services/api/generatedApi';
import { linkReceived } from '../links/linksSlice';
import type { ListenerContext } from '../listenerContext';
import { selectUserId } from '../session/sessionSelectors';
import { buildSosNotificationId } from './describeSosNotification';
import { selectIsSosCountingDown, selectSosEvents } from './sosSelectors';

export function startSosAlertListeners(context: ListenerContext): void {
  const { device, dispatch, getState } = context;
  let unacknowledgedIds: string[] = [];

  function handleSosEvents(sosEvents: SosResponse[] = []): Promise<unknown> {
    const userId = selectUserId(getState());
    const previousIds = unacknowledgedIds;
    unacknowledgedIds = sosEvents
      .filter(sos => userId && isAwaitingAcknowledgement(sos, userId))
      .map(sos => sos.id);

    const newId = unacknowledgedIds.find(id => !previousIds.includes(id));
    // The alert would cover the Cancel button of the user's own countdown.
    if (newId && !selectIsSosCountingDown(getState())) {
      dispatch(linkReceived(buildLink('sos', newId)));
    }

    const knownIds = new Set([...previousIds, ...sosEvents.map(sos => sos.id)]);
    return Promise.all(
      [...knownIds]
        .filter(id => !unacknowledgedIds.includes(id))
        .map(id =>
          device.localNotifications.cancelNotification(
            buildSosNotificationId(id)
          )
        )
    );
  }

  context.watchState(selectSosEvents, handleSosEvents);
}
