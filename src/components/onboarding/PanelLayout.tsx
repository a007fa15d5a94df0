import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { IllustrationCanvas } from './IllustrationCanvas';

type PanelLayoutProps = {
  title: string;
  message: string;
  /** The illustration. */
  children: ReactNode;
};

export function PanelLayout({ title, message, children }: PanelLayoutProps): ReactElement {
  return (
    <View className="grow items-center justify-evenly gap-4 px-gutter">
      <IllustrationCanvas>{children}</IllustrationCanvas>
      <View className="min-h-36 w-full max-w-dialog gap-3">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="lead" tone="muted" className="max-w-80 self-center text-center">
          {message}
        </Text>
      </View>
    </View>
  );
}
