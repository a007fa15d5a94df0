import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/tokens';
import { getInitial } from '@/domain/contact';

export function ContactAvatar({ name }: { name: string }): ReactElement {
  const initial = getInitial(name);

  return (
    <View aria-hidden className="h-12 w-12 items-center justify-center rounded-tile bg-accent-soft">
      {initial ? (
        <Text variant="subheading" tone="accent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {initial}
        </Text>
      ) : (
        <Icon name="person" />
      )}
    </View>
  );
}
