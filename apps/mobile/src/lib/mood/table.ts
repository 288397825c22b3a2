import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncStateColumn } from '../sync/sync-state';

export const moodDays = sqliteTable('mood_days', {
  day: text().primaryKey(),
  /** Null once deleted. The row stays, so that an older write can't bring the day back. */
  score: integer(),
  tags: text({ mode: 'json' }).$type<string[]>().notNull(),
  note: text().notNull(),
  updatedAt: text('updated_at').notNull(),
  syncState: syncStateColumn(),
});

export type MoodRow = typeof moodDays.$inferSelect;
