import * as Linking from 'expo-linking';

import type { RingerControl } from '@/device/RingerControl';

import { SottoDevice } from '../../../modules/sotto-device';

export function createRingerControl(): RingerControl {
  return {
    getMode: () => SottoDevice.getRingerState(),
    setMode: (mode) => SottoDevice.setRingerMode(mode),
    hasPolicyAccess: () => SottoDevice.hasPolicyAccess(),
    openPolicySettings: () =>
      Linking.sendIntent('android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS'),
  };
}
