import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';

import type { PhoneOptions } from '../simulator/createPhone';
import { useSimulator } from '../simulator/SimulatorContext';
import { ActionRow } from './ActionRow';
import { RowGroup } from './RowGroup';

type Preset = {
  icon: IconName;
  title: string;
  subtitle: string;
  actionLabel: string;
  options: PhoneOptions;
};

const PRESETS: Preset[] = [
  {
    icon: 'sparkles',
    title: 'Sample data',
    subtitle: 'Zones, contacts, history',
    actionLabel: 'Load',
    options: { data: 'sample', isOnboardingDone: true },
  },
  {
    icon: 'layers',
    title: '100 zones',
    subtitle: 'With the longest names',
    actionLabel: 'Load',
    options: { data: 'maximumZones', isOnboardingDone: true },
  },
  {
    icon: 'refresh',
    title: 'Empty app',
    subtitle: 'With all permissions',
    actionLabel: 'Reset',
    options: {},
  },
  {
    icon: 'download',
    title: 'Fresh install',
    subtitle: 'With no permissions',
    actionLabel: 'Reset',
    options: { hasPermissions: false },
  },
];

export function DataTab(): ReactElement {
  const simulator = useSimulator();

  return (
    <>
      <SectionLabel>Replace everything on this phone</SectionLabel>
      <RowGroup>
        {PRESETS.map(({ icon, options, ...text }) => (
          <ActionRow
            key={text.title}
            {...text}
            leading={<IconTile icon={icon} />}
            onAction={() => simulator.resetPhone(options)}
          />
        ))}
      </RowGroup>
    </>
  );
}
