import type { BackgroundMonitor } from '@/device/BackgroundMonitor';

import { SottoDevice } from '../../../modules/sotto-device';
import { createFailureAlert } from './createFailureAlert';

export function createBackgroundMonitor(): BackgroundMonitor {
  const failureAlert = createFailureAlert();

  return {
    isServiceRunning: () => SottoDevice.isServiceRunning(),
    startService: ({ title, body }) => SottoDevice.startService(title, body),
    stopService: () => SottoDevice.stopService(),
    setAlarm: (timeMs) =>
      timeMs === null ? SottoDevice.cancelAlarm() : SottoDevice.setAlarm(timeMs),
    setFailureAlert(content) {
      // Not awaited: expo-notifications answers through a broadcast, which Android can delay, and
      // the caller holds the automation's lock.
      failureAlert.setContent(content).catch((error: unknown) => {
        console.error('Update of the failure alert failed', error);
      });
    },
  };
}
