import type { ReactElement, ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { MODE_ICONS } from '@/constants/modeIcons';
import { MODE_LABELS } from '@/domain/ringerMode';

import { useSimulator } from '../simulator/SimulatorContext';

/** Shows the fake ringer itself, independently of what the app reports. */
export function RingerRow({ trailing }: { trailing?: ReactNode }): ReactElement {
  const { ringerMode, isDndEnabled } = useSimulator().device;

  return (
    <ListRow
      leading={<IconTile icon={MODE_ICONS[ringerMode]} fill={ringerMode} />}
      title={`Ringer: ${MODE_LABELS[ringerMode]}`}
      subtitle={`Do Not Disturb is ${isDndEnabled ? 'on' : 'off'}.`}
      trailing={trailing}
    />
  );
}
