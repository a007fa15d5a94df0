import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  glass: 'border-border bg-card',
  highlighted: 'border-accent-border bg-card',
  selected: 'border-primary-bright bg-accent-soft',
  floating: 'border-border bg-floating',
};

type CardProps = Omit<ViewProps, 'style'> & {
  /** `floating` is opaque, for use above a map. */
  variant?: keyof typeof VARIANT_CLASSES;
  /** Makes the whole card a button, which must not contain another control. */
  onPress?: () => void;
};

/** Has no padding, because a ListRow has its own. Other content sets it with `className`. */
export function Card({
  variant = 'glass',
  onPress,
  className = '',
  ...viewProps
}: CardProps): ReactElement {
  const style = { boxShadow: useTheme().shadows.card };
  const cardClass = `rounded-card border ${VARIANT_CLASSES[variant]} ${className}`;

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} className={cardClass} style={style} {...viewProps} />
    );
  }
  return <View className={cardClass} style={style} {...viewProps} />;
}
