// Decides when the socket connects, and mirrors the network, the app's visibility and the server's clock.
import type { ListenerContext } from '../listenerContext';
import { signedOut } from '../session/sessionSlice';
import { selectSessionPhase } from '../session/sessionSelectors';
import {
  clockOffsetMeasured,
  foregroundChanged,
  networkChanged,
  socketStatusChanged,
} from './connectionSlice';

export function startConnectionListeners(context: ListenerContext): void {
  const { addCleanup, device, dispatch, getState, realtime } = context;

  function resetSocket(): void {
    const { token } = getState().session;
    dispatch(socketStatusChanged('connecting'));
    if (token === null) {
      realtime.disconnect();
    } else {
      realtime.connect(token);
    }
  }

  function measureClockOffset({ serverTime }: { serverTime: string }): void {
    dispatch(clockOffsetMeasured(Date.parse(serverTime) - Date.now()));
  }

  // A socket that opened before a parent's approval stays restricted, so approval reopens it.
  context.watchState(
    state =>
      `${state.session.token} ${selectSessionPhase(state) === 'pendingApproval'}`,
    resetSocket
  );
  addCleanup(() => realtime.disconnect());

  context.onServerEvent('pong', measureClockOffset);
  context.onServerEvent('ready', event => {
    measureClockOffset(event);
    dispatch(socketStatusChanged('ready'));
  });
  addCleanup(
    realtime.watchDisconnections(reason =>
      dispatch(
        reason === 'lost'
          ? socketStatusChanged('lost')
          : signedOut({ isRevoked: true })
      )
    )
  );

  addCleanup(
    device.connectivity.watchConnectivity(hasNetwork => {
      dispatch(networkChanged(hasNetwork));
      realtime.verifyConnection();
    })
  );

  dispatch(foregroundChanged(device.appLifecycle.isForeground()));
  addCleanup(
    device.appLifecycle.watchForeground(isForeground => {
      dispatch(foregroundChanged(isForeground));
      if (isForeground) {
        realtime.verifyConnection();
      }
    })
  );
}
