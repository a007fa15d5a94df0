import type { ReactElement } from 'react';

import type { TextTone } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  glass: 'border border-border bg-card',
  floating: 'border border-border bg-floating',
  plain: '',
};

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: TextTone;
  /** `floating` is opaque, for use above a map. */
  variant?: keyof typeof VARIANT_CLASSES;
};

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  variant = 'glass',
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-button ${VARIANT_CLASSES[variant]}`}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
