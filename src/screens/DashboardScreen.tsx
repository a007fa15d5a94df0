import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function DashboardScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Sotto" subtitle="No zones to watch yet" />
    </Screen>
  );
}
