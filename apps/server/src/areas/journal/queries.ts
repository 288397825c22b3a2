import {
  journalEntryNotFound,
  toJournalChange,
  type JournalChange,
  type JournalContext,
  type JournalEntry,
  type JournalOutcome,
  type JournalRecord,
} from '@therapist-finder/contract';
import { and, eq } from 'drizzle-orm';
import { v5 as uuidFromName } from 'uuid';

import type { Cipher } from '../../platform/cipher';
import type { Queryable } from '../../platform/database/database';
import { lockDiariesToWrite, nextChangeNumber, readChanges } from '../diaries/changes';
import { readEpoch } from '../../platform/store/server-state';
import { journalEntries } from './schema';

type JournalRow = typeof journalEntries.$inferSelect;
type Rule = (standing: JournalRecord | undefined, context: JournalContext) => JournalOutcome;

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
export function journalOf(tx: Queryable, cipher: Cipher, user_id: string) {
  const isOwn = eq(journalEntries.user_id, user_id);
  const fingerprint = (text: string) => uuidFromName(cipher.keyedHash('journal', text), user_id);

  function toRecord({ user_id: _owner, change_number: _number, ...row }: JournalRow) {
    return { ...row, ...withText(row, cipher.decrypt) };
  }

  const toChange = (row: JournalRow) => toJournalChange(toRecord(row), user_id);

  async function toRow(record: JournalRecord): Promise<JournalRow> {
    const change_number = await nextChangeNumber(tx, journalEntries, user_id);
    return { ...record, ...withText(record, cipher.encrypt), user_id, change_number };
  }

  async function insertUnlessTaken(record: JournalRecord): Promise<boolean> {
    const row = await toRow(record);
    const { rowCount } = await tx.insert(journalEntries).values(row).onConflictDoNothing();
    return rowCount === 1;
  }

  return {
    /** Oldest first. */
    async all() {
      const rows = await tx
        .select()
        .from(journalEntries)
        .where(and(isOwn, eq(journalEntries.deleted, false)))
        .orderBy(journalEntries.created_at);
      return rows.map(toChange) as JournalEntry[];
    },

    changes: (cursor?: string) =>
      readChanges(tx, journalEntries, { userId: user_id, cursor }, toChange),

    /** Stores what one of the contract's rules decides for an entry, and returns what then stands. */
    async settle(id: string, rule: Rule): Promise<JournalChange> {
      await lockDiariesToWrite(tx, user_id);
      const isThisEntry = and(isOwn, eq(journalEntries.id, id));
      const [row] = await tx.select().from(journalEntries).where(isThisEntry);
      const before = row && toRecord(row);
      const { standing, recovered } = rule(before, { epoch: await readEpoch(tx), fingerprint });

      if (!before) {
        // An id that is taken, yet out of sight, is someone else's.
        if (!(await insertUnlessTaken(standing))) throw journalEntryNotFound();
      } else if (standing !== before) {
        const columns = await toRow(standing);
        await tx.update(journalEntries).set(columns).where(isThisEntry);
      }
      if (recovered) await insertUnlessTaken(recovered);
      return toJournalChange(standing, user_id);
    },
  };
}
