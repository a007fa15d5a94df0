/** A connection to the bundled file. docs/place-search.md describes its tables. */
export interface PlacesDatabase {
  getAllAsync(sql: string, parameters: Record<string, string | number>): Promise<unknown[]>;
}

/** Coordinates are stored as integers, which take at most half the space of SQLite's reals. */
export const COORDINATE_UNITS_PER_DEGREE = 100_000;

/** The lowest score in the partial index `prominent_names`. */
export const MIN_PROMINENT_SCORE = 73;
