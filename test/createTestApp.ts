import type { Database as SqlJsDatabase } from 'sql.js';

import type { Position } from '@/domain/geometry';
import type { PermissionStatuses } from '@/domain/permissions';
import type { RingerMode } from '@/domain/ringerMode';
import type { Services } from '@/services/createServices';

import { createTestDatabase } from './createTestDatabase';
import { FakeDevice } from './fakes/FakeDevice';

/** Monday 8:00 in the local time zone, so that formatted times are the same in every zone. */
const START_TIME_MS = new Date(2027, 0, 4, 8).getTime();

export type TestAppOptions = {
  ringerMode?: RingerMode;
  /** Omitted permissions are granted. */
  permissions?: Partial<PermissionStatuses>;
  /** By default the phone has no fix. */
  position?: Position;
};

export type TestApp = {
  sqlite: SqlJsDatabase;
  device: FakeDevice;
  /** The services of the current process. Reading this opens the app. */
  readonly services: Services;
};

/** Creates a fresh install: the real services and SQLite on a fake device, with no UI. */
export async function createTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const { database, sqlite } = await createTestDatabase();
  const device = new FakeDevice(database, START_TIME_MS);
  device.ringer.selectMode(options.ringerMode ?? 'normal');
  device.permissions.statuses = { ...device.permissions.statuses, ...options.permissions };
  device.location.position = options.position ?? null;

  return {
    sqlite,
    device,
    get services() {
      return device.openApp();
    },
  };
}
