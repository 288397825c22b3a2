import { stat, type FileHandle } from 'node:fs/promises';
import { dirname } from 'node:path';

import { publishedFolderIn } from '../../areas/content/media';
import { databaseBytes, type Queryable } from '../../platform/database/database';
import { withCopy } from '../../platform/database/embedded/copy';
import { requireRoom } from '../../platform/disk-room';
import type { Store } from '../../platform/store/store';
import { writeNewFile } from '../new-file';
import { startArchive, type ArchiveRecord } from './archive';
import { inspectBackup } from './inspect';
import { dumpMedia, mediaBytes } from './media';
import { dumpDatabase } from './tables';

export async function shareDisk(one: string, other: string): Promise<boolean> {
  return (await stat(one)).dev === (await stat(other)).dev;
}

/** An overestimate, since a backup holds no indexes. */
export async function backupBytes({ db }: Store, dataDir: string): Promise<number> {
  return (await databaseBytes(db.owner)) + (await mediaBytes(publishedFolderIn(dataDir)));
}

interface Order {
  dataDir: string;
  path: string;
  stopped?: AbortSignal;
}

async function fill(file: FileHandle, store: Store, { dataDir, path, stopped }: Order) {
  const { db, cipher } = store;
  const bytes = await backupBytes(store, dataDir);
  const archive = await startArchive(file, cipher);

  async function addAll(records: AsyncIterable<ArchiveRecord>) {
    for await (const record of records) {
      stopped?.throwIfAborted();
      await archive.add(record);
    }
  }
  async function addDatabase(tx: Queryable) {
    // Checked here, once any copy of the database has taken its own room.
    const folder = dirname(path);
    if (await shareDisk(folder, dataDir)) await requireRoom(folder, bytes, 'The backup');
    await addAll(dumpDatabase(tx));
  }

  await (db.hasSharedSession
    ? withCopy(db.owner, dataDir, addDatabase, stopped)
    : db.transaction(addDatabase));
  // A file is in place before any row names it, so these cover every row above.
  await addAll(dumpMedia(publishedFolderIn(dataDir)));
  await archive.finish();
  return (await inspectBackup(file, cipher)).contents;
}

/** Writes a new file, which gets its name only once it has been read back. Returns what it holds. */
export const writeBackup = (store: Store, order: Order) =>
  writeNewFile(order.path, (file) => fill(file, store, order));
