import { count, eq, getTableColumns, sql } from 'drizzle-orm';

import type { ImportantContact } from '@/domain/contact';
import { getMatchKey } from '@/domain/phoneNumber';

import type { Database } from './database';
import { importantContacts } from './schema';

const { matchKey, ...contactColumns } = getTableColumns(importantContacts);

function prepareQueries(database: Database) {
  return {
    selectByMatchKey: database
      .select(contactColumns)
      .from(importantContacts)
      .where(eq(matchKey, sql.placeholder('matchKey')))
      .prepare(),
  };
}

export class ContactStore {
  private readonly queries: ReturnType<typeof prepareQueries>;

  constructor(private readonly database: Database) {
    this.queries = prepareQueries(database);
  }

  listContacts(): ImportantContact[] {
    return this.database.select(contactColumns).from(importantContacts).all();
  }

  countContacts(): number {
    return this.database.select({ total: count() }).from(importantContacts).get()?.total ?? 0;
  }

  /** `number` must be normalized. */
  findContactByNumber(number: string): ImportantContact | undefined {
    return this.queries.selectByMatchKey.get({ matchKey: getMatchKey(number) });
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
