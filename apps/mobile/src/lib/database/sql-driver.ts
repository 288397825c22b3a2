import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqlDriver } from './device-database';

const FILE_SETTINGS = `
  -- First, since a browser can read a database with a write-ahead log only under this lock.
  pragma locking_mode = exclusive;
  -- A search reads the whole journal, and in a browser each page read is a call to another process.
  pragma page_size = 16384;
  pragma cache_size = -32768;
  -- One flush a commit. It fixes the page size, so it comes after that.
  pragma journal_mode = wal;
  -- An app is killed, not closed, so every start reads the whole log. This keeps it to a megabyte.
  pragma wal_autocheckpoint = 64;`;

/** Past this a statement lists rows or ids, and comes in too many lengths to keep. */
const MOST_PARAMS_KEPT = 16;

/** Statements are kept for reuse, since preparing and finalizing are each a call to another thread. */
function driverFor(sqlite: SQLiteDatabase): SqlDriver {
  const kept = new Map<string, SQLiteStatement>();
  return async (sql, params) => {
    const statement = kept.get(sql) ?? (await sqlite.prepareAsync(sql));
    kept.delete(sql);
    try {
      const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
      const rows = await result.getAllAsync();
      if (params.length <= MOST_PARAMS_KEPT) kept.set(sql, statement);
      return rows;
    } finally {
      if (!kept.has(sql)) await statement.finalizeAsync();
    }
  };
}

export async function openSqlDriver(): Promise<SqlDriver> {
  const sqlite = await openDatabaseAsync('therapist-finder.db');
  await sqlite.execAsync(FILE_SETTINGS);
  return driverFor(sqlite);
}
