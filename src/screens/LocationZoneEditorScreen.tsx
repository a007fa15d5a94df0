import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routes';

export function LocationZoneEditorScreen({
  navigation,
}: RootScreenProps<'LocationZoneEditor'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="New zone" subtitle="A circle on the map" onBack={navigation.goBack} />
    </Screen>
  );
}
