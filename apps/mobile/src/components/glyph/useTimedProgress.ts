import { useEffect, useState } from 'react';
import { Easing, ReduceMotion, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/**
 * Runs from 0 to 1 once, from the moment of mounting. With reduced motion it is 1 at once, unless
 * `reduceMotion` is `Never`, which suits a fade that moves nothing.
 */
export function useTimedProgress(
  durationMs: number,
  reduceMotion = ReduceMotion.System,
): SharedValue<number> {
  const progress = useSharedValue(0);
  const [config] = useState({ duration: durationMs, reduceMotion, easing: Easing.linear });
  useEffect(() => {
    progress.set(withTiming(1, config));
  }, [progress, config]);
  return progress;
}
