import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

const DATABASE_NAME = 'sotto.db';

/** Opens the database without migrating it. Call it once per JavaScript runtime. */
export function openAppDatabase(): ExpoSQLiteDatabase {
  // A shared native connection is closed for all of its holders when any one is released.
  const connection = openDatabaseSync(DATABASE_NAME, { useNewConnection: true });
  connection.execSync(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
  `);
  return drizzle(connection);
}
