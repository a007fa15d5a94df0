import type { ReactElement } from 'react';

import { useSimulator } from '../simulator/SimulatorContext';
import { ToggleRow } from './ToggleRow';

type SettingRowProps<Field extends string> = {
  title: string;
  subtitle?: string;
  fake: Record<NoInfer<Field>, boolean>;
  field: Field;
};

/** Toggles a boolean field of a fake, for a setting whose change Android does not broadcast. */
export function SettingRow<Field extends string>({
  fake,
  field,
  ...text
}: SettingRowProps<Field>): ReactElement {
  const simulator = useSimulator();
  const handleChange = (value: boolean) =>
    simulator.changeSetting(() => Object.assign(fake, { [field]: value }));

  return <ToggleRow {...text} value={fake[field]} onChange={handleChange} />;
}
