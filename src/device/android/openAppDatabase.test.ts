import { openDatabaseSync } from 'expo-sqlite';

import { openAppDatabase } from './openAppDatabase';

const mockConnection = { execSync: jest.fn() };

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(() => mockConnection) }));

describe('openAppDatabase', () => {
  it('opens a connection that is not shared', () => {
    openAppDatabase();

    expect(openDatabaseSync).toHaveBeenLastCalledWith('sotto.db', { useNewConnection: true });
  });

  it.each(['busy_timeout = 5000', 'journal_mode = WAL', 'foreign_keys = ON'])(
    'sets %s',
    (pragma) => {
      openAppDatabase();

      expect(mockConnection.execSync).toHaveBeenLastCalledWith(expect.stringContaining(pragma));
    },
  );
});
