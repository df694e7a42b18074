// A foreground state that a test switches, and a count of restarts.

import type {
  AppLifecycle,
  Unsubscribe,
} from '../../src/services/device/types';
import { ObservableValue } from './ObservableValue';

export class FakeAppLifecycle implements AppLifecycle {
  readonly restartCount = new ObservableValue(0);
  private readonly foregroundState = new ObservableValue(true);

  isForeground(): boolean {
    return this.foregroundState.getValue();
  }

  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foregroundState.subscribe(listener);
  }

  readonly restartApp = (): void => {
    this.restartCount.setValue(this.restartCount.getValue() + 1);
  };

  setForeground(isForeground: boolean): void {
    this.foregroundState.setValue(isForeground);
  }
}
