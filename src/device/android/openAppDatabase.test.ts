import { sql } from 'drizzle-orm';
import { openDatabaseSync } from 'expo-sqlite';

import { openAppDatabase } from './openAppDatabase';

const mockExecSync = jest.fn();
const mockExecuteSync = jest.fn(() => ({ changes: 0, lastInsertRowId: 0 }));
const mockPrepareSync = jest.fn(() => ({ executeSync: mockExecuteSync }));

jest.mock('expo-sqlite', () => ({
  openDatabaseSync: jest.fn(() => ({ execSync: mockExecSync, prepareSync: mockPrepareSync })),
}));

beforeEach(() => jest.clearAllMocks());

describe('openAppDatabase', () => {
  it('opens a connection that is not shared', () => {
    openAppDatabase();

    expect(openDatabaseSync).toHaveBeenLastCalledWith('sotto.db', { useNewConnection: true });
  });

  it.each(['busy_timeout = 5000', 'journal_mode = WAL', 'foreign_keys = ON'])(
    'sets %s',
    (pragma) => {
      openAppDatabase();

      expect(mockExecSync).toHaveBeenLastCalledWith(expect.stringContaining(pragma));
    },
  );

  it('prepares each statement of a repeated transaction once', () => {
    const database = openAppDatabase();

    database.transaction(() => database.run(sql`delete from zones`));
    database.transaction(() => database.run(sql`delete from zones`));

    expect(mockPrepareSync.mock.calls).toEqual([['begin'], ['delete from zones'], ['commit']]);
  });

  it('executes a reused statement with the new parameters', () => {
    const database = openAppDatabase();

    database.run(sql`delete from zones where id = ${'office'}`);
    database.run(sql`delete from zones where id = ${'library'}`);

    expect(mockPrepareSync).toHaveBeenCalledTimes(1);
    expect(mockExecuteSync).toHaveBeenLastCalledWith(['library']);
  });
});
