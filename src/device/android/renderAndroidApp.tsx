import type { ComponentProps, ReactElement } from 'react';

import { AppLoader } from '@/AppLoader';

import { SottoDevice } from '../../../modules/sotto-device';
import { GoogleZoneMap } from './GoogleZoneMap';

type LoadServices = ComponentProps<typeof AppLoader>['loadServices'];

export function renderAndroidApp(loadServices: LoadServices): ReactElement {
  // The Maps SDK crashes the process when a map is mounted without a key.
  const MapComponent = SottoDevice.hasMapsApiKey() ? GoogleZoneMap : null;

  return <AppLoader loadServices={loadServices} MapComponent={MapComponent} />;
}
