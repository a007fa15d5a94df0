import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** Shows the back button. */
  onBack?: () => void;
  action?: ReactNode;
};

export function ScreenHeader({ title, subtitle, onBack, action }: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pb-1 pt-2">
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" tone="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action ? <View className="max-w-[53%]">{action}</View> : null}
    </View>
  );
}
