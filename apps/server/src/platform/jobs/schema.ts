import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../database/columns';

/** Work that follows from a change, saved in the same transaction as that change. */
export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().notNull(),
    subject_id: uuid().notNull(),
    run_at: instant().notNull().default(NOW),
    attempts: integer().notNull().default(0),
  },
  (table) => [
    index('jobs_by_time').on(table.run_at),
    uniqueIndex('jobs_wait_once')
      .on(table.kind, table.subject_id)
      .where(sql`${table.attempts} = 0`),
  ],
);
