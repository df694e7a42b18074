// Tracks a user's action of several steps: whether it is running, and how it failed.
import { useCallback, useRef, useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { isApiError } from '../../services/api/apiError';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Never rejects, and ignores a call while an earlier one is running. */
  run(...args: Args): Promise<void>;
  isRunning: boolean;
  error: unknown;
  clearError(): void;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => unknown
): AsyncAction<Args> {
  const { crashReporter } = useDevice();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>();
  const clearError = useCallback(() => setError(undefined), []);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    clearError();
    try {
      await action(...args);
    } catch (actionError) {
      setError(actionError);
      if (!isApiError(actionError)) {
        crashReporter.recordError(actionError as Error);
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error, clearError };
}
