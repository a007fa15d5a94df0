import { parseDigits } from 'libphonenumber-js';

import { removeInvisibleCharacters } from './text';

const RADIUS_PATTERN = /^(\d*[.,]?\d+)\.?(km|m|meters|metres)?$/;
const THOUSANDS_PATTERN = /^[1-9][.,]\d{3}$/;

/**
 * Reads a typed radius such as "150", "150 m", "1,000", "1.000", "1,5 km" or "١٥٠" as whole metres.
 * Returns `null` if `text` is not a length. The result may be outside the allowed range.
 */
export function parseRadiusM(text: string): number | null {
  const compactText = removeInvisibleCharacters(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’\u066c]/g, '')
    .replace(/\D/g, (character) => parseDigits(character) || character);
  const [, amount, unit] = RADIUS_PATTERN.exec(compactText) ?? [];
  if (amount === undefined) return null;

  // "1.500" is 1500 m both as metres with a thousands separator and as kilometres.
  const metersPerUnit = unit === 'km' || THOUSANDS_PATTERN.test(amount) ? 1000 : 1;
  return Math.round(Number(amount.replace(',', '.')) * metersPerUnit);
}
