import { existsSync } from 'node:fs';
import { chmod, mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { keyFileIn } from './data-key';

/** Shows that the folder has had data, where the key is in DATA_KEY and so cannot. */
const markerIn = (dataDir: string) => join(dataDir, 'in-use');

export const wasUsed = (dataDir: string) =>
  [markerIn(dataDir), keyFileIn(dataDir)].some(existsSync);

export async function markUsed(dataDir: string): Promise<void> {
  if (!existsSync(markerIn(dataDir))) await writeFile(markerIn(dataDir), '');
}

export const hasEmbeddedDatabase = (dataDir: string) =>
  existsSync(join(dataDir, 'database', 'PG_VERSION'));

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
  if (databaseUrl || hasEmbeddedDatabase(dataDir)) return;
  throw new OperatorError(
    `There is no data in ${dataDir}. Start the server once, or give this command its settings.`,
  );
}
