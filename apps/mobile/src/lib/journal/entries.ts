import {
  BEGINNING_OF_TIME,
  foldForSearch,
  isSameText,
  journalTextSchema,
  stampAfter,
  type JournalText,
} from '@therapist-finder/contract';
import { and, desc, eq, ne, sql } from 'drizzle-orm';

import type { DeviceDatabase, Queries } from '../database/device-database';
import { putRows } from '../database/put-rows';
import { journalEntries, type JournalRow } from './table';

/** The first line with anything on it, as much of it as a card can show. */
const FIRST_LINE = /\S.{0,199}/u;

export const NO_TEXT: JournalText = { title: null, body: '' };

export function textColumns({ title, body }: JournalText) {
  const firstLine = FIRST_LINE.exec(body)?.[0] ?? '';
  return { title, body, firstLine, searchText: foldForSearch(`${title ?? ''} ${body}`) };
}

export function findEntryRow(db: Queries, id: string): Promise<JournalRow | undefined> {
  return db.select().from(journalEntries).where(eq(journalEntries.id, id)).get();
}

export async function patchEntryRow(db: Queries, id: string, columns: Partial<JournalRow>) {
  await db.update(journalEntries).set(columns).where(eq(journalEntries.id, id));
}

export async function putEntryRows(db: Queries, rows: JournalRow[]) {
  await putRows(db, journalEntries, journalEntries.id, rows);
}

/** The newest entries that hold every word of `search`, whatever its case and accents. */
export function listEntries(db: Queries, search: string, limit: number) {
  const { id, title, firstLine, createdAt, recovered, syncState } = journalEntries;
  const words = new Set(foldForSearch(search).match(/\S+/g));
  const holdsWords = [...words].map((word) => sql`instr(${journalEntries.searchText}, ${word})`);
  return db
    .select({ id, title, firstLine, createdAt, recovered, syncState })
    .from(journalEntries)
    .where(and(eq(journalEntries.deleted, false), ...holdsWords))
    .orderBy(desc(createdAt))
    .limit(limit);
}

const ROWS_AT_A_TIME = 250;

/** Draws every entry into SQLite's cache, in steps that let other queries through between them. */
export async function prepareForSearch(db: Queries): Promise<void> {
  let after = 0;
  for (;;) {
    const rows = await db
      .select({ rowid: sql<number>`rowid`, size: sql`length(${journalEntries.searchText})` })
      .from(journalEntries)
      .where(sql`rowid > ${after}`)
      .orderBy(sql`rowid`)
      .limit(ROWS_AT_A_TIME);
    if (rows.length < ROWS_AT_A_TIME) return;
    after = rows.at(-1)!.rowid;
  }
}

export type EntrySummary = Awaited<ReturnType<typeof listEntries>>[number];

/** An entry as an editor last read or saved it. A sync may have changed the row since. */
export interface SeenEntry extends JournalText {
  id: string;
  createdAt: string;
  recovered: boolean;
}

/** The recovered entries that conflicts over this one have left. They share its date. */
export function listCopies(db: Queries, { id, createdAt }: Pick<SeenEntry, 'id' | 'createdAt'>) {
  const entry = journalEntries;
  const isCopy = and(
    eq(entry.deleted, false),
    eq(entry.createdAt, createdAt),
    eq(entry.recovered, true),
    ne(entry.id, id),
  );
  return db.select().from(entry).where(isCopy);
}

/** The entry's row, or the recovered copy to which a conflict has moved the text that was seen. */
export async function findSeenRow(db: Queries, seen: SeenEntry): Promise<JournalRow | undefined> {
  const row = await findEntryRow(db, seen.id);
  if (row && !row.deleted && isSameText(row, seen)) return row;
  return (await listCopies(db, seen)).find((copy) => isSameText(copy, seen)) ?? row;
}

/** Someone who has not seen the row's text must not claim its version, or that text would be lost. */
function baseFor(row: JournalRow, seen: JournalText) {
  return isSameText(row, seen) ? row.baseUpdatedAt : BEGINNING_OF_TIME;
}

/** Saves over `seen`, or as a new entry when there is none or it can no longer be written over. */
export function saveEntry(
  db: DeviceDatabase,
  seen: SeenEntry | undefined,
  text: JournalText,
  newId: () => string,
): Promise<SeenEntry> {
  const syncState = journalTextSchema.safeParse(text).success ? 'pending' : 'held';
  const columns = { ...textColumns(text), syncState } as const;
  return db.transact(async (tx) => {
    const now = new Date().toISOString();
    const row = seen && (await findSeenRow(tx, seen));
    if (row && !row.deleted && (row.syncState === 'synced' || isSameText(row, seen))) {
      const recovered = seen.recovered || row.id !== seen.id;
      await patchEntryRow(tx, row.id, {
        ...columns,
        recovered,
        updatedAt: stampAfter(row.updatedAt, now),
        baseUpdatedAt: baseFor(row, seen),
      });
      return { ...seen, ...text, id: row.id, recovered };
    }
    const entry = { id: newId(), createdAt: seen?.createdAt ?? now, recovered: seen !== undefined };
    await tx
      .insert(journalEntries)
      .values({ ...entry, ...columns, deleted: false, updatedAt: now });
    return { ...entry, ...text };
  });
}

export function removeEntry(db: DeviceDatabase, seen: SeenEntry): Promise<void> {
  return db.transact(async (tx) => {
    const row = await findSeenRow(tx, seen);
    if (!row || row.deleted) return;
    if (row.baseUpdatedAt === null && !row.unanswered) {
      await tx.delete(journalEntries).where(eq(journalEntries.id, row.id));
      return;
    }
    await patchEntryRow(tx, row.id, {
      ...textColumns(NO_TEXT),
      deleted: true,
      syncState: 'pending',
      baseUpdatedAt: baseFor(row, seen),
    });
  });
}
