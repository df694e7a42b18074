// The current time by the server's clock.
import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '../../config/time';
import { selectClockOffsetMs } from '../../store/connection/connectionSlice';
import { useAppSelector } from '../../store/hooks';

const DEFAULT_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Returns Unix milliseconds, and re-renders the caller every `refreshIntervalMs`. */
export function useServerTime(
  refreshIntervalMs: number = DEFAULT_REFRESH_INTERVAL_MS
): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0
  );

  useEffect(() => {
    const timer = setInterval(forceRender, refreshIntervalMs);
    return () => clearInterval(timer);
  }, [refreshIntervalMs]);

  return Date.now() + clockOffsetMs;
}
