import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW, ownerOnly } from '../../platform/database/columns';
import { ownedBy, sessionFormatType, therapistProfiles } from '../profiles/schema';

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
    /** One spelling a line. */
    name: text().notNull(),
    /** Empty unless they see people in person. */
    town: text().notNull(),
    licensed_in: text().array().notNull(),
    /** The country of each of those regions. */
    countries: text().array().notNull(),
    specialties: text().array().notNull(),
    languages: text().array().notNull(),
    format: sessionFormatType().array().notNull(),
    accepting: boolean().notNull(),
  },
  (table) => [
    index('listings_by_specialty').using('gin', table.specialties),
    index('listings_by_language').using('gin', table.languages),
    index('listings_by_region').using('gin', table.licensed_in),
  ],
);

/** The therapists whom a client has saved. Nobody else sees it, the therapists included. */
export const shortlists = pgTable(
  'shortlists',
  { client_id: ownedBy(), therapist_id: ownedBy(), saved_at: instant().notNull().default(NOW) },
  (table) => [
    primaryKey({ columns: [table.client_id, table.therapist_id] }),
    index('shortlists_by_therapist').on(table.therapist_id),
    ownerOnly('clients_own', table.client_id),
  ],
);
