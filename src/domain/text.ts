/** Zero-width characters, direction marks and soft hyphens, which pasted text often contains. */
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Counts code points, as SQLite's `length` does; `text.length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns `name` as it is stored: composed, trimmed and with single spaces. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns a key that is equal for names that differ only in case, spacing or Unicode form. */
export function getNameKey(name: string): string {
  const visibleName = normalizeName(removeInvisibleCharacters(name).normalize('NFKC'));
  // Lowering and then raising the case folds ẞ, ß and SS together, and İ to I plus a combining dot.
  return visibleName.toLowerCase().toUpperCase().replaceAll('I\u0307', 'I');
}

/** Returns "1 zone" or "2 zones". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
