import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { MOTION } from '@/constants/tokens';

import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

type ToggleProps = {
  /** For screen readers; it is not displayed. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, MOTION.spring) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="h-touch w-touch justify-center"
    >
      <View className={`flex-row rounded-full p-[3px] ${value ? 'bg-primary' : 'bg-track'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full bg-on-fill" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
