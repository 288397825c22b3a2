import { randomBytes } from 'node:crypto';
import { chown, mkdtemp, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';
import { glob } from 'tinyglobby';
import which from 'which';

import { installDebianPackage, isRoot } from './debian';
import { runQuietly } from './processes';

export interface Postgres {
  /** A superuser's address. */
  url: string;
  /** The process that the others descend from. */
  pid: number;
  stop(): Promise<void>;
}

async function findPrograms(): Promise<string | undefined> {
  const onPath = await which('initdb', { nothrow: true });
  // Debian keeps the server's programs off the PATH.
  const [fromDebian] = await glob('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true });
  const initdb = onPath ?? fromDebian;
  return initdb && path.dirname(await realpath(initdb));
}

/** The folder of PostgreSQL's programs, installed first where that is possible. */
export async function installPostgres(): Promise<string> {
  if (!(await findPrograms())) await installDebianPackage('postgresql');
  const programs = await findPrograms();
  if (!programs) throw new Error('Install PostgreSQL 15 or later, and put its initdb on the PATH.');
  return programs;
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser() {
  const id = async (flag: string) => Number((await runQuietly('id', [flag, 'nobody'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

/**
 * Starts an empty PostgreSQL on a free loopback port, with its stock configuration (fsync is on)
 * but for `settings`. Stopping it deletes its data.
 */
export async function startPostgres(settings: Record<string, string> = {}): Promise<Postgres> {
  const programs = await installPostgres();
  const folder = await mkdtemp(path.join(tmpdir(), 'therapist-finder-postgres-'));
  const user = isRoot() ? await unprivilegedUser() : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  const asOwner = runQuietly({ ...user, cwd: folder });
  const program = (name: string) => path.join(programs, name);

  const password = randomBytes(16).toString('hex');
  await writeFile(path.join(folder, 'password'), password);
  await asOwner`${program('initdb')} --pgdata=data --username=postgres --pwfile=password
    --auth=scram-sha-256 --encoding=UTF8 --locale=C --no-sync`;

  const port = String(await getPort({ host: '127.0.0.1' }));
  const flags = Object.entries({
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: '',
    ...settings,
  }).map(([name, value]) => `--${name}=${value}`);
  const server = asOwner(program('postgres'), ['-D', 'data', ...flags], { reject: false });

  const isReady = asOwner({ reject: false });
  while ((await isReady`${program('pg_isready')} -h 127.0.0.1 -p ${port} -U postgres`).failed) {
    if (server.exitCode !== null) throw new Error(`PostgreSQL stopped:\n${(await server).all}`);
    await sleep(100);
  }

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    pid: server.pid!,
    async stop() {
      await asOwner`${program('pg_ctl')} stop --pgdata=data --mode=immediate`;
      await server;
      await rm(folder, { recursive: true });
    },
  };
}

/** Runs a program with `TEST_DATABASE_URL` naming a PostgreSQL that lasts as long as it does. */
export async function withPostgres(work: (env: Record<string, string>) => Promise<unknown>) {
  const postgres = await startPostgres({ max_connections: '300' });
  try {
    await work({ TEST_DATABASE_URL: postgres.url });
  } finally {
    await postgres.stop();
  }
}
