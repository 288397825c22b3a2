import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import type { Cipher } from '../../platform/cipher';
import { DRAFT_SUFFIX } from '../new-file';

/** Made by the server each day, or by `restore` of the data that it replaces. */
type Kind = 'daily' | 'replaced';

/**
 * The backups in BACKUP_DIR, named as in `daily-1a2b3c4d-2030-01-31T021500.000Z.backup`. The key's id
 * keeps apart those of servers that share a folder, and no other file is ever touched.
 */
export function createBackupFolder(folder: string, { keyId }: Cipher) {
  const daily = new RegExp(
    `^daily-${keyId}-([\\d-]{10}T\\d\\d)(\\d\\d)(\\d\\d\\.\\d{3}Z)\\.backup`,
  );
  const dailyNames = async () =>
    existsSync(folder) ? (await readdir(folder)).filter((name) => daily.test(name)) : [];

  return {
    /** Makes the folder if need be. */
    async newPath(kind: Kind, at = new Date()): Promise<string> {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      return join(folder, `${kind}-${keyId}-${at.toISOString().replaceAll(':', '')}.backup`);
    },

    /** Oldest first. A date in the future, from a clock that was wrong, counts as that far in the past. */
    async listDaily() {
      const names = (await dailyNames()).filter((name) => name.endsWith('.backup'));
      const backups = await Promise.all(
        names.map(async (name) => {
          const path = join(folder, name);
          const madeAt = new Date(daily.exec(name)!.slice(1).join(':'));
          const ageMs = Math.abs(Date.now() - madeAt.getTime());
          return { path, madeAt, ageMs, bytes: (await stat(path)).size };
        }),
      );
      return backups.sort((one, other) => other.ageMs - one.ageMs);
    },

    /** A process that is killed leaves its draft behind. */
    async removeDailyDrafts(): Promise<void> {
      for (const name of await dailyNames()) {
        if (name.endsWith(DRAFT_SUFFIX)) await rm(join(folder, name));
      }
    },
  };
}
