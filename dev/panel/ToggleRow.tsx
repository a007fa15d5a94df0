import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';

import { useSimulator } from '../simulator/SimulatorContext';

type ToggleRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
};

export function ToggleRow({ title, subtitle, value, onChange }: ToggleRowProps): ReactElement {
  const simulator = useSimulator();
  const handleChange = (isOn: boolean) => simulator.runAction(() => onChange(isOn));

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Toggle label={title} value={value} onChange={handleChange} />}
    />
  );
}
