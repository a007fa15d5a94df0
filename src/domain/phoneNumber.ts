import {
  isSupportedCountry,
  parseDigits,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

import { removeInvisibleCharacters } from './text';

export type NormalizedNumber = {
  /** International digits, or the digits as typed for a number that does not parse. */
  number: string;
  displayNumber: string;
};

const MATCHED_DIGIT_COUNT = 9;
const MIN_DIGIT_COUNT = 3;
const MAX_DIGIT_COUNT = 17;
const PUNCTUATION = /[\s+()./\u2010-\u2015\u2212-]/g;

/** Returns `null` if `text` is not a phone number. National formats are read as in `regionCode`. */
export function normalizePhoneNumber(
  text: string,
  regionCode: string | null,
): NormalizedNumber | null {
  const visibleText = removeInvisibleCharacters(text).normalize('NFKC').trim();
  const country = regionCode !== null && isSupportedCountry(regionCode) ? regionCode : undefined;

  // People write 00 for + even in regions where the international prefix is a different one.
  const textWithPlus = parseIncompletePhoneNumber(visibleText).replace(/^00/, '+');
  const candidates = [visibleText, ...(textWithPlus.startsWith('+') ? [textWithPlus] : [])].map(
    (candidate) => parsePhoneNumberFromString(candidate, country),
  );
  const parsed =
    candidates.find((candidate) => candidate?.isValid()) ??
    candidates.find((candidate) => candidate?.isPossible());
  if (parsed) {
    return { number: parseDigits(parsed.number), displayNumber: parsed.formatInternational() };
  }

  // Only a local number, such as a short code, can be valid without parsing.
  if (textWithPlus.startsWith('+')) return null;
  const digits = parseDigits(visibleText);
  const hasOnlyDigits = visibleText.replace(PUNCTUATION, '').length === digits.length;
  const hasValidLength = digits.length >= MIN_DIGIT_COUNT && digits.length <= MAX_DIGIT_COUNT;
  return hasOnlyDigits && hasValidLength ? { number: digits, displayNumber: textWithPlus } : null;
}

/** Two normalized numbers belong to the same caller when their keys are equal. */
export function getMatchKey(number: string): string {
  return number.slice(-MATCHED_DIGIT_COUNT);
}
