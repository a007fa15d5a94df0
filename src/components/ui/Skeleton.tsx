import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { MOTION } from '@/constants/tokens';
import { usePulse } from '@/hooks/usePulse';

type SkeletonProps = {
  /** The height in dp of each card that is loading. */
  height: number;
  count?: number;
  /** The number of placeholder rows in each card. */
  rowCount?: number;
};

export function Skeleton({ height, count = 1, rowCount = 0 }: SkeletonProps): ReactElement {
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
            className="justify-around rounded-card border border-border bg-card"
            style={{ height }}
          >
            {Array.from({ length: rowCount }, (_, rowIndex) => (
              <PlaceholderRow key={rowIndex} />
            ))}
          </View>
        ))}
      </View>
    </Animated.View>
  );
}

function PlaceholderRow(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-3.5">
      <View className="h-10 w-10 rounded-tile bg-muted-soft" />
      <View className="gap-2">
        <View className="h-3.5 w-28 rounded-full bg-muted-soft" />
        <View className="h-2.5 w-44 rounded-full bg-muted-soft" />
      </View>
    </View>
  );
}
