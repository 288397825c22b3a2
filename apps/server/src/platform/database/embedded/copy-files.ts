import { constants } from 'node:fs';
import { cp, mkdir, readdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { OperatorError } from '../../operator-error';
import type { Queryable } from '../database';

const ATTEMPTS = 3;
const LOG_FOLDER = 'pg_wal';
/** The log is copied last, and the engine makes the others again. */
const LEFT_OUT = [LOG_FOLDER, 'pgsql_tmp', 'pg_internal.init'];
/** Where the file system can share blocks between files, a copy takes no time and no space. */
const mode = constants.COPYFILE_FICLONE;

async function readLogPosition({ $client: client }: Queryable) {
  const { rows } = await client.query<{ checkpoint: string; first: string; last: string }>(`
    select checkpoint_lsn as checkpoint, redo_wal_file as first,
      pg_walfile_name(pg_current_wal_lsn()) as last
    from pg_control_checkpoint()`);
  return rows[0]!;
}

/** Returns false if a checkpoint came meanwhile, which may have removed part of the log. */
async function tryCopy(live: Queryable, from: string, to: string): Promise<boolean> {
  const { checkpoint, first } = await readLogPosition(live);
  const filter = (path: string) => !LEFT_OUT.includes(basename(path));
  await cp(from, to, { recursive: true, mode, filter });

  const { last } = await readLogPosition(live);
  await mkdir(join(to, LOG_FOLDER));
  for (const name of await readdir(join(from, LOG_FOLDER))) {
    if (name < first || name > last) continue;
    await cp(join(from, LOG_FOLDER, name), join(to, LOG_FOLDER, name), { mode });
  }
  return (await readLogPosition(live)).checkpoint === checkpoint;
}

/**
 * Copies the files of a database that is in use. They are of different moments, as after a power
 * cut, and the engine that opens them replays the write-ahead log to bring them all to the last one.
 */
export async function copyDatabaseFiles(live: Queryable, from: string, to: string): Promise<void> {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    await rm(to, { recursive: true, force: true });
    const isWhole = await tryCopy(live, from, to).catch((error: NodeJS.ErrnoException) => {
      // A checkpoint also removes the files of dropped tables.
      if (error.code !== 'ENOENT') throw error;
    });
    if (isWhole) return;
  }
  throw new OperatorError('The database kept changing its files while they were being copied.');
}
