import { Refusal, type ChangePage } from '@therapist-finder/contract';
import { eq, ne } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Account } from '../account/account';
import type { Api } from '../api/api';
import type { Queries } from '../database/device-database';
import { storedValue } from '../database/stored-value';

export type SyncContext = Pick<Account, 'api' | 'db'>;

/** A table that is written on the device first, and kept in step with the server's copy. */
export interface Replica<Change> {
  name: string;
  table: SQLiteTable & { syncState: SQLiteColumn };
  key: SQLiteColumn;
  fetchChanges(api: Api, query: { cursor?: string }): Promise<ChangePage<Change>>;
  /** Takes in a page of the server's changes, never at the cost of unsent writing. */
  absorb(tx: Queries, page: ChangePage<Change>): Promise<void>;
  /** Sends one pending row, and takes in the answer. */
  send(context: SyncContext, key: string): Promise<void>;
}

interface Position {
  epoch: string;
  cursor?: string;
  isCaughtUp: boolean;
}

const positionOf = ({ name }: { name: string }) => storedValue<Position>(`${name}.position`);

export async function hasCaughtUp(db: Queries, replica: { name: string }): Promise<boolean> {
  return (await positionOf(replica).read(db))?.isCaughtUp ?? false;
}

export async function hasUnsentRows<Change>(db: Queries, { table }: Replica<Change>) {
  return (await db.$count(table, ne(table.syncState, 'synced'))) > 0;
}

/** Returns whether the server turned out to have been restored from a backup. */
async function pull<Change>(
  { api, db }: SyncContext,
  replica: Replica<Change>,
  onChange: () => void,
) {
  const position = positionOf(replica);
  let known = await position.read(db);
  let wasRestored = false;
  do {
    const page = await replica.fetchChanges(api, { cursor: known?.cursor });
    const isNewEpoch = known !== undefined && known.epoch !== page.epoch;
    if (!isNewEpoch && known?.isCaughtUp && page.items.length === 0) break;

    const reached: Position = isNewEpoch
      ? { epoch: page.epoch, isCaughtUp: false }
      : { epoch: page.epoch, cursor: page.next, isCaughtUp: !page.more };
    await db.transact(async (tx) => {
      const { table } = replica;
      // Reading again from the start confirms what the server still has. The rest is sent.
      if (isNewEpoch) {
        await tx.update(table).set({ syncState: 'pending' }).where(eq(table.syncState, 'synced'));
      } else if (page.items.length > 0) {
        await replica.absorb(tx, page);
      }
      await position.write(tx, reached);
    });
    onChange();
    known = reached;
    wasRestored ||= isNewEpoch;
  } while (!known.isCaughtUp);
  return wasRestored;
}

/** Whether the server turned one row down, and stored nothing. That must not hold up other rows. */
export function isRowRefusal(error: unknown): error is Refusal {
  return error instanceof Refusal && [404, 413, 422].includes(error.status);
}

/** Returns the refusals of single rows. */
async function push<Change>(context: SyncContext, replica: Replica<Change>, onChange: () => void) {
  const { table, key } = replica;
  const rows = await context.db.select({ key }).from(table).where(eq(table.syncState, 'pending'));
  const refusals: Refusal[] = [];
  for (const row of rows) {
    try {
      await replica.send(context, row.key as string);
      onChange();
    } catch (error) {
      if (!isRowRefusal(error)) throw error;
      refusals.push(error);
    }
  }
  return refusals;
}

/** Sends what is pending and fetches what is new. It can be cut off anywhere, and run again. */
export async function syncReplica<Change>(
  context: SyncContext,
  replica: Replica<Change>,
  onChange = () => {},
) {
  if (!(await hasCaughtUp(context.db, replica))) await pull(context, replica, onChange);
  let refusals: Refusal[];
  do {
    refusals = await push(context, replica, onChange);
  } while (await pull(context, replica, onChange));
  if (refusals[0]) throw refusals[0];
}
