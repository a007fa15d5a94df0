import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Fill, FILLS } from '@/constants/tokens';

type GradientProps = ViewProps & { fill?: Fill };

/** A View with a diagonal gradient background. Its content takes the `onFill` tone. */
export function Gradient({
  fill = 'primary',
  className = '',
  children,
  ...viewProps
}: GradientProps): ReactElement {
  return (
    <View className={`overflow-hidden ${className}`} {...viewProps}>
      <LinearGradient
        colors={FILLS[fill].gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
