import { Refusal } from '@therapist-finder/contract';

import type { Database } from './database/database';
import { freeBytes, RESERVED_BYTES } from './disk-room';
import { causesOf } from './log';
import type { Settings } from './settings';

/** The embedded engine dies if a 16 MB WAL segment does not fit, so writes stop well before. */
export const MIN_FREE_BYTES = 64e6;

/** PostgreSQL's disk_full and read_only_sql_transaction. */
const WRITE_FAILURES = ['53100', '25006'];

/** About a megabyte of new pages, since a small write may fit in one that is already there. */
const PROBE = 'create temp table write_probe on commit drop as select generate_series(1, 30000)';

export type StorageProblem = 'disk_low' | 'disk_full' | 'writes_failing';

/** Knows whether the database can be written to. Reads go on either way. */
export function createWriteGuard(db: Database, { dataDir }: Settings) {
  let free = Infinity;
  let hasFailed = false;

  const isDiskFull = () => db.isEmbedded && free < MIN_FREE_BYTES;
  const isWritable = () => !hasFailed && !isDiskFull();

  const refusal = () =>
    new Refusal('unavailable', 'The server cannot save anything just now. Try again later.', {
      retry_after: 30,
    });

  return {
    isWritable,

    requireWritable(): void {
      if (!isWritable()) throw refusal();
    },

    /** If `error` shows that writes fail, stops them until `check` finds that they work again. */
    refusalFor(error: unknown): Refusal | undefined {
      if (!causesOf(error).some(({ code = '' }) => WRITE_FAILURES.includes(code))) return undefined;
      hasFailed = true;
      return refusal();
    },

    async check(): Promise<void> {
      free = await freeBytes(dataDir);
      if (!hasFailed || isDiskFull()) return;
      await db.transaction((tx) => tx.$client.query(PROBE));
      hasFailed = false;
    },

    /** The worst that is wrong now. */
    problem(): StorageProblem | undefined {
      if (isDiskFull()) return 'disk_full';
      if (hasFailed) return 'writes_failing';
      return free < RESERVED_BYTES ? 'disk_low' : undefined;
    },
  };
}

export type WriteGuard = ReturnType<typeof createWriteGuard>;
