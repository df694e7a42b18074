// A value that notifies its subscribers when it changes.

import { createEmitter } from '../../src/helpers/emitter';

/** `subscribe` and `getValue` are bound, as useSyncExternalStore requires. */
export class ObservableValue<Value> {
  private readonly changes = createEmitter<Value>();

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
