import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

const SIZE = 74;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

type ProgressRingProps = { count: number; totalCount: number; isSuccess: boolean };

export function ProgressRing({ count, totalCount, isSuccess }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View className="absolute inset-0" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.track} />
          {count > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={isSuccess ? colors.success : colors.primaryBright}
              strokeDasharray={[(CIRCUMFERENCE * count) / totalCount, CIRCUMFERENCE]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <Text variant="subheading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {count}/{totalCount}
      </Text>
    </View>
  );
}
