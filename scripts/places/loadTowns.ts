import { getSearchWords } from '@/storage/places/getSearchWords';

import { createArea } from './createArea';
import { createSpellings, createSuffixes } from './createSearchNames';
import { findRegionName } from './findRegionName';
import { AIRPORT_CODES } from './loadAirports';
import type { Place } from './Place';
import { readTownRecords, type TownRecord } from './readTownRecords';

const MIN_POPULATION = 5000;
const CAPITAL_FEATURE_CODE = 'PPLC';
/** Historical, abandoned and destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW'];

const MAX_ALTERNATE_NAME_LENGTH = 30;

const ALTERNATE_NAME_PENALTY = 13;
const SUFFIX_PENALTY = 20;

/** Returns the towns in descending order of population. */
export function loadTowns(): Place[] {
  return readTownRecords()
    .filter(
      (town) => town.population >= MIN_POPULATION || town.featureCode === CAPITAL_FEATURE_CODE,
    )
    .filter((town) => !EXCLUDED_FEATURE_CODES.includes(town.featureCode))
    .sort((first, second) => second.population - first.population)
    .map(createTownPlace);
}

function createTownPlace(town: TownRecord): Place {
  const score = getTownScore(town);
  return {
    name: town.name,
    isAirport: false,
    lat: town.lat,
    lng: town.lng,
    area: createArea({ countryCode: town.countryCode, regionName: findRegionName(town) }),
    searchNames: [
      ...createSpellings(town.name, score),
      ...createSpellings(town.asciiName, score),
      ...createSuffixes(town.name, score - SUFFIX_PENALTY),
      ...town.alternateNames
        .filter(isSearchableAlternateName)
        .map((name) => ({ words: getSearchWords(name), score: score - ALTERNATE_NAME_PENALTY })),
    ],
  };
}

/** The name count measures how widely known a town is, which population alone does not. */
function getTownScore({ population, alternateNames }: TownRecord): number {
  return Math.round(10 * Math.log10((population + 1) * (alternateNames.length + 1)));
}

/** GeoNames also lists ceremonial names, airport codes and lower-case machine transliterations. */
function isSearchableAlternateName(name: string): boolean {
  return (
    name.length <= MAX_ALTERNATE_NAME_LENGTH &&
    !AIRPORT_CODES.has(name) &&
    !/^[a-z' -]+$/.test(name)
  );
}
