// Routes axios to the in-memory HTTP server through its own fetch adapter, which keeps its timeout.

import axios from 'axios';
import type { FakeHttpServer } from '../servers/FakeHttpServer';

export const TEST_API_URL = 'http://api.test';

/** Call it before the axios client is created, since a client copies the defaults. */
export function routeRequestsTo(
  httpServer: FakeHttpServer,
  isOnline: () => boolean = () => true
): void {
  axios.defaults.adapter = 'fetch';
  axios.defaults.env = {
    async fetch(request) {
      if (!isOnline()) {
        throw new TypeError('fetch failed');
      }
      return httpServer.handleRequest(request as Request);
    },
  };
}
