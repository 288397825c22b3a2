import {
  toJournalChange,
  type JournalEntry,
  type JournalRecord,
  type JournalStore,
} from '@therapist-finder/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { v5 as uuidFromName } from 'uuid';

import type { Cipher } from '../../platform/cipher';
import type { Queryable } from '../../platform/database/database';
import { lockDiariesToWrite, nextChangeNumber, readChanges } from '../diaries/changes';
import { readEpoch } from '../../platform/store/server-state';
import { entryBytes, recordGrowth } from './quota';
import { journalEntries } from './schema';

type JournalRow = typeof journalEntries.$inferSelect;

const OLDEST_FIRST = [journalEntries.created_at, journalEntries.id];

function withText(
  { id, title, body }: Pick<JournalRecord, 'id' | 'title' | 'body'>,
  convert: (text: string, context: string) => string,
) {
  return {
    title: title && convert(title, `journal title:${id}`),
    body: body && convert(body, `journal body:${id}`),
  };
}

/** One person's journal. `tx` acts as that person. */
export function createJournal(tx: Queryable, cipher: Cipher, user_id: string) {
  const isOwn = eq(journalEntries.user_id, user_id);
  const isKept = and(isOwn, eq(journalEntries.deleted, false));
  const fingerprint = (text: string) => uuidFromName(cipher.keyedHash('journal', text), user_id);

  function toRecord({ user_id: _owner, change_number: _number, ...row }: JournalRow) {
    return { ...row, ...withText(row, cipher.decrypt) };
  }

  const toChange = (row: JournalRow) => toJournalChange(toRecord(row), user_id);

  async function toRow(record: JournalRecord): Promise<JournalRow> {
    const change_number = await nextChangeNumber(tx, journalEntries, user_id);
    return { ...record, ...withText(record, cipher.encrypt), user_id, change_number };
  }

  return {
    /** Oldest first. */
    async allIds(): Promise<string[]> {
      const rows = await tx
        .select({ id: journalEntries.id })
        .from(journalEntries)
        .where(isKept)
        .orderBy(...OLDEST_FIRST);
      return rows.map(({ id }) => id);
    },

    async withIds(ids: string[]) {
      const rows = await tx
        .select()
        .from(journalEntries)
        .where(and(isKept, inArray(journalEntries.id, ids)))
        .orderBy(...OLDEST_FIRST);
      return rows.map(toChange) as JournalEntry[];
    },

    changes: (cursor?: string) =>
      readChanges(tx, journalEntries, { userId: user_id, cursor, rowBytes: entryBytes }, toChange),

    /** Runs the contract's write or removal, and holds the result to the quota. */
    async edit<Result>(work: (store: JournalStore) => Promise<Result>): Promise<Result> {
      await lockDiariesToWrite(tx, user_id);
      const withId = (id: string) => and(isOwn, eq(journalEntries.id, id));
      const size = { bytes: entryBytes };
      let growth = 0;
      const result = await work({
        userId: user_id,
        epoch: await readEpoch(tx),
        fingerprint,
        async find(id) {
          const [row] = await tx.select().from(journalEntries).where(withId(id));
          return row && toRecord(row);
        },
        async insert(record) {
          const row = await toRow(record);
          const [added] = await tx
            .insert(journalEntries)
            .values(row)
            .onConflictDoNothing()
            .returning(size);
          growth += added?.bytes ?? 0;
          return added !== undefined;
        },
        async update(record) {
          const row = await toRow(record);
          const [before] = await tx.select(size).from(journalEntries).where(withId(record.id));
          const [after] = await tx
            .update(journalEntries)
            .set(row)
            .where(withId(record.id))
            .returning(size);
          growth += after!.bytes - before!.bytes;
        },
      });
      await recordGrowth(tx, user_id, growth);
      return result;
    },
  };
}
