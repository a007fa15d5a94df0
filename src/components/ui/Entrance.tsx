import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { MOTION } from '@/constants/tokens';

const MAX_STAGGER_INDEX = 6;

type EntranceProps = {
  children: ReactNode;
  /** The index among its siblings, which staggers the animation. */
  index?: number;
  style?: StyleProp<ViewStyle>;
};

/** Fades and scales its children in when it mounts. */
export function Entrance({ children, index = 0, style }: EntranceProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const delayMs = Math.min(index, MAX_STAGGER_INDEX) * MOTION.entranceStaggerMs;
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [MOTION.entranceScale, 1]) }],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: MOTION.entranceDurationMs })));
  }, [delayMs, progress]);

  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
