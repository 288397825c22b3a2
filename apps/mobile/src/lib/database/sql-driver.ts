import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqlDriver } from './device-database';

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
  return driverFor(await openDatabaseAsync('therapist-finder.db'));
}
