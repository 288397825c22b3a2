import { DAY_MS, HOUR_MS, MINUTE_MS } from '@therapist-finder/contract';
import { and, count, eq, gt, isNull, sql } from 'drizzle-orm';

import { version } from '../../../../package.json';
import { connections } from '../areas/connections/schema';
import { WAITING_SINCE } from '../areas/connections/waiting';
import { profiles, therapistProfiles } from '../areas/profiles/schema';
import { reports } from '../areas/safety/schema';
import type { Command, CommandContext } from '../platform/commands/command';
import { counted, formatBytes, formatRecords } from '../platform/commands/terminal';
import { databaseBytes, type Queryable } from '../platform/database/database';
import { freeBytes } from '../platform/disk-room';
import { IS_EMAIL } from '../platform/jobs/queries';
import { jobs } from '../platform/jobs/schema';
import { createBackupFolder } from './backup/backup-folder';
import { BACKUP_INTERVAL_MS } from './backup/daily';

function ago(time: string | Date | null): string {
  if (!time) return 'none';
  const ms = Math.max(0, Date.now() - new Date(time).getTime());
  const inUnits = (size: number, unit: string) => `${counted(Math.floor(ms / size), unit)} ago`;
  if (ms < 2 * HOUR_MS) return inUnits(MINUTE_MS, 'minute');
  if (ms < 2 * DAY_MS) return inUnits(HOUR_MS, 'hour');
  return inUnits(DAY_MS, 'day');
}

async function describeLastBackup({ settings, cipher }: CommandContext): Promise<string> {
  const backups = await createBackupFolder(settings.backupDir, cipher).listDaily();
  const last = backups.at(-1);
  if (!last) return `NONE in ${settings.backupDir}`;
  const warning = last.ageMs > BACKUP_INTERVAL_MS + HOUR_MS ? 'OVERDUE: ' : '';
  const details = [ago(last.madeAt), formatBytes(last.bytes), `${backups.length} kept`, last.path];
  return warning + details.join(', ');
}

async function describeMailQueue(tx: Queryable): Promise<string> {
  const waiting = await tx.$count(jobs, IS_EMAIL);
  // A first attempt may only be under way.
  const retried = await tx.$count(jobs, and(IS_EMAIL, gt(jobs.attempts, 1)));
  return `${waiting} waiting${retried > 0 ? `, ${retried} FAILING: try test-mail` : ''}`;
}

async function describeServer(context: CommandContext) {
  const { db, settings } = context;
  const applications = await db.owner
    .select({ id: profiles.id })
    .from(therapistProfiles)
    .innerJoin(profiles, eq(profiles.id, therapistProfiles.user_id))
    .where(and(sql`awaits_review(${therapistProfiles})`, isNull(profiles.suspended_at)));
  return {
    version,
    database: `${db.isEmbedded ? 'embedded' : 'PostgreSQL'}, ${formatBytes(await databaseBytes(db.owner))}`,
    disk: `${formatBytes(await freeBytes(settings.dataDir))} free in ${settings.dataDir}`,
    'last backup': await describeLastBackup(context),
    'mail queue': await describeMailQueue(db.owner),
    applications: `${applications.length} waiting`,
    reports: `${await db.owner.$count(reports, isNull(reports.resolved_at))} open`,
  };
}

/** Those who are verified, or still have someone waiting on them. */
async function describeTherapists(tx: Queryable) {
  const therapists = await tx
    .select({ person: profiles, verification: therapistProfiles.verification })
    .from(therapistProfiles)
    .innerJoin(profiles, eq(profiles.id, therapistProfiles.user_id))
    .where(isNull(profiles.suspended_at))
    .orderBy(profiles.email);
  const isPending = eq(connections.status, 'pending');

  const records = [];
  // One statement each, so that a large clinic's count holds up no request.
  for (const { person, verification } of therapists) {
    const [load] = await tx
      .select({
        clients: count(sql`case when ${connections.status} = 'active' then 1 end`),
        request: sql<string | null>`min(${connections.created_at}) filter (where ${isPending})`,
        message: sql<string | null>`min(${WAITING_SINCE})`,
      })
      .from(connections)
      .where(eq(connections.therapist_id, person.id));
    const { clients, request, message } = load!;
    if (verification !== 'verified' && clients === 0 && !request) continue;
    records.push({
      // The address comes first, where no name can pass for it.
      therapist: `${person.email}, ${verification}, ${person.display_name}`,
      clients,
      'oldest request': ago(request),
      'oldest unanswered': ago(message),
    });
  }
  return records;
}

export const statusCommand: Command = {
  usage: '',
  summary: 'Show the disk, backups and mail, and who is waiting for whom',
  async run(context) {
    const server = await describeServer(context);
    context.print(formatRecords([server, ...(await describeTherapists(context.db.owner))]));
  },
};
