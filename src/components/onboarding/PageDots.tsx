import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

const DOT_WIDTH = 8;
const SELECTED_DOT_WIDTH = 26;

type PageDotsProps = {
  pageCount: number;
  pageIndex: number;
  /** The scroll offset in pages. */
  pageOffset: SharedValue<number>;
};

export function PageDots({ pageCount, pageIndex, pageOffset }: PageDotsProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={`Step ${pageIndex + 1} of ${pageCount}`}
      className="flex-row justify-center gap-1.5 pb-3"
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <Dot key={index} index={index} pageOffset={pageOffset} />
      ))}
    </View>
  );
}

type DotProps = { index: number; pageOffset: SharedValue<number> };

function Dot({ index, pageOffset }: DotProps): ReactElement {
  const dotStyle = useAnimatedStyle(() => {
    const distance = Math.min(Math.abs(pageOffset.get() - index), 1);
    return {
      width: interpolate(distance, [0, 1], [SELECTED_DOT_WIDTH, DOT_WIDTH]),
      opacity: interpolate(distance, [0, 1], [1, 0.3]),
    };
  });

  return (
    <Animated.View style={dotStyle}>
      <View className="h-2 rounded-full bg-accent" />
    </Animated.View>
  );
}
