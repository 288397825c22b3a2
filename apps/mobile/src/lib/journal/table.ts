import type { JournalText, RouteInput } from '@therapist-finder/contract';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncStateColumn } from '../sync/sync-state';

export type SentWrite = RouteInput<'putJournalEntry'>['body'] & JournalText;

// SQLite reads a row from the left, so what a list or a search needs comes before the long texts.
export const journalEntries = sqliteTable(
  'journal_entries',
  {
    id: text().primaryKey(),
    syncState: syncStateColumn(),
    /** A deleted entry keeps its row without its text, to delete it again after a restore. */
    deleted: integer({ mode: 'boolean' }).notNull(),
    recovered: integer({ mode: 'boolean' }).notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    /** The server's version that this text grew from. Null while the server has never had it. */
    baseUpdatedAt: text('base_updated_at'),
    baseEpoch: text('base_epoch'),
    title: text(),
    firstLine: text('first_line').notNull(),
    searchText: text('search_text').notNull(),
    body: text().notNull(),
    /** A write that has had no answer. It is repeated as it was before anything newer goes. */
    unanswered: text({ mode: 'json' }).$type<SentWrite>(),
  },
  (entry) => [
    index('journal_by_date').on(entry.deleted, entry.createdAt),
    index('journal_by_sync_state').on(entry.syncState),
  ],
);

export type JournalRow = typeof journalEntries.$inferSelect;
