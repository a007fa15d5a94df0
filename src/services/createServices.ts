import type { AddressSearch } from '@/device/AddressSearch';
import type { Device } from '@/device/Device';
import type { LocationWatcher } from '@/device/LocationWatcher';
import type { SystemInfo } from '@/device/SystemInfo';
import { createStores } from '@/storage/createStores';
import type { Database } from '@/storage/database';

import { ActivityService } from './ActivityService';
import { AutomationService } from './automation/AutomationService';
import { ContactService } from './ContactService';
import type { Dependencies } from './dependencies';
import { FeedbackService } from './FeedbackService';
import { HealthService } from './HealthService';
import { SettingsService } from './SettingsService';
import { ZoneService } from './ZoneService';

export type Services = {
  automation: AutomationService;
  zones: ZoneService;
  contacts: ContactService;
  activity: ActivityService;
  health: HealthService;
  settings: SettingsService;
  feedback: FeedbackService;
  addressSearch: AddressSearch;
  location: Pick<LocationWatcher, 'requestPosition' | 'getLastKnownPosition'>;
  system: Omit<SystemInfo, 'createUuid'>;
  /** Calls `listener` after each change of stored or device state. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
};

/** Call once per JavaScript runtime: the services own the lock that serializes automation runs. */
export function createServices({
  database,
  device,
}: {
  database: Database;
  device: Device;
}): Services {
  const listeners = new Set<() => void>();
  const dependencies: Dependencies = {
    device,
    stores: createStores(database, () => device.system.createUuid()),
    notifyChange: () => listeners.forEach((listener) => listener()),
  };
  const automation = new AutomationService(dependencies);

  return {
    automation,
    zones: new ZoneService(dependencies, automation),
    contacts: new ContactService(dependencies),
    activity: new ActivityService(dependencies),
    health: new HealthService(dependencies, automation),
    settings: new SettingsService(dependencies, automation),
    feedback: new FeedbackService(device.mailComposer),
    addressSearch: device.addressSearch,
    location: device.location,
    system: device.system,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
