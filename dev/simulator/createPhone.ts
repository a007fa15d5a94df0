import { FakeDevice } from '@test/fakes/FakeDevice';
import type { Database as SqlJsDatabase } from 'sql.js';

import { PERMISSION_KEYS } from '@/domain/permissions';

import {
  DESK_POSITION,
  loadMaximumZones,
  loadSampleData,
  OFFICE_SSID,
  SAMPLE_HISTORY_DURATION_MS,
} from '../sampleData';
import { openDatabase } from './openDatabase';

export type Phone = { device: FakeDevice; sqlite: SqlJsDatabase };

export type PhoneOptions = {
  /** `sample` ends in the Office zone on Silent. `maximumZones` is 100 zones with long names. */
  data?: 'none' | 'sample' | 'maximumZones';
  /** A SQLite file to start from, instead of an empty database. */
  databaseFile?: Uint8Array;
  isOnboardingDone?: boolean;
  hasPermissions?: boolean;
  timeMs?: number;
};

/** Creates a phone with a position, a Wi-Fi connection and a new installation of the app. */
export async function createPhone({
  data = 'none',
  databaseFile,
  isOnboardingDone = false,
  hasPermissions = true,
  timeMs = Date.now(),
}: PhoneOptions = {}): Promise<Phone> {
  const { database, sqlite } = await openDatabase(databaseFile);
  const startTimeMs = data === 'sample' ? timeMs - SAMPLE_HISTORY_DURATION_MS : timeMs;
  const device = new FakeDevice(database, startTimeMs);
  await device.setPosition(DESK_POSITION);
  await device.connectWifi(OFFICE_SSID);

  if (data === 'sample') await loadSampleData(device);
  if (data === 'maximumZones') await loadMaximumZones(device);
  for (const key of PERMISSION_KEYS) device.permissions.setStatus(key, hasPermissions);
  await device.openApp().settings.updateSettings({ onboardingDone: isOnboardingDone });
  return { device, sqlite };
}
