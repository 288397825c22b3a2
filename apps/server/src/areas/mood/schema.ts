import { date, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { instant, ownerOnly } from '../../platform/database/columns';
import { ownedBy } from '../profiles/schema';
import { changeNumber } from '../diaries/changes';

export const moodEntries = pgTable(
  'mood_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: ownedBy(),
    day: date().notNull(),
    /**
     * The score and tags, as encrypted JSON. Null once deleted: the emptied row tells other
     * devices, and outranks older writes.
     */
    rating: text(),
    /** Encrypted. */
    note: text(),
    updated_at: instant().notNull(),
    change_number: changeNumber(),
  },
  (table) => [
    unique('one_mood_a_day').on(table.user_id, table.day),
    unique('mood_changes').on(table.user_id, table.change_number),
    ownerOnly('only_the_owner', table.user_id),
  ],
);
