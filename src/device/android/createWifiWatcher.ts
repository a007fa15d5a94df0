import type { WifiWatcher } from '@/device/WifiWatcher';

import { SottoDevice } from '../../../modules/sotto-device';

export function createWifiWatcher(): WifiWatcher {
  return { getState: () => SottoDevice.getWifiState() };
}
