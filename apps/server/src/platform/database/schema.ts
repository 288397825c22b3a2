import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

/**
 * SQL has no key, so a migration that encrypts a column moves its values here. They are encrypted
 * and put back before the data is used, which leaves this table empty.
 */
export const waitingText = pgTable('waiting_text', {
  table_name: text().notNull(),
  column_name: text().notNull(),
  /** The `id` of the row that the value belongs to. */
  row_id: uuid().notNull(),
  /** What the code that reads the value gives to `cipher.decrypt`. */
  context: text().notNull(),
  text: text().notNull(),
});
