import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../platform/database/columns';
import { profiles } from '../profiles/schema';

/** An address's newest code. Both are stored as keyed hashes. */
export const signInCodes = pgTable('sign_in_codes', {
  address_hash: text().primaryKey(),
  code_hash: text().notNull(),
  wrong_guesses: integer().notNull().default(0),
  expires_at: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    token_hash: text().primaryKey(),
    /** Null once the account is deleted. The row stays, to tell the device to wipe itself. */
    user_id: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    last_used_at: instant().notNull().default(NOW),
  },
  (table) => [index('sessions_by_user').on(table.user_id)],
);
