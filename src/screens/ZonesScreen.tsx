import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ZonesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Zones" subtitle="Places where your phone switches" />
    </Screen>
  );
}
