import * as Linking from 'expo-linking';
import { type Permission, PermissionsAndroid, type PermissionStatus } from 'react-native';

import { SottoDevice } from '../../../modules/sotto-device';
import { createPermissionControl } from './createPermissionControl';
import { createRingerControl } from './createRingerControl';

const mockRequestLocation = jest.fn();

jest.mock('../../../modules/sotto-device');
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: () => mockRequestLocation(),
}));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: async () => ({ granted: true }) }));

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND_LOCATION = 'android.permission.ACCESS_BACKGROUND_LOCATION';
const PHONE_STATE = 'android.permission.READ_PHONE_STATE';
const CALL_LOG = 'android.permission.READ_CALL_LOG';

const control = createPermissionControl(createRingerControl());
const requestMultiple = jest.fn();
let grantedPermissions: Permission[];

function answerPromptsWith(status: PermissionStatus): void {
  requestMultiple.mockImplementation(async (permissions: Permission[]) => {
    return Object.fromEntries(permissions.map((permission) => [permission, status]));
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  grantedPermissions = [];
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(requestMultiple);
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (permission) => grantedPermissions.includes(permission));
});

describe('getStatuses', () => {
  it('reports every key as granted when Android has granted everything', async () => {
    grantedPermissions = [
      FINE_LOCATION,
      COARSE_LOCATION,
      BACKGROUND_LOCATION,
      PHONE_STATE,
      CALL_LOG,
    ];
    jest.mocked(SottoDevice.hasPolicyAccess).mockReturnValue(true);
    jest.mocked(SottoDevice.hasBatteryExemption).mockReturnValue(true);

    expect(await control.getStatuses()).toEqual({
      foregroundLocation: true,
      backgroundLocation: true,
      dndAccess: true,
      batteryOptimization: true,
      notifications: true,
      phoneState: true,
    });
  });

  it('counts approximate location as missing', async () => {
    grantedPermissions = [COARSE_LOCATION];

    expect(await control.getStatuses()).toMatchObject({ foregroundLocation: false });
  });

  it('counts phone state without the call log as missing', async () => {
    grantedPermissions = [PHONE_STATE];

    expect(await control.getStatuses()).toMatchObject({ phoneState: false });
  });
});

describe('requestPermission', () => {
  it('requests the call log together with the phone state', async () => {
    answerPromptsWith('granted');

    await control.requestPermission('phoneState');

    expect(requestMultiple).toHaveBeenCalledWith([PHONE_STATE, CALL_LOG]);
  });

  it('opens no settings page after a denied prompt', async () => {
    answerPromptsWith('denied');

    await control.requestPermission('phoneState');

    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  it('opens the app details when Android offers no prompt', async () => {
    answerPromptsWith('never_ask_again');

    await control.requestPermission('backgroundLocation');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the notification settings when Android offers no notification prompt', async () => {
    answerPromptsWith('never_ask_again');

    await control.requestPermission('notifications');

    expect(SottoDevice.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the access page for dndAccess', async () => {
    await control.requestPermission('dndAccess');

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS',
    );
  });

  it('opens the exemption dialog for batteryOptimization', async () => {
    await control.requestPermission('batteryOptimization');

    expect(SottoDevice.requestBatteryExemption).toHaveBeenCalledTimes(1);
  });
});

describe('requestPermission for foregroundLocation', () => {
  it('opens no settings page after an upgrade to precise location', async () => {
    grantedPermissions = [COARSE_LOCATION];
    mockRequestLocation.mockResolvedValue({ canAskAgain: true, android: { accuracy: 'fine' } });

    await control.requestPermission('foregroundLocation');

    expect(mockRequestLocation).toHaveBeenCalledTimes(1);
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  it.each(['none', 'coarse'])(
    'opens no settings page when the first prompt leaves the accuracy at %s',
    async (accuracy) => {
      mockRequestLocation.mockResolvedValue({ canAskAgain: true, android: { accuracy } });

      await control.requestPermission('foregroundLocation');

      expect(Linking.openSettings).not.toHaveBeenCalled();
    },
  );

  it('opens the app details when approximate location is not upgraded', async () => {
    grantedPermissions = [COARSE_LOCATION];
    mockRequestLocation.mockResolvedValue({ canAskAgain: true, android: { accuracy: 'coarse' } });

    await control.requestPermission('foregroundLocation');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the app details when Android offers no prompt', async () => {
    mockRequestLocation.mockResolvedValue({ canAskAgain: false, android: { accuracy: 'none' } });

    await control.requestPermission('foregroundLocation');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('openSettingsPage', () => {
  it('opens the page with the location switch', async () => {
    await control.openSettingsPage('location');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});
