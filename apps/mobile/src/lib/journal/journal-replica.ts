import {
  BEGINNING_OF_TIME,
  END_OF_TIME,
  isSameText,
  stampAfter,
  type JournalChange,
  type JournalEntry,
  type JournalWriteReply,
} from '@therapist-finder/contract';
import { inArray } from 'drizzle-orm';

import type { Queries } from '../database/device-database';
import { isRowRefusal, type Replica, type SyncContext } from '../sync/replica';
import { findEntryRow, NO_TEXT, patchEntryRow, putEntryRows, textColumns } from './entries';
import { journalEntries, type JournalRow, type SentWrite } from './table';

/** `epoch` dates a deletion, which comes after every version of that epoch. */
function toRow(change: JournalChange, epoch: string | null): JournalRow {
  const deleted = 'deleted' in change;
  const version = deleted
    ? { ...NO_TEXT, created_at: END_OF_TIME, updated_at: END_OF_TIME, recovered: false, epoch }
    : change;
  return {
    ...textColumns(version),
    id: change.id,
    syncState: 'synced',
    deleted,
    recovered: version.recovered,
    createdAt: version.created_at,
    updatedAt: version.updated_at,
    baseUpdatedAt: version.updated_at,
    baseEpoch: version.epoch,
    unanswered: null,
  };
}

/** A change that can't be adopted is not missed: sending the row is answered with what stands. */
function canAdopt(row: JournalRow | undefined, change: JournalChange): boolean {
  if (!row || row.syncState === 'synced') return true;
  if (row.unanswered) return false;
  return 'deleted' in change ? row.deleted : !row.deleted && isSameText(row, change);
}

function toWrite(row: JournalRow): SentWrite {
  return {
    id: row.id,
    title: row.title,
    body: row.body,
    recovered: row.recovered,
    created_at: row.createdAt,
    updated_at: row.updatedAt,
    base_updated_at: row.baseUpdatedAt,
    base_epoch: row.baseEpoch ?? undefined,
  };
}

/** The row's later typing, or its deletion, as an edit of the entry that holds what was sent. */
function continuing(row: JournalRow, holder: JournalEntry): JournalRow {
  return {
    ...row,
    id: holder.id,
    recovered: row.recovered || holder.id !== row.id,
    baseUpdatedAt: holder.updated_at,
    baseEpoch: holder.epoch,
    updatedAt: stampAfter(holder.updated_at, row.updatedAt),
    unanswered: null,
  };
}

/** Resolves to the id of the row that has whatever the person did after the write. */
async function takeAnswer(tx: Queries, write: SentWrite, answer: JournalWriteReply) {
  const row = (await findEntryRow(tx, write.id))!;
  const standing = toRow(answer, row.baseEpoch);
  const isLatest = !row.deleted && row.updatedAt === write.updated_at;
  const copy = answer.recovered_as;

  if (copy && canAdopt(await findEntryRow(tx, copy.id), copy)) {
    await putEntryRows(tx, [standing, isLatest ? toRow(copy, null) : continuing(row, copy)]);
    return copy.id;
  }
  if (isLatest) await putEntryRows(tx, [standing]);
  else if (!('deleted' in answer) && isSameText(answer, write)) {
    await putEntryRows(tx, [continuing(row, answer)]);
  } else await patchEntryRow(tx, row.id, { unanswered: null, baseUpdatedAt: BEGINNING_OF_TIME });
  return row.id;
}

async function sendWrite({ api, db }: SyncContext, write: SentWrite) {
  try {
    const answer = await api.putJournalEntry({ body: write });
    return await db.transact((tx) => takeAnswer(tx, write, answer));
  } catch (error) {
    if (isRowRefusal(error)) await patchEntryRow(db, write.id, { unanswered: null });
    throw error;
  }
}

async function sendRemoval({ api, db }: SyncContext, { id, baseUpdatedAt, baseEpoch }: JournalRow) {
  await api.deleteJournalEntry({
    params: { id },
    query: {
      base_updated_at: baseUpdatedAt ?? BEGINNING_OF_TIME,
      base_epoch: baseEpoch ?? undefined,
    },
  });
  await patchEntryRow(db, id, { syncState: 'synced' });
}

export const journalReplica: Replica<JournalChange> = {
  name: 'journal',
  table: journalEntries,
  key: journalEntries.id,
  fetchChanges: (api, query) => api.listJournalChanges({ query }),

  async absorb(tx, { items, epoch }) {
    const ids = items.map(({ id }) => id);
    const rows = await tx.select().from(journalEntries).where(inArray(journalEntries.id, ids));
    const byId = new Map(rows.map((row) => [row.id, row]));
    await putEntryRows(
      tx,
      items
        .filter((change) => canAdopt(byId.get(change.id), change))
        .map((change) => toRow(change, byId.get(change.id)?.baseEpoch ?? epoch)),
    );
  },

  async send(context, key) {
    const earlier = (await findEntryRow(context.db, key))?.unanswered;
    const id = earlier ? await sendWrite(context, earlier) : key;

    const row = await context.db.transact(async (tx) => {
      const latest = await findEntryRow(tx, id);
      if (latest?.syncState !== 'pending') return undefined;
      if (!latest.deleted) await patchEntryRow(tx, id, { unanswered: toWrite(latest) });
      return latest;
    });
    if (row) await (row.deleted ? sendRemoval(context, row) : sendWrite(context, toWrite(row)));
  },
};
