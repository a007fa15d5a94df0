import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routes';

export function WifiZoneEditorScreen({
  navigation,
}: RootScreenProps<'WifiZoneEditor'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader
        title="Wi-Fi zone"
        subtitle="Switches when you connect"
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
