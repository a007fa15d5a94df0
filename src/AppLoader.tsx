import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { App } from '@/App';
import { AppShell, type AppShellProps } from '@/components/app/AppShell';
import { DatabaseErrorScreen } from '@/components/app/DatabaseErrorScreen';
import type { MapContextValue } from '@/contexts/MapContext';
import type { Services } from '@/services/createServices';

type AppLoaderProps = {
  /** Must have a stable identity. "Try again" calls it again after a rejection. */
  loadServices: () => Promise<Services>;
  MapComponent: MapContextValue['MapComponent'];
  InsetsProvider?: AppShellProps['InsetsProvider'];
};

type LoadState = { status: 'loading' | 'failed' } | { status: 'loaded'; services: Services };

export function AppLoader({
  loadServices,
  MapComponent,
  InsetsProvider,
}: AppLoaderProps): ReactElement {
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  const startLoading = useCallback(() => {
    loadServices().then(
      (services) => setState({ status: 'loaded', services }),
      (error: unknown) => {
        console.error('loadServices rejected', error);
        setState({ status: 'failed' });
      },
    );
  }, [loadServices]);

  useEffect(startLoading, [startLoading]);

  return (
    <AppShell InsetsProvider={InsetsProvider}>
      {state.status === 'loaded' && <App services={state.services} MapComponent={MapComponent} />}
      {state.status === 'failed' && <DatabaseErrorScreen onRetry={startLoading} />}
    </AppShell>
  );
}
