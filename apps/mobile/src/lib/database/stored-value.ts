import { eq } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Queries } from './device-database';
import { putRows } from './put-rows';

export const storedValues = sqliteTable('stored_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

/** One small JSON value on the device. Its shape is a stored format: change it with a migration. */
export function storedValue<Value>(key: string) {
  const thisKey = eq(storedValues.key, key);
  return {
    async read(db: Queries): Promise<Value | undefined> {
      const [row] = await db.select().from(storedValues).where(thisKey);
      return row?.value as Value | undefined;
    },
    async write(db: Queries, value: NonNullable<Value>): Promise<void> {
      await putRows(db, storedValues, storedValues.key, [{ key, value }]);
    },
    async remove(db: Queries): Promise<void> {
      await db.delete(storedValues).where(thisKey);
    },
  };
}

export type StoredValue<Value> = ReturnType<typeof storedValue<Value>>;
