import { resolveTypedPath, type Command } from '../../platform/commands/command';
import { keyFileIn } from '../../platform/store/data-key';
import { explainFailure } from '../explain-failure';
import { refuseToOverwrite } from '../new-file';
import { writeBackup } from './write-backup';

export const backupCommand: Command = {
  usage: 'FILE',
  summary: 'Save all data to a new, encrypted file',

  async run({ settings: { dataDir, dataKey }, print, ...store }, name) {
    const path = resolveTypedPath(name);
    refuseToOverwrite(path);
    const contents = await writeBackup(store, { dataDir, path }).catch(
      explainFailure(`No backup was made at ${path}`),
    );
    print(`Saved ${path}: ${contents}.`);
    const key = dataKey ? 'DATA_KEY' : `the key in ${keyFileIn(dataDir)}`;
    print(`It cannot be restored without ${key}. Keep a copy of the key somewhere else.`);
  },
};
