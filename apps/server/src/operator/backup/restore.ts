import { existsSync } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';

import { sql } from 'drizzle-orm';

import { createCipher } from '../../platform/cipher';
import { publishedFolderIn } from '../../areas/content/media';
import { profiles } from '../../areas/profiles/schema';
import {
  lockNames,
  openDatabase,
  type Database,
  type Queryable,
} from '../../platform/database/database';
import { encryptWaitingText } from '../../platform/database/waiting-text';
import { createLog } from '../../platform/log';
import { OperatorError } from '../../platform/operator-error';
import {
  resolveTypedPath,
  type CommandContext,
  type StandaloneCommand,
} from '../../platform/commands/command';
import type { Settings } from '../../platform/settings';
import { serverState } from '../../platform/store/schema';
import { prepareDataDir } from '../../platform/store/data-dir';
import { keyFileIn, readKey } from '../../platform/store/data-key';
import type { Store } from '../../platform/store/store';
import { readArchive, type Manifest } from './archive';
import { createBackupFolder } from './backup-folder';
import { explainFailure } from '../explain-failure';
import { inspectBackup } from './inspect';
import { stageMedia } from './media';
import { holdsData, rebuildDatabase } from './rebuild';
import { readDecisions, reapplyDecisions, signEveryoneOut } from './since-backup';
import { listTables, loadRows, loadSequence } from './tables';
import { writeBackup } from './write-backup';

const REPLACE = '--replace';
const ALL_UNDONE =
  'Nothing here knew of later changes. So any later deletion, suspension, rejection, block, report or ended connection is undone.';

async function findKey({ dataKey, dataDir }: Settings): Promise<string> {
  const file = keyFileIn(dataDir);
  const key = dataKey ?? (existsSync(file) && (await readKey(file)));
  if (key) return key;
  throw new OperatorError(`The backup’s key is missing. Put it in ${file}, or set DATA_KEY.`);
}

/** What the operator asked for, with the backup open. */
interface Request extends Omit<CommandContext, keyof Store> {
  file: FileHandle;
  mayReplace: boolean;
}

async function requireNoServer(db: Database, tx: Queryable): Promise<void> {
  // A server that starts from now on waits for this lock, and so for the transaction.
  await lockNames(tx, 'migrations');
  const { rowCount } = await tx.execute(sql`
    select from pg_stat_activity
    where datname = current_database() and application_name = 'therapist-finder server'`);
  if (db.isEmbedded ? db.hasSharedSession : rowCount) {
    throw new OperatorError('A server is using this data. Stop every server process first.');
  }
}

/** Returns whether there is data to replace, having saved it as a backup of its own. */
async function saveExistingData({ db, cipher }: Store, { settings, mayReplace, print }: Request) {
  const isWorthSaving = await db.transaction(async (tx) => {
    await requireNoServer(db, tx);
    if (!(await holdsData(tx))) return false;
    if (!mayReplace) {
      throw new OperatorError(`There is data here already. To replace it, add ${REPLACE}.`);
    }
    const [state] = await tx.select().from(serverState);
    if (state?.key_id === cipher.keyId) return encryptWaitingText(tx, cipher).then(() => true);
    // A new server that was started once has made a key of its own.
    if ((await tx.$count(profiles)) === 0) return false;
    throw new OperatorError(
      'The accounts here are under another key than the backup, so they cannot be saved first. ' +
        'Restore into an empty DATA_DIR or database.',
    );
  });
  if (!isWorthSaving) return false;

  const { backupDir, dataDir } = settings;
  try {
    const path = await createBackupFolder(backupDir, cipher).newPath('replaced');
    const contents = await writeBackup({ db, cipher }, { dataDir, path });
    print(`Saved the present data as ${path}: ${contents}. Delete it once you no longer need it.`);
  } catch (error) {
    explainFailure(`the present data could not first be saved in BACKUP_DIR, ${backupDir}`)(error);
  }
  return true;
}

/** Loads in one transaction, so a failure leaves the data as it was. Returns what to tell the operator. */
async function replaceData({ db, cipher }: Store, request: Request, manifest: Manifest) {
  const isReplacing = await saveExistingData({ db, cipher }, request);
  const notes = new Set<string>();
  const media = stageMedia(publishedFolderIn(request.settings.dataDir));

  async function load(tx: Queryable) {
    const tables = await listTables(tx);
    for await (const { label, bytes } of readArchive(request.file, cipher)) {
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
    await requireNoServer(db, tx);
    const decisions = isReplacing ? await readDecisions(tx) : null;
    try {
      await rebuildDatabase(tx, db.roles, manifest, () => load(tx));
      await encryptWaitingText(tx, cipher);
      // A server that nobody ever joined knows no more than an empty database.
      const wasInUse = decisions && decisions.accounts.length + decisions.deletions.length > 0;
      const kept = wasInUse ? await reapplyDecisions(tx, cipher, decisions) : [ALL_UNDONE];
      for (const note of kept) notes.add(note);
      await signEveryoneOut(tx);
      await tx.update(serverState).set({ epoch: sql`default` });
      await media.moveIn();
    } finally {
      await media.discard();
    }
  });
  return { notes, tidy: media.removeOthers };
}

async function restore(request: Request) {
  const { settings, file } = request;
  const cipher = createCipher(await findKey(settings));
  const { manifest, contents } = await inspectBackup(file, cipher);
  await prepareDataDir(settings.dataDir);
  const db = await openDatabase(settings, 'command', createLog());
  const outcome = await replaceData({ db, cipher }, request, manifest).finally(db.close);
  return { manifest, contents, ...outcome };
}

export const restoreCommand: StandaloneCommand = {
  usage: `FILE [${REPLACE}]`,
  summary: 'Load a backup, with the server stopped',
  standalone: true,

  async run({ settings, print }, ...args) {
    const [name, ...unknown] = args.filter((arg) => arg !== REPLACE);
    if (!name || unknown.length > 0) {
      throw new OperatorError(`Usage: operator restore ${restoreCommand.usage}`);
    }
    const path = resolveTypedPath(name);
    const file = await open(path).catch(explainFailure(`Cannot read ${path}`));
    const request = { settings, print, file, mayReplace: args.includes(REPLACE) };
    const { manifest, contents, notes, tidy } = await restore(request)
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
