/** Letters that Unicode normalization does not reduce to the letter that people type instead. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ə: 'a',
  ς: 'σ',
};

const DIACRITICS_AND_APOSTROPHES = /[\p{Mn}\p{Lm}'‘’`]/gu;
const WORD = /[\p{L}\p{Mc}\p{N}]+/gu;

/**
 * Splits `text` into words without case, diacritics or punctuation. Both the index and the queries
 * use this function, so a change to it requires `npm run build:places`.
 */
export function getSearchWords(text: string): string[] {
  const baseText = text.normalize('NFKD').toLowerCase().replace(DIACRITICS_AND_APOSTROPHES, '');
  const letters = Array.from(baseText, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  // NFC recomposes the Hangul syllables that NFKD decomposed.
  return letters.join('').normalize('NFC').match(WORD) ?? [];
}
