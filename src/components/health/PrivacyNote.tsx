import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/tokens';

export function PrivacyNote(): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5 py-1">
      <Icon name="lock-closed" tone="muted" size={ICON_SIZES.small} />
      <Text variant="secondary" tone="muted" className="shrink">
        Your zones and contacts stay on this phone.
      </Text>
    </View>
  );
}
