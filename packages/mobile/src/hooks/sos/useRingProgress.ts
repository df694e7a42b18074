// The progress of the SOS ring, animated on the UI thread.
import { useCallback } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

interface RingProgress {
  progress: SharedValue<number>;
  animateProgress(targetValue: number, durationMs: number): void;
}

export function useRingProgress(initialValue: number): RingProgress {
  const progress = useSharedValue(initialValue);
  const animateProgress = useCallback(
    (targetValue: number, durationMs: number) =>
      progress.set(
        withTiming(targetValue, {
          duration: durationMs,
          easing: Easing.linear,
          // Reduced motion would show a full ring before the hold is complete.
          reduceMotion: ReduceMotion.Never,
        })
      ),
    [progress]
  );
  return { progress, animateProgress };
}
