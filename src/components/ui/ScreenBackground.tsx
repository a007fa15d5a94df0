import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

/** Fills its parent with the background colour and its two glows. */
export function ScreenBackground(): ReactElement {
  const { colors } = useTheme();
  const topGlowId = useId();
  const bottomGlowId = useId();

  return (
    <View aria-hidden className="absolute inset-0 bg-background">
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={topGlowId} cx={0} cy={20} r={370} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.glowTop} />
            <Stop offset={1} stopColor={colors.glowTop} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient
            id={bottomGlowId}
            cx={400}
            cy={690}
            r={340}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={colors.glowBottom} />
            <Stop offset={1} stopColor={colors.glowBottom} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={390} height={844} fill={`url(#${topGlowId})`} />
        <Rect width={390} height={844} fill={`url(#${bottomGlowId})`} />
      </Svg>
    </View>
  );
}
