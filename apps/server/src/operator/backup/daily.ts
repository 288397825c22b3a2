import { rm } from 'node:fs/promises';

import { BACKUPS_KEPT, DAY_MS, HOUR_MS } from '@therapist-finder/contract';
import { sql } from 'drizzle-orm';

import { counted } from '../../platform/commands/terminal';
import { databaseBytes, type Database } from '../../platform/database/database';
import { freeBytes, requireRoom, RESERVED_BYTES } from '../../platform/disk-room';
import { operatorMail } from '../../platform/mail';
import type { Services } from '../../platform/services';
import { createBackupFolder } from './backup-folder';
import { reasonFor } from '../explain-failure';
import { backupBytes, shareDisk, writeBackup } from './write-backup';

export const BACKUP_INTERVAL_MS = DAY_MS;
const POLL_MS = 30_000;
const RETRY_MS = HOUR_MS;

/** Does nothing while another process is at it. */
function inOneProcess(db: Database, work: () => Promise<void>): Promise<void> {
  if (db.isEmbedded) return work();
  return db.transaction(async (tx) => {
    const { rows } = await tx.execute<{ locked: boolean }>(
      sql`select pg_try_advisory_xact_lock(hashtextextended('daily backup', 0)) as locked`,
    );
    if (rows[0]!.locked) await work();
  });
}

/** Makes a backup whenever the newest is a day old, and tells the operator of any trouble. */
export function scheduleDailyBackups(services: Services): void {
  const { db, cipher, settings, background, sendMail } = services;
  const { dataDir, backupDir } = settings;
  const folder = createBackupFolder(backupDir, cipher);
  let retryAt = 0;
  let nextMailAt = 0;

  async function warn(subject: string, text: string) {
    const mail = operatorMail(settings, subject, text);
    if (!mail || Date.now() < nextMailAt) return;
    await sendMail(mail);
    nextMailAt = Date.now() + BACKUP_INTERVAL_MS;
  }

  /** Gives up the oldest backups for a new one, but never the newest, and none in vain. */
  async function makeRoom(): Promise<void> {
    const isCopyBeside = db.isEmbedded && (await shareDisk(backupDir, dataDir));
    const bytes =
      (await backupBytes(services, dataDir)) + (isCopyBeside ? await databaseBytes(db.owner) : 0);
    let shortfall = bytes + RESERVED_BYTES - (await freeBytes(backupDir));
    const spare = (await folder.listDaily()).slice(0, -1);
    if (shortfall > spare.reduce((sum, backup) => sum + backup.bytes, 0)) {
      await requireRoom(backupDir, bytes, 'The backup');
    }
    for (const backup of spare) {
      if (shortfall <= 0) break;
      await rm(backup.path);
      shortfall -= backup.bytes;
    }
  }

  async function backUpIfDue(stopped: AbortSignal): Promise<void> {
    const before = await folder.listDaily();
    if (before.some(({ ageMs }) => ageMs < BACKUP_INTERVAL_MS)) return;
    const path = await folder.newPath('daily');
    await folder.removeDailyDrafts();
    await makeRoom();
    await writeBackup(services, { dataDir, path, stopped });

    const after = await folder.listDaily();
    for (const oldest of after.slice(0, -BACKUPS_KEPT)) await rm(oldest.path);
    if (after.length <= before.length && after.length < BACKUPS_KEPT) {
      await warn(
        'The disk is too small for a week of backups',
        `Today’s backup was made, but ${backupDir} has room for only ` +
          `${counted(after.length, 'backup')}. Free some space, or set BACKUP_DIR to another disk.`,
      );
    }
  }

  background.every('backups', POLL_MS, async (stopped) => {
    if (Date.now() < retryAt) return;
    try {
      await inOneProcess(db, () => backUpIfDue(stopped));
    } catch (error) {
      if (stopped.aborted) return;
      retryAt = Date.now() + RETRY_MS;
      services.log.failure('daily backup', error);
      await warn(
        'The daily backup failed',
        `No backup could be made in ${backupDir}: ${reasonFor(error)}\n\n` +
          'The server tries again every hour, and when it is restarted. ' +
          'The operator command "status" shows the last good backup.',
      );
    }
  });
}
