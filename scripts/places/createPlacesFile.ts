import initSqlJs from 'sql.js';

import { COORDINATE_UNITS_PER_DEGREE, MIN_PROMINENT_SCORE } from '@/storage/places/PlacesDatabase';

import type { Place } from './Place';

const SCHEMA_SQL = `
  CREATE TABLE areas (
    id INTEGER PRIMARY KEY,
    description TEXT NOT NULL,
    keywords TEXT NOT NULL
  );
  CREATE TABLE places (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    is_airport INTEGER NOT NULL,
    area_id INTEGER NOT NULL REFERENCES areas,
    lat INTEGER NOT NULL,
    lng INTEGER NOT NULL
  );
  CREATE TABLE names (
    key TEXT NOT NULL,
    place_id INTEGER NOT NULL REFERENCES places,
    score INTEGER NOT NULL,
    PRIMARY KEY (key, place_id)
  ) WITHOUT ROWID;
  CREATE INDEX prominent_names ON names (key, score) WHERE score >= ${MIN_PROMINENT_SCORE};`;

/** Returns the bytes of the SQLite file. Place ids follow the order of `places`. */
export async function createPlacesFile(places: Place[]): Promise<Uint8Array> {
  const { Database } = await initSqlJs();
  const database = new Database();
  database.run(SCHEMA_SQL);

  const insertArea = database.prepare('INSERT OR IGNORE INTO areas VALUES (?, ?, ?)');
  const insertPlace = database.prepare('INSERT INTO places VALUES (?, ?, ?, ?, ?, ?)');
  const insertName = database.prepare(
    'INSERT INTO names VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET score = MAX(score, excluded.score)',
  );
  const areaIds = new Map<string, number>();

  database.run('BEGIN');
  places.forEach(({ name, isAirport, area, lat, lng, searchNames }, placeId) => {
    const areaKey = JSON.stringify(area);
    const areaId = areaIds.get(areaKey) ?? areaIds.size;
    areaIds.set(areaKey, areaId);

    insertArea.run([areaId, area.description, area.keywords]);
    insertPlace.run([
      placeId,
      name,
      Number(isAirport),
      areaId,
      encodeDegrees(lat),
      encodeDegrees(lng),
    ]);
    for (const { words, score } of searchNames) insertName.run([words.join(''), placeId, score]);
  });
  database.run('COMMIT');
  database.run('ANALYZE');
  database.run('VACUUM');
  return database.export();
}

function encodeDegrees(degrees: number): number {
  return Math.round(degrees * COORDINATE_UNITS_PER_DEGREE);
}
