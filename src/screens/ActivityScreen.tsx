import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ActivityScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Activity" subtitle="What Sotto did, and why" />
    </Screen>
  );
}
