// A network connection that a test switches off and on.

import type {
  Connectivity,
  SocketFactory,
  Unsubscribe,
} from '../../src/services/device/types';
import { ObservableValue } from './ObservableValue';

export const ABNORMAL_CLOSE_CODE = 1006;

export class FakeConnectivity implements Connectivity {
  private readonly onlineState: ObservableValue<boolean>;

  constructor(isOnline = true) {
    this.onlineState = new ObservableValue(isOnline);
  }

  get isOnline(): boolean {
    return this.onlineState.getValue();
  }

  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.onlineState.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.onlineState.setValue(isOnline);
  }

  /** Returns a factory whose sockets close, or fail to open, while offline. */
  wrapSocketFactory(openSocket: SocketFactory): SocketFactory {
    return (url, token, handlers) => {
      if (!this.isOnline) {
        Promise.resolve().then(() => handlers.onClose(ABNORMAL_CLOSE_CODE));
        return { sendFrame() {}, close() {} };
      }
      const unsubscribe = this.onlineState.subscribe(() => socket.close());
      const socket = openSocket(url, token, {
        onFrame: frame => handlers.onFrame(frame),
        onClose(code) {
          unsubscribe();
          handlers.onClose(code);
        },
      });
      return socket;
    };
  }
}
