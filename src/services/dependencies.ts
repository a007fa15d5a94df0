import type { Device } from '@/device/Device';
import type { Stores } from '@/storage/createStores';

export type Dependencies = {
  device: Device;
  stores: Stores;
  /** Tells the screens that stored or device state has changed. */
  notifyChange: () => void;
};
