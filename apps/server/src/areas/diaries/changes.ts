import { CHANGES_PER_PAGE, type ChangePage } from '@therapist-finder/contract';
import { and, eq, gt, max, type SQL } from 'drizzle-orm';
import { bigint, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

import { deleted } from '../auth/sessions';
import { lockNames, type Queryable } from '../../platform/database/database';
import { profiles } from '../profiles/schema';
import { readEpoch } from '../../platform/store/server-state';

const PAGE_BYTES = 1e6;

/** A row's place among its owner's changes. Rows are only ever emptied, so the count never falls. */
export const changeNumber = () => bigint({ mode: 'number' }).notNull();

type SyncedTable = PgTable & { user_id: PgColumn; change_number: PgColumn };

/** Held until commit, so change numbers become visible in order and no cursor skips one. */
export function lockDiaries(tx: Queryable, userId: string): Promise<void> {
  return lockNames(tx, `diaries of ${userId}`);
}

/** The same for a write, which may have waited for the account's deletion. */
export async function lockDiariesToWrite(tx: Queryable, userId: string): Promise<void> {
  await lockDiaries(tx, userId);
  if ((await tx.$count(profiles, eq(profiles.id, userId))) === 0) throw deleted();
}

/** To write with it, call it under `lockDiaries`. */
export async function nextChangeNumber(tx: Queryable, table: SyncedTable, userId: string) {
  const [latest] = await tx
    .select({ number: max(table.change_number) })
    .from(table)
    .where(eq(table.user_id, userId));
  return Number(latest?.number ?? 0) + 1;
}

/** A page of long entries ends early, since reading it holds up everyone else's requests. */
async function rowsThatFit(
  tx: Queryable,
  table: SyncedTable,
  where: SQL | undefined,
  bytes: SQL<number>,
) {
  const sizes = await tx
    .select({ bytes })
    .from(table as PgTable)
    .where(where)
    .orderBy(table.change_number)
    .limit(CHANGES_PER_PAGE);
  let total = 0;
  const overflow = sizes.findIndex((row) => (total += row.bytes) > PAGE_BYTES);
  return overflow < 0 ? CHANGES_PER_PAGE : overflow + 1;
}

export async function readChanges<Table extends SyncedTable, Change>(
  tx: Queryable,
  table: Table,
  { userId, cursor = '0', rowBytes }: { userId: string; cursor?: string; rowBytes?: SQL<number> },
  toChange: (row: Table['$inferSelect']) => Change,
): Promise<ChangePage<Change>> {
  // A cursor past the counter is from before a restore, and would hide the changes made since.
  const isAhead = Number(cursor) >= (await nextChangeNumber(tx, table, userId));
  const after = isAhead ? 0 : Number(cursor);
  const isNewer = and(eq(table.user_id, userId), gt(table.change_number, after));
  const limit = rowBytes ? await rowsThatFit(tx, table, isNewer, rowBytes) : CHANGES_PER_PAGE;
  const rows = await tx
    .select()
    .from(table as PgTable)
    .where(isNewer)
    .orderBy(table.change_number)
    .limit(limit + 1);
  const page = rows.slice(0, limit);
  return {
    items: page.map(toChange),
    next: String(page.at(-1)?.change_number ?? after),
    more: rows.length > page.length,
    epoch: await readEpoch(tx),
  };
}
