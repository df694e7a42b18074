// Builds the app's state and long-lived services from what an entry point injects.
import './polyfills';
import { createHttpClient } from './services/api/httpClient';
import type { DeviceServices } from './services/device/types';
import type { PushServiceFactory } from './services/push/pushService';
import { RealtimeClient } from './services/realtime/RealtimeClient';
import { createStore } from './store/createStore';
import { startListeners } from './store/listeners';
import { signedOut } from './store/session/sessionSlice';
import type { AppStore, StoreServices } from './store/types';

interface ApplicationOptions {
  apiUrl: string;
  device: DeviceServices;
  createPushService: PushServiceFactory;
}

export interface Application {
  store: AppStore;
  device: DeviceServices;
  /** Stops the socket, the timers and every device subscription. */
  dispose(): void;
}

/** Runs without a view too, so notification actions work from a cold start. */
export function createApplication({
  apiUrl,
  device,
  createPushService,
}: ApplicationOptions): Application {
  const realtime = new RealtimeClient(
    `${apiUrl.replace(/^http/, 'ws')}/socket`,
    device.openSocket
  );
  const services: StoreServices = {
    device,
    realtime,
    push: createPushService(realtime),
    httpClient: createHttpClient({
      apiUrl,
      getToken: () => store.getState().session.token,
      onUnauthenticated: () => store.dispatch(signedOut({ isRevoked: true })),
    }),
  };
  const store: AppStore = createStore(services);
  return { store, device, dispose: startListeners(store, services) };
}
