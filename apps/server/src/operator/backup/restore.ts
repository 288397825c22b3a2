import { existsSync } from 'node:fs';
import { open, readFile, type FileHandle } from 'node:fs/promises';
import { resolve } from 'node:path';

import { sql } from 'drizzle-orm';

import { createCipher, type Cipher } from '../../platform/cipher';
import { publishedFolderIn } from '../../areas/content/media';
import {
  lockNames,
  openDatabase,
  type Database,
  type Queryable,
} from '../../platform/database/database';
import { encryptWaitingText } from '../../platform/database/waiting-text';
import { createLog } from '../../platform/log';
import { OperatorError } from '../../platform/operator-error';
import type { StandaloneCommand } from '../../platform/commands/command';
import type { Settings } from '../../platform/settings';
import { serverState } from '../../platform/store/schema';
import { prepareDataDir } from '../../platform/store/data-dir';
import { keyFileIn } from '../../platform/store/data-key';
import { readArchive, type Manifest } from './archive';
import { explainFailure } from './explain-failure';
import { inspectBackup } from './inspect';
import { stageMedia } from './media';
import { holdsData, rebuildDatabase } from './rebuild';
import { readDecisions, reapplyDecisions, signEveryoneOut } from './since-backup';
import { listTables, loadRows, loadSequence } from './tables';

const REPLACE = '--replace';

async function findKey({ dataKey, dataDir }: Settings): Promise<string> {
  if (dataKey) return dataKey;
  const file = keyFileIn(dataDir);
  const key = existsSync(file) && (await readFile(file, 'utf8')).trim();
  if (key) return key;
  throw new OperatorError(`The backup’s key is missing. Put it in ${file}, or set DATA_KEY.`);
}

interface Backup {
  file: FileHandle;
  cipher: Cipher;
  manifest: Manifest;
}

async function isServerRunning(db: Database, tx: Queryable): Promise<boolean> {
  if (db.isEmbedded) return db.engine === null;
  // A server that starts from now on waits for this lock, and so for the restore.
  await lockNames(tx, 'migrations');
  const { rowCount } = await tx.execute(sql`
    select from pg_stat_activity
    where datname = current_database() and application_name = 'therapist-finder server'`);
  return Boolean(rowCount);
}

/** One transaction: if anything fails, the data stays as it was. Returns what to tell the operator. */
async function replaceData(db: Database, backup: Backup, dataDir: string, mayReplace: boolean) {
  const notes = new Set<string>();
  const media = stageMedia(publishedFolderIn(dataDir));

  async function load(tx: Queryable) {
    const tables = await listTables(tx);
    for await (const { label, bytes } of readArchive(backup.file, backup.cipher)) {
      if (label.kind === 'file') await media.append(label.path, label.offset, bytes);
      if (label.kind === 'sequence') await loadSequence(tx, label.name, label.value);
      if (label.kind === 'rows') {
        const columns = tables.get(label.table);
        if (columns) await loadRows(tx, label.table, columns, bytes);
        else notes.add(`Left out the table "${label.table}", which is not one of this app’s.`);
      }
    }
  }

  await db.transaction(async (tx) => {
    if (await isServerRunning(db, tx)) {
      throw new OperatorError('A server is using this data. Stop every server process first.');
    }
    const isReplacing = await holdsData(tx);
    if (isReplacing && !mayReplace) {
      throw new OperatorError(`There is data here already. To erase it, add ${REPLACE}.`);
    }
    const decisions = await readDecisions(tx);
    try {
      await rebuildDatabase(tx, db.roles, backup.manifest, () => load(tx));
      await encryptWaitingText(tx, backup.cipher);
      notes.add(
        isReplacing
          ? `Kept from the data that was replaced: ${await reapplyDecisions(tx, backup.cipher, decisions)}.`
          : 'Any account deleted or suspended after that time is back, and later blocks are gone.',
      );
      await signEveryoneOut(tx);
      await tx.update(serverState).set({ epoch: sql`default` });
      await media.moveIn();
    } finally {
      await media.discard();
    }
  });
  return { notes, tidy: media.removeOthers };
}

async function restore(file: FileHandle, settings: Settings, mayReplace: boolean) {
  const cipher = createCipher(await findKey(settings));
  const backup = { file, cipher, ...(await inspectBackup(file, cipher)) };
  await prepareDataDir(settings.dataDir);
  const db = await openDatabase(settings, 'command', createLog());
  const done = await replaceData(db, backup, settings.dataDir, mayReplace).finally(db.close);
  return { ...backup, ...done };
}

export const restoreCommand: StandaloneCommand = {
  usage: `FILE [${REPLACE}]`,
  summary: 'Load a backup, with the server stopped',
  takes: [1, 2],
  standalone: true,

  async run({ settings, print }, ...args) {
    const [name, ...unknown] = args.filter((arg) => arg !== REPLACE);
    if (!name || unknown.length > 0) {
      throw new OperatorError(`Usage: operator restore ${restoreCommand.usage}`);
    }
    const path = resolve(name);
    const file = await open(path).catch(explainFailure(`Cannot read ${path}`));
    const { manifest, contents, notes, tidy } = await restore(
      file,
      settings,
      args.includes(REPLACE),
    )
      .catch(explainFailure('Nothing was restored'))
      .finally(() => file.close());
    await tidy();

    print(`Restored the backup of ${manifest.made_at}: ${contents}.`);
    for (const note of notes) print(note);
    print(
      'Everyone has to sign in again. Their devices will then send what the backup lacks of their journals and moods.',
    );
  },
};
