import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queries } from './device-database';

/** Inserts the rows. Each wholly replaces any row that has its `key`. */
export async function putRows<Table extends SQLiteTable>(
  db: Queries,
  table: Table,
  key: SQLiteColumn,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const fields = columns.map(([field, { name }]) => [field, sql`excluded.${sql.identifier(name)}`]);
  const set = Object.fromEntries(fields);
  await db.insert(table).values(rows).onConflictDoUpdate({ target: key, set });
}
