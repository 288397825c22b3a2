import { sql } from 'drizzle-orm';

import type { Command, CommandContext } from '../platform/commands/command';
import { counted, formatRows } from '../platform/commands/terminal';
import type { Queryable } from '../platform/database/database';
import { withCopy } from '../platform/database/embedded/copy';
import { OperatorError } from '../platform/operator-error';
import { ROW_LIMIT, runInSandbox, TIME_LIMIT_MS, tookTooLong, type Outcome } from './sql-sandbox';

/** Changing this many rows holds the embedded database for a fraction of a second. */
const LIVE_CHANGE_LIMIT = 500;

/** In the table where the transaction has changed the most. Listings only follow the profiles. */
async function countChangedRows(tx: Queryable): Promise<number> {
  const { rows } = await tx.execute<{ most: string }>(
    sql`select max(n_tup_ins + n_tup_upd + n_tup_del) as most from pg_stat_xact_user_tables
      where relname <> 'listings'`,
  );
  return Number(rows[0]!.most);
}

/**
 * Nothing can interrupt the embedded database, so beside a server a statement runs on a copy first.
 * Only one that changes a few rows, and has proved quick, goes on to the live database.
 */
async function runStatement({ db, settings }: CommandContext, statement: string): Promise<Outcome> {
  const run = (tx: Queryable) => runInSandbox(tx, db.roles.operator, statement);
  if (!db.hasSharedSession) return db.transaction(run);

  const limit = new AbortController();
  async function rehearse(tx: Queryable) {
    setTimeout(() => limit.abort(tookTooLong()), TIME_LIMIT_MS).unref();
    return { outcome: await run(tx), changed: await countChangedRows(tx) };
  }
  const { outcome, changed } = await withCopy(db.owner, settings.dataDir, rehearse, limit.signal);
  if (changed > LIVE_CHANGE_LIMIT) {
    throw new OperatorError(
      `Nothing was changed. Changing ${changed} rows would hold up the server. ` +
        `Change ${LIVE_CHANGE_LIMIT} or fewer at a time, or stop the server first.`,
    );
  }
  return changed > 0 ? db.transaction(run) : outcome;
}

function describe(outcome: Outcome): string {
  if (typeof outcome === 'number') return `${counted(outcome, 'row')} changed`;
  const total =
    outcome.length > ROW_LIMIT
      ? `Only the first ${ROW_LIMIT} rows are shown. For the rest, use "order by" and "offset".`
      : counted(outcome.length, 'row');
  return [formatRows(outcome.slice(0, ROW_LIMIT)), total].filter(Boolean).join('\n\n');
}

export const sqlCommand: Command = {
  usage: '"STATEMENT"',
  summary: 'Run one SQL statement on profiles, the catalog or reports',
  run: async (context, statement) =>
    context.print(describe(await runStatement(context, statement))),
};
