import type { ReactElement } from 'react';

import { useSimulator } from '../simulator/SimulatorContext';
import { PermissionToggles } from './PermissionToggles';
import { RowGroup } from './RowGroup';
import { SettingRow } from './SettingRow';

export function AccessTab(): ReactElement {
  const { device } = useSimulator();

  return (
    <>
      <PermissionToggles />
      <RowGroup>
        <SettingRow
          title="Reset when unused"
          subtitle="Android may take the permissions back"
          fake={device.permissions}
          field="hasAutoRevoke"
        />
      </RowGroup>
    </>
  );
}
