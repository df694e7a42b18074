// How notifications reach the app. An entry point injects the implementation.
import type { NotificationResponse } from '../api/generatedApi';
import type { Unsubscribe } from '../device/types';
import type { RealtimeClient } from '../realtime/RealtimeClient';

export type PushMessage = NotificationResponse;

export interface PushService {
  /** Receives the signed-in user's messages until the result is called. */
  register(): Unsubscribe;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Delivers `message` to this phone's listeners. */
  send(message: PushMessage): void;
}

export type PushServiceFactory = (realtime: RealtimeClient) => PushService;
