import { z } from 'zod/v3';

import type { AddressResult } from '@/device/AddressSearch';

import { getSearchWords } from './getSearchWords';
import {
  COORDINATE_UNITS_PER_DEGREE,
  MIN_PROMINENT_SCORE,
  type PlacesDatabase,
} from './PlacesDatabase';

const MAX_RESULT_COUNT = 8;
/** A place can match under dozens of names, so this many are read to fill the result list. */
const MAX_NAME_COUNT = 100;
const MAX_AREA_WORD_COUNT = 10;
/** A shorter name must match exactly when an area follows it, as the `san` of `san fr` does. */
const MIN_PREFIX_LENGTH_WITH_AREA = 4;
const LAST_CODE_POINT = '\u{10ffff}';

// Scores are logarithmic: 10 points equal a tenfold population.
const EXACT_MATCH_BONUS = 15;
const AREA_MATCH_PENALTY = 15;

const AIRPORT_CODE = /^[A-Z]{3}$/;
/** Tens of thousands of names start with such a key, so only the prominent ones are read. */
const SINGLE_LATIN_LETTER = /^[a-z]$/;

const NAME_MATCH_SQL = createMatchSql('TRUE');
const PROMINENT_NAME_MATCH_SQL = createMatchSql(`score >= ${MIN_PROMINENT_SCORE}`);
const NAME_AND_AREA_MATCH_SQL = createMatchSql(`EXISTS (
  SELECT 1 FROM places JOIN areas ON areas.id = places.area_id
  WHERE places.id = names.place_id AND ' ' || areas.keywords LIKE $areaPattern)`);

const matchSchema = z.object({
  id: z.number(),
  score: z.number(),
  isAirport: z.number(),
  name: z.string(),
  description: z.string(),
  lat: z.number(),
  lng: z.number(),
});

type Match = z.infer<typeof matchSchema>;

/**
 * Returns the best matches for `query`, which is tried as a name, as an airport code, and at each
 * split into a name followed by an area.
 */
export async function findPlaces(
  database: PlacesDatabase,
  query: string,
): Promise<AddressResult[]> {
  const words = getSearchWords(query);
  if (words.length === 0) return [];

  const matches = await findByName(database, words.join(''));
  if (AIRPORT_CODE.test(query)) matches.push(...(await findByName(database, query)));
  const firstSplitIndex = Math.max(1, words.length - MAX_AREA_WORD_COUNT);
  for (let splitIndex = firstSplitIndex; splitIndex < words.length; splitIndex++) {
    const key = words.slice(0, splitIndex).join('');
    matches.push(...(await findByNameAndArea(database, key, words.slice(splitIndex))));
  }

  matches.sort((first, second) => second.score - first.score || first.id - second.id);
  return matches
    .filter((match, index) => matches.findIndex(({ id }) => id === match.id) === index)
    .slice(0, MAX_RESULT_COUNT)
    .map(createPlaceResult);
}

async function findByName(database: PlacesDatabase, key: string): Promise<Match[]> {
  const sql = SINGLE_LATIN_LETTER.test(key) ? PROMINENT_NAME_MATCH_SQL : NAME_MATCH_SQL;
  const rows = await database.getAllAsync(sql, {
    $key: key,
    $lastKey: key + LAST_CODE_POINT,
    $penalty: 0,
  });
  return matchSchema.array().parse(rows);
}

async function findByNameAndArea(
  database: PlacesDatabase,
  key: string,
  areaWords: string[],
): Promise<Match[]> {
  const rows = await database.getAllAsync(NAME_AND_AREA_MATCH_SQL, {
    $key: key,
    $lastKey: key.length < MIN_PREFIX_LENGTH_WITH_AREA ? key : key + LAST_CODE_POINT,
    $penalty: AREA_MATCH_PENALTY,
    $areaPattern: `% ${areaWords.join('% ')}%`,
  });
  return matchSchema.array().parse(rows);
}

function createMatchSql(conditionSql: string): string {
  return `
    WITH best_names AS (
      SELECT place_id, score + (key = $key) * ${EXACT_MATCH_BONUS} - $penalty AS match_score
      FROM names
      WHERE key BETWEEN $key AND $lastKey AND ${conditionSql}
      ORDER BY match_score DESC
      LIMIT ${MAX_NAME_COUNT}
    )
    SELECT places.id, MAX(match_score) AS score, is_airport AS isAirport, name, description, lat, lng
    FROM best_names
    JOIN places ON places.id = best_names.place_id
    JOIN areas ON areas.id = places.area_id
    GROUP BY place_id
    ORDER BY score DESC, place_id
    LIMIT ${MAX_RESULT_COUNT}`;
}

function createPlaceResult(match: Match): AddressResult {
  return {
    kind: match.isAirport ? 'airport' : 'town',
    label: match.name,
    description: match.description,
    lat: match.lat / COORDINATE_UNITS_PER_DEGREE,
    lng: match.lng / COORDINATE_UNITS_PER_DEGREE,
  };
}
