import { getSearchWords } from '@/storage/places/getSearchWords';

import type { SearchName } from './Place';

const EQUIVALENT_WORDS = [
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['sankt', 'st'],
  ['sint', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
];
const GENERIC_WORDS = ['airport', 'international', 'regional', 'municipal', 'city'];

/** Returns `name` as written, and with each abbreviation applied or spelled out. */
export function createSpellings(name: string, score: number): SearchName[] {
  const words = getSearchWords(name);
  const variants = EQUIVALENT_WORDS.filter((group) =>
    words.some((word) => group.includes(word)),
  ).flatMap((group) =>
    group.map((spelling) => words.map((word) => (group.includes(word) ? spelling : word))),
  );
  return [words, ...variants].map((variant) => ({ words: variant, score }));
}

/** Returns `name` from each later word onwards, so that `vegas` finds Las Vegas. */
export function createSuffixes(name: string, score: number): SearchName[] {
  const words = getSearchWords(name);
  return words.flatMap((word, index) =>
    index > 0 && isDistinctiveWord(word) ? [{ words: words.slice(index), score }] : [],
  );
}

function isDistinctiveWord(word: string): boolean {
  return !GENERIC_WORDS.includes(word) && !/^\d/.test(word);
}
