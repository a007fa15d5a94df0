import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { type Permission, PermissionsAndroid } from 'react-native';

import type { PermissionControl, SettingsPage } from '@/device/PermissionControl';
import type { RingerControl } from '@/device/RingerControl';
import type { PermissionKey } from '@/domain/permissions';

import { SottoDevice } from '../../../modules/sotto-device';

const PRECISE_LOCATION: Permission[] = ['android.permission.ACCESS_FINE_LOCATION'];
const APPROXIMATE_LOCATION: Permission[] = ['android.permission.ACCESS_COARSE_LOCATION'];
const BACKGROUND_LOCATION: Permission[] = ['android.permission.ACCESS_BACKGROUND_LOCATION'];
const NOTIFICATIONS: Permission[] = ['android.permission.POST_NOTIFICATIONS'];
const PHONE_STATE: Permission[] = [
  'android.permission.READ_PHONE_STATE',
  'android.permission.READ_CALL_LOG',
];

const SETTINGS_PAGE_OPENERS: Record<SettingsPage, () => Promise<void>> = {
  appDetails: () => Linking.openSettings(),
  location: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  unusedAppRestrictions: () => SottoDevice.openAutoRevokeSettings(),
};

export function createPermissionControl(ringer: RingerControl): PermissionControl {
  const requesters: Record<PermissionKey, () => Promise<void>> = {
    foregroundLocation: requestForegroundLocation,
    backgroundLocation: () => requestPermissions(BACKGROUND_LOCATION),
    dndAccess: () => ringer.openPolicySettings(),
    batteryOptimization: () => SottoDevice.requestBatteryExemption(),
    notifications: () =>
      requestPermissions(NOTIFICATIONS, () => SottoDevice.openNotificationSettings()),
    phoneState: () => requestPermissions(PHONE_STATE),
  };

  return {
    async getStatuses() {
      const [foregroundLocation, backgroundLocation, phoneState, notifications] = await Promise.all(
        [
          hasPermissions(PRECISE_LOCATION),
          hasPermissions(BACKGROUND_LOCATION),
          hasPermissions(PHONE_STATE),
          // Also covers Android 12 and earlier, where notifications are a setting, not a permission.
          Notifications.getPermissionsAsync(),
        ],
      );
      return {
        foregroundLocation,
        backgroundLocation,
        dndAccess: ringer.hasPolicyAccess(),
        batteryOptimization: SottoDevice.hasBatteryExemption(),
        notifications: notifications.granted,
        phoneState,
      };
    },
    requestPermission: (key) => requesters[key](),
    isAutoRevokeEnabled: () => SottoDevice.isAutoRevokeEnabled(),
    openSettingsPage: (page) => SETTINGS_PAGE_OPENERS[page](),
  };
}

async function hasPermissions(permissions: Permission[]): Promise<boolean> {
  const results = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
  return results.every((isGranted) => isGranted);
}

/** Calls `openSettings` if Android no longer offers a prompt for one of `permissions`. */
async function requestPermissions(
  permissions: Permission[],
  openSettings = SETTINGS_PAGE_OPENERS.appDetails,
): Promise<void> {
  const results = await PermissionsAndroid.requestMultiple(permissions);
  if (Object.values(results).includes('never_ask_again')) await openSettings();
}

/**
 * Android 12 ignores a request for precise location that omits approximate location, which
 * `PermissionsAndroid` does once that is granted. expo-location always requests both.
 */
async function requestForegroundLocation(): Promise<void> {
  const hadApproximateLocation = await hasPermissions(APPROXIMATE_LOCATION);
  const { android, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  if (android?.accuracy === 'fine') return;

  // `canAskAgain` describes only approximate location, so a refused upgrade counts as final.
  if (!canAskAgain || hadApproximateLocation) await SETTINGS_PAGE_OPENERS.appDetails();
}
