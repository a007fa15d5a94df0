import type { NormalizedNumber } from './phoneNumber';

export const MAX_CONTACT_NAME_LENGTH = 80;

export type ImportantContact = NormalizedNumber & { id: string; name: string; createdAt: number };
