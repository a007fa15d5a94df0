import { statSync } from 'node:fs';

import { openPlacesFile, PLACES_FILE_PATH } from '@test/openPlacesFile';
import * as fc from 'fast-check';

import { createPlaceSearch } from './createPlaceSearch';

const placeSearch = createPlaceSearch(openPlacesFile);

async function findFirstPlace(query: string): Promise<string | undefined> {
  const [result] = await placeSearch.search(query);
  return result && `${result.label}, ${result.description}`;
}

describe('the bundled file', () => {
  it('holds at least 50,000 places', async () => {
    const database = await openPlacesFile();

    const rows = await database.getAllAsync('SELECT id FROM places', {});

    expect(rows.length).toBeGreaterThanOrEqual(50_000);
  });

  it('is at most 10 MB', () => {
    expect(statSync(PLACES_FILE_PATH).size).toBeLessThanOrEqual(10_000_000);
  });
});

describe('matching', () => {
  it.each([
    ['sao paulo', 'São Paulo'],
    ['lodz', 'Łódź'],
    ['giessen', 'Gießen'],
    ['tromso', 'Tromsø'],
    ['Đà Nẵng', 'Da Nang'],
    ['DİYARBAKIR', 'Diyarbakır'],
    ['ＴＯＫＹＯ', 'Tokyo'],
    ['ha noi', 'Hanoi'],
    ['  los    angeles ', 'Los Angeles'],
    ['saint louis', 'St. Louis'],
    ['ft worth', 'Fort Worth'],
  ])('accepts the spelling %j for %s', async (query, expectedLabel) => {
    const [result] = await placeSearch.search(query);

    expect(result?.label).toBe(expectedLabel);
  });

  it.each([
    ['munchen', 'Munich, Bavaria, Germany'],
    ['München', 'Munich, Bavaria, Germany'],
    ['geneva', 'Genève, Geneva, Switzerland'],
    ['東京', 'Tokyo, Tokyo, Japan'],
    ['서울', 'Seoul, Seoul, South Korea'],
    ['москва', 'Moscow, Moscow, Russia'],
    ['القاهرة', 'Cairo, Cairo, Egypt'],
    ['मुंबई', 'Mumbai, Maharashtra, India'],
  ])('finds the alternate name %s', async (query, expectedPlace) => {
    expect(await findFirstPlace(query)).toBe(expectedPlace);
  });

  it.each([
    ['springfield illinois', 'Springfield, Illinois, United States'],
    ['paris, tx', 'Paris, Texas, United States'],
    ['portland mai', 'Portland, Maine, United States'],
    ['london on canada', 'London, Ontario, Canada'],
    ['perth uk', 'Perth, Scotland, United Kingdom'],
  ])('restricts %j to the area after the name', async (query, expectedPlace) => {
    expect(await findFirstPlace(query)).toBe(expectedPlace);
  });

  it.each(['heathrow', 'LHR', 'london heathrow', 'heathrow airport', 'heathrow london'])(
    'finds an airport by %j',
    async (query) => {
      const [result] = await placeSearch.search(query);

      expect(result).toMatchObject({ kind: 'airport', label: 'London Heathrow Airport (LHR)' });
    },
  );

  it('completes a partly typed name', async () => {
    expect(await findFirstPlace('san fr')).toBe('San Francisco, California, United States');
  });

  it('finds a town by a later word of its name', async () => {
    expect(await findFirstPlace('vegas')).toBe('Las Vegas, Nevada, United States');
  });

  it.each(['10 Downing Street', '10115', 'SW1A 2AA'])(
    'finds nothing for the address %j',
    async (query) => {
      expect(await placeSearch.search(query)).toEqual([]);
    },
  );
});

describe('results', () => {
  it('returns the position and area of a town', async () => {
    const [result] = await placeSearch.search('munich');

    expect(result).toEqual({
      kind: 'town',
      label: 'Munich',
      description: 'Bavaria, Germany',
      lat: 48.13743,
      lng: 11.57549,
    });
  });

  it('names the region in a country that reassigned its region codes', async () => {
    expect(await findFirstPlace('nha trang')).toBe('Nha Trang, Khanh Hoa, Vietnam');
  });

  it('ranks the best-known town of a name first', async () => {
    expect(await findFirstPlace('paris')).toBe('Paris, Île-de-France, France');
  });

  it('ranks an exact name above a larger town that starts with it', async () => {
    expect(await findFirstPlace('jackson')).toBe('Jackson, Mississippi, United States');
  });

  it('ranks an airport first for its code in capitals', async () => {
    const [result] = await placeSearch.search('SIN');

    expect(result?.label).toBe('Singapore Changi Airport (SIN)');
  });

  it('suggests a prominent city for a single letter', async () => {
    expect(await findFirstPlace('L')).toBe('London, England, United Kingdom');
  });

  it('lists a place once when it matches both as a name and as a name with an area', async () => {
    const results = await placeSearch.search('mexico city');

    expect(results.filter(({ label }) => label === 'Mexico City')).toHaveLength(1);
  });

  it('limits a common prefix to eight results', async () => {
    expect(await placeSearch.search('san m')).toHaveLength(8);
  });

  it('returns pasted coordinates as the only result', async () => {
    expect(await placeSearch.search('52.0946, 5.1236')).toEqual([
      {
        kind: 'coordinates',
        label: '52.0946, 5.1236',
        description: 'Exact point',
        lat: 52.0946,
        lng: 5.1236,
      },
    ]);
  });
});

describe('query syntax', () => {
  it.each(['"paris"', "'paris", 'paris*', '-paris', '%paris_'])(
    'ignores the punctuation in %s',
    async (query) => {
      expect(await findFirstPlace(query)).toBe('Paris, Île-de-France, France');
    },
  );

  it('finds nothing for punctuation alone', async () => {
    expect(await placeSearch.search('*')).toEqual([]);
  });

  it('reads OR as a word', async () => {
    expect(await findFirstPlace('springfield OR')).toBe('Springfield, Oregon, United States');
  });

  it('resolves for any text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (query) => {
        await expect(placeSearch.search(query)).resolves.toEqual(expect.any(Array));
      }),
    );
  });
});

describe('opening the database', () => {
  it.each([
    ['an empty query', ''],
    ['coordinates', '52.0946, 5.1236'],
    ['an oversized query', 'paris '.repeat(100_000)],
  ])('does not open it for %s', async (_title, query) => {
    const openDatabase = jest.fn(openPlacesFile);

    await createPlaceSearch(openDatabase).search(query);

    expect(openDatabase).not.toHaveBeenCalled();
  });

  it('opens it once for concurrent searches', async () => {
    const openDatabase = jest.fn(openPlacesFile);
    const { search } = createPlaceSearch(openDatabase);

    await Promise.all([search('p'), search('pa')]);

    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  it('rejects the search when opening fails', async () => {
    const { search } = createPlaceSearch(() => Promise.reject(new Error('disk full')));

    await expect(search('paris')).rejects.toThrow('disk full');
  });

  it('retries a failed open on the next search', async () => {
    const openDatabase = jest.fn(openPlacesFile).mockRejectedValueOnce(new Error('disk full'));
    const { search } = createPlaceSearch(openDatabase);
    await Promise.allSettled([search('paris')]);

    const [result] = await search('paris');

    expect(result?.label).toBe('Paris');
  });
});
