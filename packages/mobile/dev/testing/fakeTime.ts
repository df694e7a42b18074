// Jest's fake timers, and advancing them while React is rendering.

import { act } from '@testing-library/react-native';

/** A Monday, at noon in the machine's time zone. */
const DEFAULT_START_TIME = new Date(2030, 5, 3, 12);

export function installFakeTimers(startTime = DEFAULT_START_TIME): void {
  jest.useFakeTimers({
    now: startTime,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
}

/** Runs the timers that fall due, and the promises and renders that follow from them. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
