import { memo, type ReactElement, useCallback } from 'react';

import { AppLoader } from '@/AppLoader';

import { SchematicZoneMap } from '../map/SchematicZoneMap';
import type { Simulator } from '../simulator/Simulator';
import { PhoneInsetsProvider } from './PhoneInsetsProvider';

export const LaunchedApp = memo(function LaunchedApp({
  simulator,
}: {
  simulator: Simulator;
}): ReactElement {
  const loadServices = useCallback(async () => simulator.services, [simulator]);
  return (
    <AppLoader
      loadServices={loadServices}
      MapComponent={SchematicZoneMap}
      InsetsProvider={PhoneInsetsProvider}
    />
  );
});
