// Keeps the SOS list current, opens a received SOS, and removes its notification once it is answered.
import { buildLink } from '../../config/links';
import {
  isAwaitingAcknowledgement,
  isSosShareOpen,
} from '../../helpers/sos/sosEvents';
import type {
  PositionResponse,
  SosResponse,
} from '../../services/api/generatedApi';
import { linkReceived } from '../links/linksSlice';
import type { ListenerContext } from '../listenerContext';
import { refetchQueries } from '../queries/queryListeners';
import { selectUserId } from '../session/sessionSelectors';
import { buildSosNotificationId } from './describeSosNotification';
import {
  selectActiveSosEvents,
  selectIsSosCountingDown,
  selectSosEvents,
} from './sosSelectors';
import { updateCachedSos } from './sosThunks';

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

  function attachPosition({
    userId,
    lat,
    lng,
    accuracyM,
    at,
  }: PositionResponse): void {
    for (const sos of selectActiveSosEvents(getState())) {
      if (sos.userId === userId && isSosShareOpen(sos, Date.parse(at))) {
        dispatch(
          updateCachedSos(sos.id, cachedSos =>
            Object.assign(cachedSos, { lat, lng, accuracyM, locatedAt: at })
          )
        );
      }
    }
  }

  context.watchState(selectSosEvents, handleSosEvents);
  context.onServerEvent('sos', () => dispatch(refetchQueries(['sos'])));
  context.onServerEvent('ack', () => dispatch(refetchQueries(['sos'])));
  context.onServerEvent('position', ({ position }) => attachPosition(position));
}
