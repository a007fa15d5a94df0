import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '@/storage/database';
import migrations from '@/storage/migrations/migrations';

type PreviewDatabase = { database: Database; sqlite: SqlJsDatabase };

/** Opens `file`, or an empty database, in memory and applies the app's migrations. */
export async function openDatabase(file?: Uint8Array): Promise<PreviewDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
  const sqlite = new sqlJs.Database(file);
  const database = drizzle(sqlite);
  // @ts-expect-error The drivers differ only in the result type of `run`, which the migrator ignores.
  await migrate(database, migrations);
  return { database, sqlite };
}
