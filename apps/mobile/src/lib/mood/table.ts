import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncStateColumn } from '../sync/sync-state';

export interface MoodFields {
  score: number | null;
  tags: string[];
  note: string;
}

export interface MoodVersion extends MoodFields {
  updatedAt: string;
}

export const moodDays = sqliteTable('mood_days', {
  day: text().primaryKey(),
  /** Null once deleted. The row stays, so that an older write can't bring the day back. */
  score: integer(),
  tags: text({ mode: 'json' }).$type<string[]>().notNull(),
  note: text().notNull(),
  updatedAt: text('updated_at').notNull(),
  syncState: syncStateColumn(),
  /** The server's version that this row grew from. Null while the device has seen none. */
  base: text({ mode: 'json' }).$type<MoodVersion>(),
  /** A write that has had no answer. It is repeated as it was before anything newer goes. */
  unanswered: text({ mode: 'json' }).$type<MoodVersion>(),
});

export type MoodRow = typeof moodDays.$inferSelect;
