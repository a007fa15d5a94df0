import { getLocales } from 'expo-localization';

import type { CallWatcher } from '@/device/CallWatcher';

import { SottoDevice } from '../../../modules/sotto-device';

export function createCallWatcher(): CallWatcher {
  return {
    getState: () => SottoDevice.getCallState(),
    ensureRingtonePlaying: () => SottoDevice.ensureRingtonePlaying(),
    getRegionCode: () =>
      SottoDevice.getSimCountryCode()?.toUpperCase() ?? (getLocales()[0].regionCode || null),
  };
}
