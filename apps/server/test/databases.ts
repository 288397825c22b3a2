import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { openDatabase } from '../src/platform/database/database';
import { schemaScripts } from '../src/platform/database/migrate';
import { roleNamesFor } from '../src/platform/database/roles';
import { createLog } from '../src/platform/log';
import { paths } from '../src/platform/paths';
import { readSettings, type Environment } from '../src/platform/settings';

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export interface TestData {
  /** The settings that lead a server to it. */
  env: Environment & { DATA_DIR: string };
  remove(): Promise<void>;
}

/** A migrated embedded database to copy, since making one takes seconds. */
async function embeddedTemplate(): Promise<string> {
  const scripts = [...schemaScripts(roleNamesFor('postgres')).values()].join();
  const cache = join(paths.root, '.cache');
  const template = join(cache, `database-${createHash('sha1').update(scripts).digest('hex')}`);
  if (existsSync(template)) return template;

  await mkdir(cache, { recursive: true });
  const draft = await mkdtemp(join(cache, 'draft-'));
  const db = await openDatabase(readSettings({ DATA_DIR: draft }), 'command', createLog());
  await db.close();
  await rename(join(draft, 'database'), template).catch((error) => {
    // Another test file may have finished the same template first.
    if (!existsSync(template)) throw error;
  });
  await rm(draft, { recursive: true });
  return template;
}

export async function queryAt(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** An empty database: a new one on the cluster at `clusterUrl`, or an embedded one given null. */
export async function createTestData(
  clusterUrl: string | null = TEST_DATABASE_URL ?? null,
): Promise<TestData> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'tf-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!clusterUrl) {
    await cp(await embeddedTemplate(), join(DATA_DIR, 'database'), { recursive: true });
    return { env: { DATA_DIR }, remove: removeFolder };
  }

  const name = `test_${randomBytes(6).toString('hex')}`;
  await queryAt(clusterUrl, `create database ${name}`);
  const url = Object.assign(new URL(clusterUrl), { pathname: name });
  return {
    env: { DATA_DIR, DATABASE_URL: url.href, DATA_KEY: randomBytes(32).toString('base64') },
    async remove() {
      await queryAt(clusterUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
