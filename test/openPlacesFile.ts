import { readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import type { PlacesDatabase } from '@/storage/places/PlacesDatabase';

export const PLACES_FILE_PATH = path.join(__dirname, '../assets/places.db');

/** Opens the bundled file with sql.js, as `openPlacesDatabase` does with expo-sqlite on a phone. */
export async function openPlacesFile(): Promise<PlacesDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database(readFileSync(PLACES_FILE_PATH));

  return {
    async getAllAsync(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      const rows: unknown[] = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
  };
}
