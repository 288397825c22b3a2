import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

/** For `onConflictDoUpdate`: each new row wholly replaces the one that has its key. */
export function replacing(table: SQLiteTable, key: SQLiteColumn) {
  const columns = Object.entries(getTableColumns(table));
  const set = columns.map(([field, { name }]) => [field, sql`excluded.${sql.identifier(name)}`]);
  return { target: key, set: Object.fromEntries(set) };
}
