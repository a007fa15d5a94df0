import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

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
  cachePreparedStatements(connection);
  return drizzle(connection);
}

/**
 * Makes `connection` prepare each SQL text once. Drizzle prepares a statement for every query and
 * never finalizes it, and garbage collection does not either, so native memory would grow for the
 * life of the process. Reuse is safe: expo-sqlite resets a statement before each execution, and
 * Drizzle reads the rows synchronously.
 *
 * Only Drizzle may query `connection` afterwards: `runSync` and `getAllSync` finalize statements.
 */
function cachePreparedStatements(connection: SQLiteDatabase): void {
  const prepareStatement = connection.prepareSync.bind(connection);
  const statementsBySql = new Map<string, SQLiteStatement>();

  connection.prepareSync = (sql) => {
    const statement = statementsBySql.get(sql) ?? prepareStatement(sql);
    statementsBySql.set(sql, statement);
    return statement;
  };
}
