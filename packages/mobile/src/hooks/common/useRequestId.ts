// Client-generated ids that make a repeated request a replay.
import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';

interface RequestIds {
  /** Returns the previous id for the same `payload`, and a new one for a changed payload. */
  getRequestId(payload: unknown): string;
  /** Call after a success, if the same payload can be sent again on purpose. */
  resetRequestId(): void;
}

export function useRequestId(): RequestIds {
  const lastRequest = useRef<{ id: string; payloadJson: string }>(null);
  return {
    getRequestId(payload) {
      const payloadJson = JSON.stringify(payload);
      if (lastRequest.current?.payloadJson !== payloadJson) {
        lastRequest.current = { id: generateUuid(), payloadJson };
      }
      return lastRequest.current.id;
    },
    resetRequestId() {
      lastRequest.current = null;
    },
  };
}
