import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';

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

/** One row for each use of a limit that must hold across processes and restarts. */
export const limitHits = pgTable(
  'limit_hits',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A keyed hash, so that no address is stored. */
    key: text().notNull(),
    expires_at: instant().notNull(),
  },
  (table) => [index('limit_hits_by_key').on(table.key, table.expires_at)],
);
