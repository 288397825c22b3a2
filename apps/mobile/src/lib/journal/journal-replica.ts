import {
  BEGINNING_OF_TIME,
  END_OF_TIME,
  isSameText,
  Refusal,
  stampAfter,
  type JournalChange,
} from '@therapist-finder/contract';
import { inArray } from 'drizzle-orm';

import type { Queries } from '../database/device-database';
import type { Replica, SyncContext } from '../sync/replica';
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

async function takeAnswer(tx: Queries, write: SentWrite, standing: JournalChange) {
  const row = (await findEntryRow(tx, write.id))!;
  if (!row.deleted && row.updatedAt === write.updated_at) {
    return putEntryRows(tx, [toRow(standing, row.baseEpoch)]);
  }
  // The person went on typing, or deleted the entry. That follows the write only if the write stands.
  const stands = !('deleted' in standing) && isSameText(standing, write);
  await patchEntryRow(tx, row.id, {
    unanswered: null,
    ...(stands
      ? {
          baseUpdatedAt: standing.updated_at,
          baseEpoch: standing.epoch,
          updatedAt: stampAfter(standing.updated_at, row.updatedAt),
        }
      : { baseUpdatedAt: BEGINNING_OF_TIME }),
  });
}

async function sendWrite({ api, db }: SyncContext, write: SentWrite) {
  try {
    const standing = await api.putJournalEntry({ body: write });
    await db.transact((tx) => takeAnswer(tx, write, standing));
  } catch (error) {
    if (error instanceof Refusal && [413, 422].includes(error.status)) {
      await patchEntryRow(db, write.id, { unanswered: null });
    }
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

  async send(context, id) {
    const earlier = (await findEntryRow(context.db, id))?.unanswered;
    if (earlier) await sendWrite(context, earlier);

    const row = await context.db.transact(async (tx) => {
      const latest = await findEntryRow(tx, id);
      if (latest?.syncState !== 'pending') return undefined;
      if (!latest.deleted) await patchEntryRow(tx, id, { unanswered: toWrite(latest) });
      return latest;
    });
    if (row) await (row.deleted ? sendRemoval(context, row) : sendWrite(context, toWrite(row)));
  },
};
