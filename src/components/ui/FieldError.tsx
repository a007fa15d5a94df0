import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ICON_SIZES } from '@/constants/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;

  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" tone="danger" size={ICON_SIZES.small} />
      <Text
        role="alert"
        accessibilityLiveRegion="polite"
        variant="secondary"
        weight="bold"
        tone="danger"
        className="flex-1"
      >
        {message}
      </Text>
    </View>
  );
}
