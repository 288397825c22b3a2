import { idSchema } from '@therapist-finder/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { NOW } from '../platform/database/columns';
import { OperatorError } from '../platform/operator-error';
import { profiles } from '../areas/profiles/schema';
import { reasonContext, reports } from '../areas/safety/schema';
import { parseArgument, type Command } from '../platform/commands/command';
import { counted, formatRecords } from '../platform/commands/terminal';

const reporter = alias(profiles, 'reporter');
const reported = alias(profiles, 'reported');

// The address comes first, where no name can pass for it.
const described = ({ email, role, display_name }: typeof reporter | typeof reported) =>
  sql`coalesce(${email} || ', ' || ${role} || ', ' || ${display_name}, 'a deleted account')`;

const REJOINED = sql`case when ${reports.address_hash} is not null and ${reported.id} is not null
  then ' (deleted the reported account, then joined again)' else '' end`;

export const reportsCommand: Command = {
  usage: '',
  summary: 'List the open reports',
  async run({ db, cipher, print }) {
    const open = await db.owner
      .select({
        id: reports.id,
        made: reports.created_at,
        by: described(reporter),
        about: sql`${described(reported)} || ${REJOINED}`,
        reason: reports.reason,
      })
      .from(reports)
      .leftJoin(reporter, eq(reporter.id, reports.reporter_id))
      .leftJoin(reported, eq(reported.id, reports.reported_id))
      .where(isNull(reports.resolved_at))
      .orderBy(reports.created_at);
    for (const report of open) {
      report.reason = cipher.decrypt(report.reason, reasonContext(report.id));
    }
    if (open.length > 0) print(`${formatRecords(open)}\n`);
    print(counted(open.length, 'open report'));
  },
};

export const resolveCommand: Command = {
  usage: 'ID',
  summary: 'Close a report',
  async run({ db, print }, typed) {
    const id = parseArgument('ID', idSchema, typed.trim());
    const { rowCount } = await db.owner
      .update(reports)
      .set({ resolved_at: NOW })
      .where(and(eq(reports.id, id), isNull(reports.resolved_at)));
    if (!rowCount) throw new OperatorError(`No open report has the id ${id}.`);
    print(`Resolved ${id}.`);
  },
};
