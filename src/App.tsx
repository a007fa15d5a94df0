import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { UnexpectedErrorScreen } from '@/components/app/UnexpectedErrorScreen';
import { ToastHost } from '@/components/ui/Toast';
import { MapContext, type MapContextValue } from '@/contexts/MapContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createQueryClient } from '@/createQueryClient';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/createServices';

type AppProps = { services: Services; MapComponent: MapContextValue['MapComponent'] };

export function App({ services, MapComponent }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  return (
    <ErrorBoundary FallbackComponent={UnexpectedErrorScreen} onReset={() => queryClient.clear()}>
      <ServicesContext value={services}>
        <MapContext value={{ MapComponent }}>
          <QueryClientProvider client={queryClient}>
            <RootNavigator />
            <ToastHost />
          </QueryClientProvider>
        </MapContext>
      </ServicesContext>
    </ErrorBoundary>
  );
}
