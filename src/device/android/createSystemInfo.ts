import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';

import type { SystemInfo } from '@/device/SystemInfo';

export function createSystemInfo(): SystemInfo {
  return {
    getTime: () => Date.now(),
    uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
    createUuid: () => randomUUID(),
    isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
  };
}
