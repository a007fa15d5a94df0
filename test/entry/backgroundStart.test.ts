/** Runs index.ts with the real adapters, services and migrations; only native code is mocked. */
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { drizzle } from 'drizzle-orm/sql-js';
import { AppRegistry, PermissionsAndroid } from 'react-native';
import initSqlJs from 'sql.js';

import { HEADLESS_TASK_NAME, SottoDevice } from '../../modules/sotto-device';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const UI_SOURCE = /\.tsx$|^(components|contexts|hooks|navigation|screens)\/.*\.ts$/;
const UI_PACKAGES = ['@react-navigation/native', 'react-native-maps', 'react-native-reanimated'];

const mockOpenAppDatabase = jest.fn();

jest.mock('../../modules/sotto-device');
jest.mock('@/device/android/openAppDatabase', () => ({ openAppDatabase: mockOpenAppDatabase }));
jest.mock('@/device/android/openPlacesDatabase', () => ({}));
jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-location', () => ({ hasServicesEnabledAsync: async () => true }));
jest.mock('expo-notifications', () => ({
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => false,
}));

const evaluatedUiModules: string[] = [];

function recordUiModuleEvaluations(): void {
  const sourcePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => UI_SOURCE.test(name))
    .map((name) => path.join(SOURCE_DIRECTORY, name));
  for (const moduleName of [...sourcePaths, ...UI_PACKAGES]) {
    jest.doMock(moduleName, () => {
      evaluatedUiModules.push(moduleName);
      return {};
    });
  }
}

beforeAll(async () => {
  const sqlJs = await initSqlJs();
  mockOpenAppDatabase.mockReturnValue(drizzle(new sqlJs.Database()));
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.mocked(SottoDevice.getRingerState).mockReturnValue({ mode: 'normal', dndFilter: 1 });
  jest.mocked(SottoDevice.getWifiState).mockReturnValue({ status: 'disconnected' });
  jest.mocked(SottoDevice.getCallState).mockReturnValue({ status: 'idle', number: null });
  jest.mocked(SottoDevice.isServiceRunning).mockReturnValue(true);
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  recordUiModuleEvaluations();

  jest.requireActual('../../index');
  const getTask = new Map(registerHeadlessTask.mock.calls).get(HEADLESS_TASK_NAME);
  assert(getTask, `index.ts did not register ${HEADLESS_TASK_NAME}`);
  await getTask()({ requestId: 7, reason: 'boot' });
});

describe('a boot run in a new process without zones', () => {
  it('stops the service', () => {
    expect(SottoDevice.stopService).toHaveBeenCalled();
  });

  it('is acknowledged', () => {
    expect(SottoDevice.acknowledgeRun).toHaveBeenCalledWith(7);
  });

  it('evaluates no UI module', () => {
    expect(evaluatedUiModules).toEqual([]);
  });
});
