import type { Cipher } from '../cipher';
import { openDatabase, type Database } from '../database/database';
import type { Holder } from '../database/embedded/folder-lock';
import { encryptWaitingText } from '../database/waiting-text';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { prepareDataDir } from './data-dir';
import { loadCipher } from './data-key';

/** The data, and the key to its private text. */
export interface Store {
  db: Database;
  cipher: Cipher;
}

export async function openStore(settings: Settings, holder: Holder, log: Log): Promise<Store> {
  await prepareDataDir(settings.dataDir);
  const db = await openDatabase(settings, holder, log);
  try {
    const cipher = await loadCipher(db, settings);
    await db.transaction((tx) => encryptWaitingText(tx, cipher));
    return { db, cipher };
  } catch (error) {
    await db.close();
    throw error;
  }
}
