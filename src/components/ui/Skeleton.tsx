import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { MOTION } from '@/constants/tokens';
import { usePulse } from '@/hooks/usePulse';

type SkeletonProps = {
  /** The height in dp of each card that is loading. */
  height: number;
  count?: number;
};

export function Skeleton({ height, count = 1 }: SkeletonProps): ReactElement {
  const pulse = usePulse(MOTION.skeletonPulseDurationMs);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pulse.get(), [0, 1], [0.9, 0.45]),
  }));

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label="Loading" className="gap-stack">
        {Array.from({ length: count }, (_, index) => (
          <View
            key={index}
            className="rounded-card border border-border bg-card"
            style={{ height }}
          />
        ))}
      </View>
    </Animated.View>
  );
}
