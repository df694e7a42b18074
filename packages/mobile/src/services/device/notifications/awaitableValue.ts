// A replaceable value whose readers wait while it is unset.

export interface AwaitableValue<Value> {
  waitForValue(): Promise<Value>;
  setValue(value: Value | null): void;
}

export function createAwaitableValue<Value>(): AwaitableValue<Value> {
  let currentValue: Value | null = null;
  const pendingReaders: ((value: Value) => void)[] = [];

  return {
    waitForValue: async () =>
      currentValue ?? new Promise(resolve => pendingReaders.push(resolve)),

    setValue(value) {
      currentValue = value;
      if (value !== null) {
        pendingReaders.splice(0).forEach(resolve => resolve(value));
      }
    },
  };
}
