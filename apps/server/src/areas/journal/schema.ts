import { bigint, boolean, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { instant, ownerOnly } from '../../platform/database/columns';
import { ownedBy } from '../profiles/schema';
import { changeNumber } from '../diaries/changes';

/** Each row is a `JournalRecord` of the contract. */
export const journalEntries = pgTable(
  'journal_entries',
  {
    id: uuid().primaryKey(),
    user_id: ownedBy(),
    /** Encrypted. */
    title: text(),
    /** Encrypted. */
    body: text().notNull(),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
    epoch: text().notNull(),
    recovered: boolean().notNull(),
    deleted: boolean().notNull(),
    writes: uuid().array().notNull(),
    change_number: changeNumber(),
  },
  (table) => [
    unique('journal_changes').on(table.user_id, table.change_number),
    ownerOnly('only_the_owner', table.user_id),
  ],
);

/** The size of a person's journal, so that a write need not add up every entry. */
export const journalSizes = pgTable(
  'journal_sizes',
  { user_id: ownedBy().primaryKey(), bytes: bigint({ mode: 'number' }).notNull() },
  (table) => [ownerOnly('only_the_owner', table.user_id)],
);
