// The socket and HTTP transports of the browser, which fail while the phone is offline.

import axios, { AxiosError } from 'axios';

import type { Socket, SocketHandlers } from '../../src/services/device/types';
import type { FakeConnectivity } from '../fakes/FakeConnectivity';

// A browser sets no header on a handshake or an image request. The dev server
// converts the subprotocol and the cookie to an Authorization header.
export function openBrowserSocket(
  url: string,
  token: string,
  handlers: SocketHandlers
): Socket {
  document.cookie = `sawa_token=${token}; path=/users; samesite=strict`;
  const socket = new WebSocket(url, ['bearer', token]);
  socket.onmessage = event => handlers.onFrame(event.data);
  socket.onclose = event => handlers.onClose(event.code);
  return {
    sendFrame(frame) {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(frame);
      }
    },
    close: () => socket.close(),
  };
}

/** Call it before the app creates its axios client, which copies the defaults. */
export function bindBrowserNetwork(connectivity: FakeConnectivity): void {
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));

  const sendRequest = axios.getAdapter('xhr');
  axios.defaults.adapter = async config => {
    if (!connectivity.isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return sendRequest(config);
  };
}
