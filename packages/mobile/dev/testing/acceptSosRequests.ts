// Makes the in-memory server answer `POST /sos` with the id that the app generated.
import type { SosRequest } from '../../src/services/api/generatedApi';
import { buildSentSos } from '../factories/sos';
import type { TestApp } from './TestApp';

export function acceptSosRequests({ http }: TestApp): void {
  http.seedResponses({
    startSos: ({ body }) => {
      const sos = buildSentSos({ id: (body as SosRequest).id });
      http.seedResponses({ listSosEvents: [sos], listOwnShares: [sos.share] });
      return sos;
    },
  });
}
