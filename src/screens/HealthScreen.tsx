import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routes';

export function HealthScreen({ navigation }: RootScreenProps<'Health'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Health" subtitle="What Sotto needs to work" onBack={navigation.goBack} />
    </Screen>
  );
}
