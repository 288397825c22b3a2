import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import type { Socket } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';

import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { requireRoom } from '../../disk-room';
import { OperatorError } from '../../operator-error';
import { paths } from '../../paths';
import { databaseBytes, type Queryable, type Work } from '../database';
import { copyDatabaseFiles } from './copy-files';
import { claimFolder, type FolderClaim } from './folder-lock';
import { connectionTo } from './open-embedded';
import { requestsFrom, WELCOME } from './wire';

/** An engine that is silent for this long has hung. */
const SILENCE_MS = 600_000;

/** Starts an engine on `folder` for one transaction. Ending its thread stops any statement. */
async function runOn<Result>(
  folder: string,
  { listener, socketPath }: FolderClaim,
  work: Work<Result>,
  stopped?: AbortSignal,
): Promise<Result> {
  stopped?.throwIfAborted();
  const ending = new AbortController();
  const { signal } = ending;
  stopped?.addEventListener('abort', () => ending.abort(stopped.reason), { signal });
  const thread = new Worker(paths.databaseCopyWorker, { workerData: folder, execArgv: [] });
  const giveUp = () =>
    ending.abort(new OperatorError('The copy of the database stopped answering.'));
  const silence = setTimeout(giveUp, SILENCE_MS);
  thread
    .on('message', () => silence.refresh())
    .on('error', (error) => ending.abort(error))
    .on('exit', giveUp);

  async function* answer(client: AsyncIterable<Buffer>) {
    const requests = requestsFrom(client);
    if (!(await requests.next()).done) yield WELCOME;
    for await (const request of requests) {
      thread.postMessage(request);
      yield (await once(thread, 'message', { signal }))[0] as Uint8Array;
    }
  }
  // A lost connection is reported by the query that was using it.
  const ignore = () => {};
  const serve = (socket: Socket) => pipeline(socket, answer, socket, { signal }).catch(ignore);
  listener!.on('connection', serve);

  try {
    await once(thread, 'message', { signal });
    const pool = new pg.Pool(connectionTo(socketPath));
    const client = (await pool.connect()).on('error', ignore);
    await client.query('begin');
    return await work(drizzle(client));
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  } finally {
    ending.abort();
    clearTimeout(silence);
    await thread.terminate();
  }
}

/**
 * Runs one transaction on a copy of the embedded database, as it is now, and throws the copy away.
 * The live database has a single session, so a long transaction there would hold up every request.
 */
export async function withCopy<Result>(
  live: Queryable,
  dataDir: string,
  work: Work<Result>,
  stopped?: AbortSignal,
): Promise<Result> {
  const parent = join(dataDir, 'copy');
  const folder = join(parent, 'database');
  const everything = { recursive: true, force: true };
  const removeAtExit = () => rmSync(folder, everything);

  // One copy at a time, which bounds the memory and the disk that they take.
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const claim = await claimFolder(parent, 'command');
  if (!claim.listener) throw new OperatorError('A backup or a statement is running. Try again.');
  process.once('exit', removeAtExit);
  try {
    await rm(folder, everything);
    await requireRoom(parent, await databaseBytes(live), 'A working copy of the database');
    await copyDatabaseFiles(live, join(dataDir, 'database'), folder);
    return await runOn(folder, claim, work, stopped);
  } finally {
    process.off('exit', removeAtExit);
    await rm(folder, everything).finally(claim.release);
  }
}
