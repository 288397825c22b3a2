import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';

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
