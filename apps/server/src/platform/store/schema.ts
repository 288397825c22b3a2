import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const serverState = pgTable(
  'server_state',
  {
    only_row: boolean().primaryKey().default(true),
    /** Names the key that private text is encrypted with. */
    key_id: text().notNull(),
    /** A restore replaces it, which tells devices that counters may have gone back. */
    epoch: uuid().notNull().defaultRandom(),
  },
  (table) => [check('server_state_one_row', sql`${table.only_row}`)],
);
