import type { AddressResult, AddressSearch } from '@/device/AddressSearch';
import type { Coordinates } from '@/domain/geometry';

import { findPlaces } from './findPlaces';
import { parseCoordinates } from './parseCoordinates';
import type { PlacesDatabase } from './PlacesDatabase';

const MAX_QUERY_LENGTH = 300;
const LABEL_DECIMAL_PLACES = 6;

/** Calls `openDatabase` on the first search for a name, and again only if that call rejects. */
export function createPlaceSearch(openDatabase: () => Promise<PlacesDatabase>): AddressSearch {
  let databasePromise: Promise<PlacesDatabase> | null = null;

  function getDatabase(): Promise<PlacesDatabase> {
    databasePromise ??= openDatabase().catch((error: unknown) => {
      databasePromise = null;
      throw error;
    });
    return databasePromise;
  }

  return {
    async search(text) {
      const query = text.trim();
      if (query === '' || query.length > MAX_QUERY_LENGTH) return [];

      const point = parseCoordinates(query);
      if (point) return [createCoordinatesResult(point)];

      return findPlaces(await getDatabase(), query);
    },
  };
}

function createCoordinatesResult({ lat, lng }: Coordinates): AddressResult {
  const label = [lat, lng]
    .map((degrees) => Number(degrees.toFixed(LABEL_DECIMAL_PLACES)))
    .join(', ');
  return { kind: 'coordinates', label, description: 'Exact point', lat, lng };
}
