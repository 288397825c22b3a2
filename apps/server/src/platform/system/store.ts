import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chmod, mkdir, readdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createCipher, type Cipher } from '../cipher';
import { openDatabase, type Database, type Queryable } from '../database/database';
import type { Holder } from '../database/embedded/folder-lock';
import { encryptWaitingText } from '../database/waiting-text';
import type { Log } from '../log';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { serverState } from './schema';

/** The data, and the key to its private text. */
export interface Store {
  db: Database;
  cipher: Cipher;
}

export const keyFileIn = (dataDir: string) => join(dataDir, 'data.key');

export async function readEpoch(tx: Queryable): Promise<string> {
  const [state] = await tx.select({ epoch: serverState.epoch }).from(serverState);
  return state!.epoch;
}

async function readOrMakeKey(file: string, isFirstUse: boolean): Promise<string> {
  if (existsSync(file)) return (await readFile(file, 'utf8')).trim();
  if (!isFirstUse) {
    throw new OperatorError(`The key to this data is missing. Put ${file} back, or set DATA_KEY.`);
  }
  const key = randomBytes(32).toString('base64url');
  await writeFile(`${file}.new`, `${key}\n`, { mode: 0o600, flush: true });
  await rename(`${file}.new`, file);
  return key;
}

async function unlock({ owner }: Database, settings: Settings): Promise<Cipher> {
  const storedKeyId = async () => (await owner.select().from(serverState))[0]?.key_id;
  const isFirstUse = !(await storedKeyId());
  const file = keyFileIn(settings.dataDir);
  const cipher = createCipher(settings.dataKey ?? (await readOrMakeKey(file, isFirstUse)));
  await owner.insert(serverState).values({ key_id: cipher.keyId }).onConflictDoNothing();
  if ((await storedKeyId()) !== cipher.keyId) {
    const source = settings.dataKey ? 'DATA_KEY' : file;
    throw new OperatorError(`${source} is not the key that this data was encrypted with.`);
  }
  return cipher;
}

/** Making a folder such as /var/lib private would lock every other program out of it. */
async function isShared(folder: string): Promise<boolean> {
  const { mode } = await stat(folder);
  if ((mode & 0o077) === 0) return false;
  const entries = await readdir(folder, { withFileTypes: true });
  const folders = entries.filter((entry) => entry.isDirectory()).map(({ name }) => name);
  const isForeign = (name: string) => !['media', 'lost+found'].includes(name);
  return !folders.includes('database') && folders.some(isForeign);
}

export async function prepareDataDir(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    if (await isShared(dataDir)) {
      throw new Error(`${dataDir} holds other folders. Give the server a folder of its own.`);
    }
    await chmod(dataDir, 0o700);
  } catch (cause) {
    throw new OperatorError(`DATA_DIR is not usable: ${(cause as Error).message}`, { cause });
  }
}

/** A command that lacks the server's settings must not report on, or back up, an empty database. */
export function requireExistingData({ databaseUrl, dataDir }: Settings): void {
  if (databaseUrl || existsSync(join(dataDir, 'database'))) return;
  throw new OperatorError(
    `There is no data in ${dataDir}. Start the server once, or give this command its settings.`,
  );
}

export async function openStore(settings: Settings, holder: Holder, log: Log): Promise<Store> {
  await prepareDataDir(settings.dataDir);
  const db = await openDatabase(settings, holder, log);
  try {
    const cipher = await unlock(db, settings);
    await db.transaction((tx) => encryptWaitingText(tx, cipher));
    return { db, cipher };
  } catch (error) {
    await db.close();
    throw error;
  }
}
