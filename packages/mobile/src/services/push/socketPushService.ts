// Receives notifications over the socket, since the app has no push vendor.
import { createEmitter } from '../../helpers/emitter';
import type { RealtimeClient } from '../realtime/RealtimeClient';
import type { PushMessage, PushService } from './pushService';

export function createSocketPushService(realtime: RealtimeClient): PushService {
  const messages = createEmitter<PushMessage>();
  return {
    register: () =>
      realtime.watchEvents(event => {
        if (event.type === 'notification') {
          messages.emit(event.notification);
        }
      }),
    onMessage: messages.subscribe,
    send: messages.emit,
  };
}
