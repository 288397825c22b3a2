import { sql } from 'drizzle-orm';
import { check, date, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';

import { instant, ownerOnly } from '../../platform/database/columns';
import { ownedBy } from '../profiles/schema';
import { changeNumber } from '../../platform/sync/changes';

export const moodEntries = pgTable(
  'mood_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: ownedBy(),
    day: date().notNull(),
    /** Null once deleted. The emptied row tells other devices, and outranks older writes. */
    score: smallint(),
    tags: text().array().notNull(),
    /** Encrypted. */
    note: text(),
    updated_at: instant().notNull(),
    change_number: changeNumber(),
  },
  (table) => [
    unique('one_mood_a_day').on(table.user_id, table.day),
    unique('mood_changes').on(table.user_id, table.change_number),
    check('mood_score_range', sql`${table.score} between 1 and 5`),
    ownerOnly('only_the_owner', table.user_id),
  ],
);
