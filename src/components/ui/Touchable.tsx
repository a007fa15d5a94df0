import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

// NativeWind discards a style function on Android, so the type excludes it.
type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control. It dims while pressed; the caller sets a size of at least 48 dp. */
export function Touchable({
  role = 'button',
  className = '',
  ...pressableProps
}: TouchableProps): ReactElement {
  return <Pressable role={role} className={`active:opacity-70 ${className}`} {...pressableProps} />;
}
