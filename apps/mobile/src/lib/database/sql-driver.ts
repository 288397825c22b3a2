import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver } from './device-database';

function driverFor(sqlite: SQLiteDatabase): SqlDriver {
  return async (sql, params) => {
    const statement = await sqlite.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  };
}

export async function openSqlDriver(): Promise<SqlDriver> {
  return driverFor(await openDatabaseAsync('therapist-finder.db'));
}
