import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Fill } from '@/constants/tokens';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import type { Action } from './Action';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Rings } from './Rings';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  fill?: Fill;
  action?: Action;
  /** Shrinks the illustration, for use below other content. */
  isCompact?: boolean;
};

/** Grows to fill the free space of its parent, and centres its content there. */
export function EmptyState({
  icon,
  title,
  message,
  fill,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <View className="grow items-center justify-center gap-5 px-4 py-6">
      <Rings icon={icon} fill={fill} size={isCompact || hasLargeText ? 132 : 200} />
      <View className="max-w-full gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button label={action.label} onPress={action.onPress} className="min-w-44" />}
    </View>
  );
}
