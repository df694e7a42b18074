// Runs asynchronous operations one at a time, in the order of the calls.

type SerialQueue = <Result>(
  operation: () => Promise<Result>
) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let previousResult: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = previousResult.then(operation, operation);
    previousResult = result;
    return result;
  };
}
