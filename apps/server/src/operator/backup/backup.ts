import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { open, rename, rm, type FileHandle } from 'node:fs/promises';
import { resolve } from 'node:path';

import { publishedFolderIn } from '../../areas/content/media';
import { createLog } from '../../platform/log';
import { OperatorError } from '../../platform/operator-error';
import type { StandaloneCommand } from '../../platform/commands/command';
import type { Settings } from '../../platform/settings';
import { requireExistingData } from '../../platform/store/data-dir';
import { keyFileIn } from '../../platform/store/data-key';
import { openStore } from '../../platform/store/store';
import { startArchive, type ArchiveRecord } from './archive';
import { explainFailure } from './explain-failure';
import { dumpMedia } from './media';
import { createSummary } from './summary';
import { dumpDatabase } from './tables';

function refuseToOverwrite(path: string): void {
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Choose a new file name.`);
}

async function writeBackup(file: FileHandle, settings: Settings): Promise<string> {
  const summary = createSummary();
  const { db, cipher } = await openStore(settings, 'command', createLog());
  try {
    const archive = await startArchive(file, cipher);
    const addAll = async (records: AsyncIterable<ArchiveRecord>) => {
      for await (const record of records) {
        summary.note(record.label);
        await archive.add(record);
      }
    };
    await db.transaction((tx) => addAll(dumpDatabase(tx)));
    // A file is in place before any row names it, so these cover every row above.
    await addAll(dumpMedia(publishedFolderIn(settings.dataDir)));
    await archive.finish();
    return summary.describe();
  } finally {
    await db.close();
  }
}

export const backupCommand: StandaloneCommand = {
  usage: 'FILE',
  summary: 'Save all data to a new, encrypted file',
  takes: [1, 1],
  standalone: true,

  async run({ settings, print }, name) {
    const path = resolve(name);
    refuseToOverwrite(path);
    requireExistingData(settings);

    // The name appears only on a whole backup.
    const draft = `${path}.${randomBytes(4).toString('hex')}.partial`;
    const file = await open(draft, 'wx', 0o600).catch(explainFailure(`Cannot write ${path}`));
    try {
      const contents = await writeBackup(file, settings).finally(() => file.close());
      refuseToOverwrite(path);
      await rename(draft, path);
      print(`Saved ${path}: ${contents}.`);
    } catch (error) {
      await rm(draft, { force: true });
      explainFailure('No backup was made')(error);
    }

    const key = settings.dataKey ? 'DATA_KEY' : `the key in ${keyFileIn(settings.dataDir)}`;
    print(`It cannot be restored without ${key}. Keep a copy of the key somewhere else.`);
  },
};
