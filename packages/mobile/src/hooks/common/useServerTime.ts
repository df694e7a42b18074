// The current time by the server's clock.
import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '../../config/time';
import { selectClockOffsetMs } from '../../store/connection/connectionSlice';
import { useAppSelector } from '../../store/hooks';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Returns Unix milliseconds, and re-renders the caller every `REFRESH_INTERVAL_MS`. */
export function useServerTime(): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0
  );

  useEffect(() => {
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return Date.now() + clockOffsetMs;
}
