import type { Cipher } from '../cipher';
import { openDatabase, type Database } from '../database/database';
import type { ProcessKind } from '../database/embedded/folder-lock';
import { encryptWaitingText } from '../database/waiting-text';
import type { Log } from '../log';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { hasEmbeddedDatabase, markUsed, prepareDataDir, wasUsed } from './data-dir';
import { loadCipher, refuseKeyBesideData } from './data-key';
import { serverState } from './schema';

/** The data, and the key to its private text. */
export interface Store {
  db: Database;
  cipher: Cipher;
}

function dataIsMissing({ databaseUrl, dataDir }: Settings): OperatorError {
  const [problem, cure] = databaseUrl
    ? ['the database at DATABASE_URL is empty', 'Check that address']
    : [
        'its "database" folder is missing or empty',
        'Put it back, or set DATABASE_URL if you use one',
      ];
  return new OperatorError(
    `${dataDir} has been used before, but ${problem}.\n` +
      `${cure}, or run "operator restore" with a backup. To start with no data, set another DATA_DIR.`,
  );
}

export async function openStore(
  settings: Settings,
  processKind: ProcessKind,
  log: Log,
): Promise<Store> {
  await prepareDataDir(settings.dataDir);
  // Read first: a process that starts at the same time marks the folder only after the database.
  const expectsData = wasUsed(settings.dataDir);
  if (expectsData && !settings.databaseUrl && !hasEmbeddedDatabase(settings.dataDir)) {
    throw dataIsMissing(settings);
  }
  const db = await openDatabase(settings, processKind, log);
  try {
    const isNew = (await db.owner.$count(serverState)) === 0;
    if (isNew && expectsData) throw dataIsMissing(settings);
    const cipher = await loadCipher(db, settings, isNew);
    if (processKind === 'server') await refuseKeyBesideData(settings);
    await markUsed(settings.dataDir);
    await db.transaction((tx) => encryptWaitingText(tx, cipher));
    return { db, cipher };
  } catch (error) {
    await db.close();
    throw error;
  }
}
