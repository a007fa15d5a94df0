import path from 'node:path';

import { drizzle } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { Database } from '@/storage/database';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../src/storage/migrations');

type TestDatabase = { database: Database; sqlite: SqlJsDatabase };

/** Creates an in-memory SQLite database with the app's migrations applied. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const sqlJs = await initSqlJs();
  const sqlite = new sqlJs.Database();
  const database = drizzle(sqlite);
  migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  return { database, sqlite };
}
