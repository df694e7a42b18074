// Keeps the cached SOS list, and the offline copy of the user's own SOS, current.

import { isSosShareOpen } from '../../helpers/sos/sosEvents';
import type { PositionResponse } from '../../services/api/generatedApi';
import type { ListenerContext } from '../listenerContext';
import { refetchQueries } from '../queries/queryThunks';
import {
  selectActiveSosEvents,
  selectOwnActiveSos,
  selectSosEvents,
} from './sosSelectors';
import { activeSosChanged } from './sosSlice';
import { updateCachedSos } from './sosThunks';

export function startSosCacheListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;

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

  function updateOfflineCopy(): void {
    dispatch(activeSosChanged(selectOwnActiveSos(getState()) ?? null));
  }

  context.watchState(
    selectSosEvents,
    sosEvents => sosEvents && updateOfflineCopy()
  );
  context.onServerEvent('sos', () => dispatch(refetchQueries(['sos'])));
  context.onServerEvent('ack', () => dispatch(refetchQueries(['sos'])));
  context.onServerEvent('position', ({ position }) => attachPosition(position));
}
