import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { openDeviceStorage } from '@/lib/database/device-database';

const engine = initSqlJs();

/** Real SQLite in memory. Open storage on the same driver again to play a restart. */
export async function memorySqlDriver() {
  const sqlite = new (await engine).Database();
  return async (sql, params) => sqlite.exec(sql, params)[0]?.values ?? [];
}

export async function memoryDatabase() {
  return (await openDeviceStorage(await memorySqlDriver())).connect();
}
