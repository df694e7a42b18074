// Serves the bundled preview on a free port.

import { once } from 'events';
import { createServer } from 'http';
import type { AddressInfo } from 'net';
import { createFileMiddleware, STATIC_FILES } from '../../dev/staticFiles';
import { PREVIEW_BUNDLE_PATH } from './bundlePreview';

interface PreviewServer {
  port: number;
  stopServer(): void;
}

export async function startPreviewServer(): Promise<PreviewServer> {
  const serveFile = createFileMiddleware({
    ...STATIC_FILES,
    '/dev/index.bundle': PREVIEW_BUNDLE_PATH,
  });
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end())
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    stopServer: () => server.close().closeAllConnections(),
  };
}
