import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../platform/database/columns';
import { profiles } from '../profiles/schema';

/** The codes mailed in the last day, which the limits count. Address and code are keyed hashes. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    address_hash: text().notNull(),
    code_hash: text().notNull(),
    /** A spare code is a long one that was sent to an account when its network's codes had run out. */
    kind: text({ enum: ['short', 'long', 'spare'] })
      .notNull()
      .default('short'),
    wrong_guesses: integer().notNull().default(0),
    used: boolean().notNull().default(false),
    sent_at: instant().notNull().default(NOW),
    expires_at: instant().notNull(),
  },
  (table) => [index('sign_in_codes_by_address').on(table.address_hash)],
);

export const sessions = pgTable(
  'sessions',
  {
    token_hash: text().primaryKey(),
    id: uuid().notNull().defaultRandom(),
    /** Null once revoked, or the account is deleted. The row stays, to tell the device to erase itself. */
    user_id: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    /** Another of the account's devices signed this one out. */
    revoked: boolean().notNull().default(false),
    label: text(),
    created_at: instant().notNull().default(NOW),
    last_used_at: instant().notNull().default(NOW),
  },
  (table) => [index('sessions_by_user').on(table.user_id)],
);
