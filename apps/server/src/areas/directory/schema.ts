import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sessionFormatType, therapistProfiles } from '../profiles/schema';

/**
 * A row for each therapist who is listed in Find, kept by the triggers in `routines/directory.sql`.
 * It holds only what a search reads, with texts folded as `foldForSearch` does.
 */
export const listings = pgTable(
  'listings',
  {
    user_id: uuid()
      .primaryKey()
      .references(() => therapistProfiles.user_id, { onDelete: 'cascade' }),
    name: text().notNull(),
    specialties: text().array().notNull(),
    languages: text().array().notNull(),
    format: sessionFormatType().array().notNull(),
    accepting: boolean().notNull(),
  },
  (table) => [
    index('listings_by_specialty').using('gin', table.specialties),
    index('listings_by_language').using('gin', table.languages),
  ],
);
