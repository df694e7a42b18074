// The two subscription primitives that the fakes share.

import type { Unsubscribe } from '../../src/services/device/types';

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  readonly subscribe = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}

/** `subscribe` and `getValue` are bound, as useSyncExternalStore requires. */
export class ObservableValue<Value> {
  private readonly changes = new Emitter<Value>();

  constructor(private value: Value) {}

  readonly subscribe = this.changes.subscribe;

  readonly getValue = (): Value => this.value;

  setValue(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.changes.emit(value);
    }
  }
}
