// Records each notification, whether the socket or `send` delivers it, and can replay them.

import type { Unsubscribe } from '../../src/services/device/types';
import type {
  PushMessage,
  PushService,
} from '../../src/services/push/pushService';
import { createSocketPushService } from '../../src/services/push/socketPushService';
import type { RealtimeClient } from '../../src/services/realtime/RealtimeClient';
import { createEmitter } from '../../src/helpers/emitter';

export class FakePushService implements PushService {
  readonly messages: PushMessage[] = [];
  isRegistered = false;
  private readonly deliveries = createEmitter<PushMessage>();
  private socketService?: PushService;

  /** The `createPushService` option of `createApplication`. */
  readonly attachSocket = (realtime: RealtimeClient): PushService => {
    this.socketService = createSocketPushService(realtime);
    this.socketService.onMessage(message => this.send(message));
    return this;
  };

  register(): Unsubscribe {
    const unregisterSocket = this.socketService?.register();
    this.isRegistered = true;
    return () => {
      unregisterSocket?.();
      this.isRegistered = false;
    };
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.deliveries.subscribe(listener);
  }

  send(message: PushMessage): void {
    this.messages.push(message);
    this.deliveries.emit(message);
  }

  replayMessages(): void {
    this.messages.forEach(message => this.deliveries.emit(message));
  }
}
