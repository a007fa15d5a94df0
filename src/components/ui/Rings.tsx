import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { type Fill, FILLS, MOTION } from '@/constants/tokens';
import { usePulse } from '@/hooks/usePulse';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

type RingsProps = {
  icon: IconName;
  /** The diameter of the outer ring in dp. */
  size: number;
  fill?: Fill;
  isPulsing?: boolean;
};

export function Rings({
  icon,
  size,
  fill = 'primary',
  isPulsing = false,
}: RingsProps): ReactElement {
  const { stroke, area } = FILLS[fill];
  const radius = size / 2;
  const discSize = size * 0.42;
  const ringProps = { cx: radius, cy: radius, stroke, fill: stroke };
  const pulse = usePulse(MOTION.ringPulseDurationMs, isPulsing);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(pulse.get(), [0, 1], [1, 1.06]) }],
  }));

  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <Svg width={size} height={size}>
          <Circle
            {...ringProps}
            r={radius - 1}
            fillOpacity={0.04}
            strokeOpacity={0.45}
            strokeDasharray="3 2.5"
          />
          <Circle {...ringProps} r={radius * 0.79} fillOpacity={0.09} strokeOpacity={0.22} />
          <Circle {...ringProps} r={radius * 0.6} fillOpacity={0.17} strokeOpacity={0.3} />
        </Svg>
      </Animated.View>
      <Gradient
        fill={fill}
        className="items-center justify-center rounded-full"
        style={{
          width: discSize,
          height: discSize,
          boxShadow: `0 0 ${size / 6}px ${size / 20}px ${area}`,
        }}
      >
        <Icon name={icon} tone="onFill" size={Math.round(discSize * 0.46)} />
      </Gradient>
    </View>
  );
}
