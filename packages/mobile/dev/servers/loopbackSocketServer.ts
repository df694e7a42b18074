// Serves a FakeSocketServer's script over real WebSocket connections on a free loopback port.

import { once } from 'events';
import type { AddressInfo } from 'net';
import { WebSocketServer } from 'ws';
import type { FakeSocketServer } from './FakeSocketServer';

interface LoopbackServer {
  port: number;
  stopServer(): void;
}

export async function startLoopbackServer(
  script: FakeSocketServer
): Promise<LoopbackServer> {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (client, { url = '', headers }) => {
    const token = headers.authorization?.replace('Bearer ', '') ?? '';
    const connection = script.openSocket(url, token, {
      onFrame: frame => client.send(frame),
      onClose: () => client.terminate(),
    });
    client.on('message', frame => connection.sendFrame(String(frame)));
    client.on('close', () => connection.close());
  });
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    stopServer: () => server.close(),
  };
}
