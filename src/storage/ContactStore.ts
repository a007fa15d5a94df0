import { count, eq, getTableColumns } from 'drizzle-orm';

import type { ImportantContact } from '@/domain/contact';
import { getMatchKey } from '@/domain/phoneNumber';

import type { Database } from './database';
import { importantContacts } from './schema';

const { matchKey, ...contactColumns } = getTableColumns(importantContacts);

export class ContactStore {
  constructor(private readonly database: Database) {}

  listContacts(): ImportantContact[] {
    return this.database.select(contactColumns).from(importantContacts).all();
  }

  countContacts(): number {
    return this.database.select({ total: count() }).from(importantContacts).get()?.total ?? 0;
  }

  /** `number` must be normalized. */
  findContactByNumber(number: string): ImportantContact | undefined {
    return this.database
      .select(contactColumns)
      .from(importantContacts)
      .where(eq(matchKey, getMatchKey(number)))
      .get();
  }

  /** Does nothing if a contact with a matching number exists. */
  insertContact(contact: ImportantContact): void {
    const row = { ...contact, matchKey: getMatchKey(contact.number) };
    this.database.insert(importantContacts).values(row).onConflictDoNothing().run();
  }

  deleteContact(id: string): void {
    this.database.delete(importantContacts).where(eq(importantContacts.id, id)).run();
  }
}
