import { useEffect } from 'react';
import {
  cancelAnimation,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Returns a value that oscillates between 0 and 1. It stays 0 when disabled or motion is reduced. */
export function usePulse(durationMs: number, isEnabled = true): SharedValue<number> {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isEnabled || isMotionReduced) return;
    progress.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
    return () => {
      cancelAnimation(progress);
      progress.set(0);
    };
  }, [durationMs, isEnabled, isMotionReduced, progress]);

  return progress;
}
