import type { NormalizedNumber } from './phoneNumber';
import { getNameKey, normalizeName } from './text';

export const MAX_CONTACT_NAME_LENGTH = 80;

export type ImportantContact = NormalizedNumber & { id: string; name: string; createdAt: number };

/** Returns a valid name: `name` truncated to the limit, or `displayNumber` if `name` is blank. */
export function getPickedContactName(name: string, displayNumber: string): string {
  if (getNameKey(name) === '') return displayNumber;
  return Array.from(normalizeName(name)).slice(0, MAX_CONTACT_NAME_LENGTH).join('');
}

/** Returns the first letter of `name` in upper case, or `null` if it has no letter. */
export function getInitial(name: string): string | null {
  return name.match(/\p{L}/u)?.[0].toUpperCase() ?? null;
}
