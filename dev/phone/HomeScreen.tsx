import type { ReactElement } from 'react';

import { AppShell } from '@/components/app/AppShell';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';

import { useSimulator } from '../simulator/SimulatorContext';
import { Notifications } from './Notifications';
import { PhoneInsetsProvider } from './PhoneInsetsProvider';

/** What the display shows after the app was killed or the phone rebooted. */
export function HomeScreen(): ReactElement {
  const simulator = useSimulator();

  return (
    <AppShell InsetsProvider={PhoneInsetsProvider}>
      <Screen>
        <SectionLabel>Simulated home screen</SectionLabel>
        <Card>
          <Notifications />
        </Card>
        <EmptyState
          icon="apps"
          fill="neutral"
          title="Sotto is closed"
          message="Walk into a zone to see it work in the background."
          action={{ label: 'Open Sotto', onPress: () => simulator.launchApp() }}
        />
      </Screen>
    </AppShell>
  );
}
