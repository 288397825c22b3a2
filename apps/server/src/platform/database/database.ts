import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { causesOf, type Log } from '../log';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import type { ProcessKind } from './embedded/folder-lock';
import { openEmbedded } from './embedded/open-embedded';
import { migrate } from './migrate';
import { roleNamesFor } from './roles';

/** A transaction, or `db.owner`. `$client` is the pg driver underneath. */
export type Queryable = Omit<NodePgDatabase, 'transaction'> & { $client: pg.Pool | pg.PoolClient };
export type Work<Result> = (tx: Queryable) => Promise<Result>;

const CONNECT_TIMEOUT_MS = 5000;
const SERVER_QUERY_TIMEOUT_MS = 20_000;

// Lost or refused connections, a database that is stopping, full or read-only, and deadlocks.
const OUTAGE_CODE = /^(E[A-Z_]+$|08|53|57|40|25006)/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has enc)/;

/** Whether the database failed in a way that trying again can cure. */
export function isOutage(error: unknown): boolean {
  return causesOf(error).some(
    ({ code, message }) =>
      (OUTAGE_CODE.test(code ?? '') && !code?.startsWith('ERR_')) || OUTAGE_MESSAGE.test(message),
  );
}

/** Waits for everyone else who has locked one of these names, until the transaction ends. */
export async function lockNames(tx: Queryable, ...names: string[]): Promise<void> {
  // Taking them in one order rules out a deadlock.
  await tx.execute(sql`
    select pg_advisory_xact_lock(hashtextextended(name, 0))
    from unnest(${sql.param(names.toSorted())}::text[]) as name`);
}

export async function databaseBytes({ $client: client }: Queryable): Promise<number> {
  const { rows } = await client.query<{ bytes: string }>(
    'select pg_database_size(current_database()) as bytes',
  );
  return Number(rows[0]!.bytes);
}

function createPool(connection: pg.PoolConfig, log: Log): pg.Pool {
  return (
    new pg.Pool(connection)
      .on('error', (error) => log.failure('database connection lost', error))
      // A borrowed client reports a lost connection to its query. With no listener here, it would also crash the process.
      .on('connect', (client) => client.on('error', () => {}))
  );
}

async function runTransaction<Result>(pool: pg.Pool, begin: string, work: Work<Result>) {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query(begin);
    const result = await work(drizzle(client));
    await client.query('commit');
    return result;
  } catch (error) {
    isBroken = isOutage(error);
    if (!isBroken) await client.query('rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** Opens PostgreSQL or the embedded database, and brings it up to date. */
export async function openDatabase(settings: Settings, processKind: ProcessKind, log: Log) {
  const embedded = settings.databaseUrl ? null : await openEmbedded(settings.dataDir, processKind);
  const connection: pg.PoolConfig = embedded?.connection ?? {
    connectionString: settings.databaseUrl,
    application_name: `therapist-finder ${processKind}`,
    keepAlive: true,
    // The system's own default would take two hours to notice that the relay's connection is dead.
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  };
  const timeout = processKind === 'server' && !embedded ? SERVER_QUERY_TIMEOUT_MS : undefined;
  const pool = createPool({ ...connection, query_timeout: timeout }, log);
  const close = async () => {
    await pool.end();
    await embedded?.close();
  };

  // A pool of its own, since a migration may take longer than any request.
  const setup = createPool(connection, log);
  const roles = await runTransaction(setup, 'begin', async (tx) => {
    const { rows } = await tx.execute<{ owner: string }>(sql`select current_user as owner`);
    const names = roleNamesFor(rows[0]!.owner);
    await lockNames(tx, 'migrations');
    await migrate(tx, names);
    return names;
  })
    .finally(() => setup.end())
    .catch(async (cause: unknown) => {
      await close();
      const reason = causesOf(cause).at(-1);
      throw new OperatorError(`The database is not usable: ${reason?.message || reason?.code}`, {
        cause,
      });
    });

  return {
    roles,
    /** How to open a further connection. */
    connection,
    isEmbedded: embedded !== null,
    /** This process's embedded engine, if it runs one. */
    engine: embedded?.engine ?? null,
    /** Whether a server's requests wait for each transaction made here. See `withCopy`. */
    hasSharedSession: embedded !== null && (processKind === 'server' || !embedded.engine),

    /** Single statements as the tables' owner, whom row-level security does not apply to. */
    owner: drizzle(pool) as Queryable,

    /** A transaction as the owner. Inside any transaction, use only `tx`. */
    transaction: <Result>(work: Work<Result>) => runTransaction(pool, 'begin', work),

    /** A transaction under the role that row-level security applies to, on behalf of one person. */
    asUser: <Result>(userId: string, work: Work<Result>) =>
      runTransaction(
        pool,
        `begin; set local role ${pg.escapeIdentifier(roles.app)};
         set local app.user_id = ${pg.escapeLiteral(userId)}`,
        work,
      ),

    close,
  };
}

export type Database = Awaited<ReturnType<typeof openDatabase>>;
