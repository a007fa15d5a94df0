import { getTableName, type SQL, sql, type Table } from 'drizzle-orm';
import type { BaseSQLiteDatabase, SQLiteColumn } from 'drizzle-orm/sqlite-core';

/**
 * A migrated database on one connection, so a query inside `transaction` is part of it. Building a
 * query costs more than executing it, so the stores prepare those that every automation run uses.
 */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** For the single-row tables, whose row a migration inserts. */
export function requireRow<Row>(row: Row | undefined, table: Table): Row {
  if (row === undefined) throw new Error(`Table ${getTableName(table)} has no row`);
  return row;
}

/** Returns the values of a prepared update: one placeholder per column, named by its key. */
export function createPlaceholders(columns: Record<string, SQLiteColumn>): Record<string, SQL> {
  const entries = Object.entries(columns).map(([key, column]) => [
    key,
    sql.param(sql.placeholder(key), column).getSQL(),
  ]);
  return Object.fromEntries(entries);
}
