import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { UnsupportedPlatformApp } from '@/UnsupportedPlatformApp';

const mockLoadAndroidModule = jest.fn();

jest.mock('../../modules/sotto-device', () => mockLoadAndroidModule());
jest.mock('@/device/android', () => mockLoadAndroidModule());
jest.mock('@/UnsupportedPlatformApp', () => ({ UnsupportedPlatformApp: () => null }));
jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.requireActual('../../index');
});

describe('the entry on iOS', () => {
  it('mounts the notice', () => {
    expect(registerRootComponent).toHaveBeenCalledWith(UnsupportedPlatformApp);
  });

  it('loads no Android module', () => {
    expect(mockLoadAndroidModule).not.toHaveBeenCalled();
  });
});
