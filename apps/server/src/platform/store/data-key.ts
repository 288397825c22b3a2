import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createCipher, type Cipher } from '../cipher';
import type { Database } from '../database/database';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { serverState } from './schema';

export const keyFileIn = (dataDir: string) => join(dataDir, 'data.key');

export const readKey = async (file: string) => (await readFile(file, 'utf8')).trim();

async function readOrMakeKey(file: string, isFirstUse: boolean): Promise<string> {
  if (existsSync(file)) return readKey(file);
  if (!isFirstUse) {
    throw new OperatorError(`The key to this data is missing. Put ${file} back, or set DATA_KEY.`);
  }
  const key = randomBytes(32).toString('base64url');
  await writeFile(`${file}.new`, `${key}\n`, { mode: 0o600, flush: true });
  await rename(`${file}.new`, file);
  return key;
}

export async function loadCipher(
  { owner }: Database,
  settings: Settings,
  isFirstUse: boolean,
): Promise<Cipher> {
  const file = keyFileIn(settings.dataDir);
  const cipher = createCipher(settings.dataKey ?? (await readOrMakeKey(file, isFirstUse)));
  await owner.insert(serverState).values({ key_id: cipher.keyId }).onConflictDoNothing();
  const [state] = await owner.select().from(serverState);
  if (state?.key_id !== cipher.keyId) {
    const source = settings.dataKey ? 'DATA_KEY' : file;
    throw new OperatorError(`${source} is not the key that this data was encrypted with.`);
  }
  return cipher;
}

/** In a real deployment, a copy of DATA_DIR must not be enough to read the data. */
export async function refuseKeyBesideData({ publicUrl, dataDir, dataKey }: Settings) {
  const file = keyFileIn(dataDir);
  if (publicUrl && existsSync(file) && (await readKey(file)) === dataKey) {
    throw new OperatorError(
      `DATA_KEY is right, but ${file} still holds the key beside the data. ` +
        'Move that file off this server, keep it safe, and start again.',
    );
  }
}
