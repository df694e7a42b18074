// React Native's WebSocket, which can set a header on the handshake.

import type { Socket, SocketHandlers } from './types';

export function openSocket(
  url: string,
  token: string,
  handlers: SocketHandlers
): Socket {
  const socket = new WebSocket(url, undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
  socket.onmessage = event => handlers.onFrame(event.data);
  socket.onclose = event => handlers.onClose(event.code);

  return {
    sendFrame(frame) {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(frame);
      }
    },

    close() {
      socket.onmessage = null;
      // Android ignores close() during the handshake, and then opens the socket.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
}
