import type { ReactElement } from 'react';

import { PERMISSION_TEXTS } from '@/components/health/permissionText';
import { PERMISSION_KEYS } from '@/domain/permissions';

import { useSimulator } from '../simulator/SimulatorContext';
import { RowGroup } from './RowGroup';
import { ToggleRow } from './ToggleRow';

export function PermissionToggles(): ReactElement {
  const { device } = useSimulator();

  return (
    <RowGroup>
      {PERMISSION_KEYS.map((key) => (
        <ToggleRow
          key={key}
          title={PERMISSION_TEXTS[key].title}
          value={device.permissions.statuses[key]}
          onChange={(isGranted) => device.setPermission(key, isGranted)}
        />
      ))}
    </RowGroup>
  );
}
