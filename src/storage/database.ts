import { getTableName, type Table } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A migrated database on one connection, so a query inside `transaction` is part of it. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** For the single-row tables, whose row a migration inserts. */
export function requireRow<Row>(row: Row | undefined, table: Table): Row {
  if (row === undefined) throw new Error(`Table ${getTableName(table)} has no row`);
  return row;
}
