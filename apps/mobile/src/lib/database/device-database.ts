import { Mutex } from 'async-mutex';
import { getTableName } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import migrations from './migrations.json';
import * as tables from './tables';

/** Runs one statement, and gives its rows as arrays. */
export type SqlDriver = (sql: string, params: unknown[]) => Promise<unknown[][]>;

/** Drizzle's query builders, inside or outside a transaction. */
export type Queries = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export type DeviceDatabase = Queries & {
  /** Runs `work` atomically. Inside it use only `tx`: every other query waits until it ends. */
  transact<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result>;
};

export interface DeviceStorage {
  /** A handle that stops working once `signal` aborts, so a late write can't reach the next account. */
  connect(signal?: AbortSignal): DeviceDatabase;
  /** Removes every row, and overwrites the space it took. */
  erase(): Promise<void>;
}

function queriesOver(run: SqlDriver): Queries {
  return drizzle(async (sql, params, method) => {
    const rows = await run(sql, params);
    return { rows: method === 'get' ? rows[0]! : rows };
  });
}

async function atomically<Result>(run: SqlDriver, work: () => Promise<Result>): Promise<Result> {
  await run('begin immediate', []);
  try {
    const result = await work();
    await run('commit', []);
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the first error is the one that matters.
    await run('rollback', []).catch(() => undefined);
    throw error;
  }
}

async function migrate(run: SqlDriver): Promise<void> {
  const version = Number((await run('pragma user_version', []))[0]?.[0]);
  if (version > migrations.length) {
    throw new Error('The data on this device comes from a newer version. Update the app.');
  }
  if (version === migrations.length) return;
  await atomically(run, async () => {
    for (const statement of migrations.slice(version).flat()) await run(statement, []);
    await run(`pragma user_version = ${migrations.length}`, []);
  });
}

export async function openDeviceStorage(run: SqlDriver): Promise<DeviceStorage> {
  await run('pragma secure_delete = on', []);
  await migrate(run);

  // One connection serves everything, and the browser's has no exclusive transactions.
  const turns = new Mutex();
  const insideTransaction = queriesOver(run);

  return {
    connect(signal) {
      const inTurn = <Result>(work: () => Promise<Result>) =>
        turns.runExclusive(() => {
          if (signal?.aborted) throw new Error('This account is no longer signed in.');
          return work();
        });
      return Object.assign(
        queriesOver((sql, params) => inTurn(() => run(sql, params))),
        {
          transact: <Result>(work: (tx: Queries) => Promise<Result>) =>
            inTurn(() => atomically(run, () => work(insideTransaction))),
        },
      );
    },
    erase: () =>
      turns.runExclusive(async () => {
        await atomically(run, async () => {
          for (const table of Object.values(tables)) {
            await run(`delete from "${getTableName(table)}"`, []);
          }
        });
        // The log still holds the text until it is emptied.
        await run('pragma wal_checkpoint(truncate)', []);
      }),
  };
}
