import { memo, type ReactElement, useCallback } from 'react';

import { AppLoader } from '@/AppLoader';

import { SchematicZoneMap } from '../map/SchematicZoneMap';
import type { Simulator } from '../simulator/Simulator';
import { injectFaults, throwSimulatedError } from './injectFaults';
import { PhoneInsetsProvider } from './PhoneInsetsProvider';

type LaunchedAppProps = { simulator: Simulator };

/** Memoized, so that the app updates only through its own services, as on a phone. */
export const LaunchedApp = memo(function LaunchedApp({
  simulator,
}: LaunchedAppProps): ReactElement {
  const loadServices = useCallback(async () => {
    if (simulator.appFault === 'databaseError') throwSimulatedError();
    return injectFaults(simulator);
  }, [simulator]);

  return (
    <AppLoader
      loadServices={loadServices}
      MapComponent={SchematicZoneMap}
      InsetsProvider={PhoneInsetsProvider}
    />
  );
});
