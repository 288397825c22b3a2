import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { and, count, eq, isNull, sql, type SQL } from 'drizzle-orm';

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
import { paths } from '../platform/paths';
import { createBackupFolder } from './backup/backup-folder';
import { BACKUP_INTERVAL_MS } from './backup/daily';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

function ago(time: string | Date | null): string {
  if (!time) return 'none';
  const ms = Math.max(0, Date.now() - new Date(time).getTime());
  const [size, unit] =
    ms < 2 * HOUR_MS
      ? [MINUTE_MS, 'minute']
      : ms < 2 * DAY_MS
        ? [HOUR_MS, 'hour']
        : [DAY_MS, 'day'];
  return `${counted(Math.floor(ms / size), unit)} ago`;
}

async function readVersion(): Promise<string> {
  const manifest = await readFile(join(paths.root, 'package.json'), 'utf8');
  return (JSON.parse(manifest) as { version: string }).version;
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
  const [queue] = await tx
    // A first attempt may only be under way.
    .select({ waiting: count(), retried: count(sql`case when ${jobs.attempts} > 1 then 1 end`) })
    .from(jobs)
    .where(IS_EMAIL);
  const { waiting, retried } = queue!;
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
    version: await readVersion(),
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
  const only = (status: string, value: SQL) =>
    sql`case when ${connections.status} = ${status} then ${value} end`;

  const records = [];
  // One statement each, so that a large clinic's count holds up no request.
  for (const { person, verification } of therapists) {
    const [load] = await tx
      .select({
        clients: count(only('active', sql`1`)),
        request: sql<string | null>`min(${only('pending', sql`${connections.created_at}`)})`,
        message: sql<string | null>`min(${only('active', WAITING_SINCE)})`,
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
  takes: [0, 0],
  async run(context) {
    const server = await describeServer(context);
    context.print(formatRecords([server, ...(await describeTherapists(context.db.owner))]));
  },
};
