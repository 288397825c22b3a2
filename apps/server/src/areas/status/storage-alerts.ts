import { formatBytes } from '../../platform/commands/terminal';
import { RESERVED_BYTES } from '../../platform/disk-room';
import { operatorMail } from '../../platform/mail';
import type { Services } from '../../platform/services';
import { MIN_FREE_BYTES, type StorageProblem } from '../../platform/write-guard';

const CHECK_MS = 5000;
const REPEAT_MS = 24 * 3_600_000;

const PAUSED = 'People can read, but cannot sign in, send or save.';
const RESUMES = 'The server resumes by itself.';

const alertsFor = (dataDir: string): Record<StorageProblem, [subject: string, text: string]> => ({
  disk_low: [
    'The server’s disk is nearly full',
    `Under ${formatBytes(RESERVED_BYTES)} is free for ${dataDir}. Make room before saving stops.`,
  ],
  disk_full: [
    'The server’s disk is full',
    `Under ${formatBytes(MIN_FREE_BYTES)} is free for ${dataDir}. ${PAUSED} Make room. ${RESUMES}`,
  ],
  writes_failing: [
    'The database is refusing writes',
    `Its disk is full, or it is read-only. ${PAUSED} Put that right. ${RESUMES}`,
  ],
});

/** Emails the operator of each problem once a day. It queues no job, since that would be a write. */
export function registerStorageAlerts(services: Services): void {
  const { settings, writeGuard, background, sendMail, log } = services;
  const alerts = alertsFor(settings.dataDir);
  const sentAt = new Map<StorageProblem, number>();

  background.every('storage alerts', CHECK_MS, async () => {
    const problem = writeGuard.problem();
    if (!problem || Date.now() < (sentAt.get(problem) ?? 0) + REPEAT_MS) return;
    const mail = operatorMail(settings, ...alerts[problem]);
    if (mail) await sendMail(mail);
    sentAt.set(problem, Date.now());
    log.failure(alerts[problem][0], undefined);
  });
}
