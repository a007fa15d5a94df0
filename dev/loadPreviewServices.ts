import { FakeDevice } from '@test/fakes/FakeDevice';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Services } from '@/services/createServices';
import migrations from '@/storage/migrations/migrations';

/** Creates the real services on a fake device and an in-memory database. */
export async function loadPreviewServices(): Promise<Services> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
  const database = drizzle(new sqlJs.Database());
  // @ts-expect-error The drivers differ only in the result type of `run`, which the migrator ignores.
  await migrate(database, migrations);
  return new FakeDevice(database, Date.now()).openApp();
}
