import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Fill, ICON_SIZES, type Tone } from '@/constants/tokens';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { SOFT_BACKGROUND_CLASSES } from './softBackgrounds';

const SIZE_CLASSES = { medium: 'h-10 w-10', large: 'h-12 w-12' };

type IconTileProps = {
  icon: IconName;
  tone?: Tone;
  /** Draws a white icon on this gradient instead of using `tone`. */
  fill?: Fill;
  size?: keyof typeof SIZE_CLASSES;
};

export function IconTile({
  icon,
  tone = 'accent',
  fill,
  size = 'medium',
}: IconTileProps): ReactElement {
  const tileClass = `items-center justify-center rounded-tile ${SIZE_CLASSES[size]}`;

  if (fill) {
    return (
      <Gradient fill={fill} className={tileClass}>
        <Icon name={icon} tone="onFill" size={ICON_SIZES[size]} />
      </Gradient>
    );
  }
  return (
    <View className={`${tileClass} ${SOFT_BACKGROUND_CLASSES[tone]}`}>
      <Icon name={icon} tone={tone} size={ICON_SIZES[size]} />
    </View>
  );
}
