// Sends messages over the socket, without a phone.

import { randomUUID } from 'crypto';
import { on, once } from 'events';

import WebSocket from 'ws';

import type { Account, DevApiClient } from '../../dev/api/DevApiClient';
import type { ClientEvent } from '../../src/services/api/generatedApi';

export async function createMessages(
  server: DevApiClient,
  sender: Account,
  conversationId: string,
  texts: string[]
): Promise<void> {
  const socket = new WebSocket(
    `${server.apiUrl.replace('http', 'ws')}/socket`,
    {
      headers: { Authorization: `Bearer ${sender.token}` },
    }
  );
  const sendEvent = (event: ClientEvent): void =>
    socket.send(JSON.stringify(event));
  await once(socket, 'open');

  for (const text of texts) {
    sendEvent({ type: 'message.send', id: randomUUID(), conversationId, text });
  }
  // The server handles a socket's frames in order, so the pong follows the last commit.
  sendEvent({ type: 'ping' });
  for await (const [frame] of on(socket, 'message')) {
    if (JSON.parse(frame).type === 'pong') {
      break;
    }
  }
  socket.close();
}
