import Constants from 'expo-constants';

import type { Device } from '@/device/Device';
import { createPlaceSearch } from '@/storage/places/createPlaceSearch';

import { createBackgroundMonitor } from './createBackgroundMonitor';
import { createCallWatcher } from './createCallWatcher';
import { createContactPicker } from './createContactPicker';
import { createLocationWatcher } from './createLocationWatcher';
import { createMailComposer } from './createMailComposer';
import { createPermissionControl } from './createPermissionControl';
import { createRingerControl } from './createRingerControl';
import { createSystemInfo } from './createSystemInfo';
import { createWifiWatcher } from './createWifiWatcher';
import { openPlacesDatabase } from './openPlacesDatabase';

export function createAndroidDevice(): Device {
  const ringer = createRingerControl();

  return {
    ringer,
    location: createLocationWatcher(),
    wifi: createWifiWatcher(),
    calls: createCallWatcher(),
    monitor: createBackgroundMonitor(),
    permissions: createPermissionControl(ringer),
    contactPicker: createContactPicker(),
    mailComposer: createMailComposer(Constants.expoConfig?.extra?.feedbackEmail),
    addressSearch: createPlaceSearch(openPlacesDatabase),
    system: createSystemInfo(),
  };
}
