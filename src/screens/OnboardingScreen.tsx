import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function OnboardingScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Sotto" subtitle="Quiet where it matters" />
    </Screen>
  );
}
