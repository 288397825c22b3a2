import { createReadStream, createWriteStream } from 'node:fs';
import { copyFile, mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { OperatorError } from '../../operator-error';
import type { Queryable } from '../database';

const ATTEMPTS = 3;
const LOG_FOLDER = 'pg_wal';
/** The log is copied last, and the engine makes the others again. */
const LEFT_OUT = [LOG_FOLDER, 'pgsql_tmp', 'pg_internal.init'];
const STEP_BYTES = 4 * 2 ** 20;

/** Writes a large file in flushed steps. Written whole, it would hold up the live database's flushes. */
async function copy(from: string, to: string): Promise<void> {
  const entry = await stat(from);
  if (entry.isDirectory()) {
    await mkdir(to, { mode: entry.mode });
    for (const name of await readdir(from)) {
      if (!LEFT_OUT.includes(name)) await copy(join(from, name), join(to, name));
    }
  } else if (entry.size > STEP_BYTES) {
    const source = createReadStream(from, { highWaterMark: STEP_BYTES });
    await pipeline(source, createWriteStream(to, { flags: 'as', mode: entry.mode }));
  } else {
    await copyFile(from, to);
  }
}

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
  await copy(from, to);

  const { last } = await readLogPosition(live);
  await mkdir(join(to, LOG_FOLDER));
  for (const name of await readdir(join(from, LOG_FOLDER))) {
    if (name < first || name > last) continue;
    await copy(join(from, LOG_FOLDER, name), join(to, LOG_FOLDER, name));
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
