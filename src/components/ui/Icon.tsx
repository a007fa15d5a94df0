import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { ICON_SIZES, type TextTone } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

export type IconName = IoniconsIconName | 'vibrate';

type IconProps = { name: IconName; size?: number; tone?: TextTone };

/** Hidden from screen readers: the adjacent text or the enclosing control carries the label. */
export function Icon({ name, size = ICON_SIZES.medium, tone = 'accent' }: IconProps): ReactElement {
  const color = useTheme().colors[tone];

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {name === 'vibrate' ? (
        <VibrateIcon size={size} color={color} />
      ) : (
        <Ionicons name={name} size={size} color={color} />
      )}
    </View>
  );
}

function VibrateIcon({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Rect x={7.5} y={3.5} width={9} height={17} rx={2.4} fill={color} />
      <Path
        d="M4.6 8v8M1.6 10.2v3.6M19.4 8v8M22.4 10.2v3.6"
        stroke={color}
        strokeWidth={1.7}
        strokeLinecap="round"
      />
    </Svg>
  );
}
