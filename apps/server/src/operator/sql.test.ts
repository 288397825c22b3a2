import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createTestData } from '../../test/databases';
import { spawnOperator } from '../../test/server-process';
import { soon } from '../../test/soon';
import { startTestServer } from '../../test/test-server';
import { openDatabase } from '../platform/database/database';
import { createLog } from '../platform/log';
import { ROW_LIMIT, runInSandbox } from './sql-sandbox';

const server = await startTestServer();
afterAll(server.close);
const therapist = await server.signUp('therapist');
const sql = (statement: string) => server.operator('sql', statement);
const db = await openDatabase(server.settings, 'command', createLog());
afterAll(db.close);
/** Straight on the live database, where a statement that got out would do harm. */
const sandboxed = (statement: string) =>
  db.transaction((tx) => runInSandbox(tx, db.roles.operator, statement));

test('it reads and changes profiles while the server runs', async () => {
  expect(await sql(`update therapist_profiles set verification = 'verified';`)).toBe(
    '1 row changed',
  );
  expect(await sql('select email from profiles')).toBe(`email  ${therapist.email}\n\n1 row`);
  expect(await sql(`update therapist_profiles set bio = 'A' returning bio`)).toContain('bio  A');
  expect((await therapist.call('getMe')).therapist.verification).toBe('verified');
});

test.each([
  'select * from messages',
  'select * from connections',
  'select * from sessions',
  `update profiles set email = 'other@example.org'`,
  `update profiles set role = 'client'`,
  'delete from profiles',
  'truncate profiles cascade',
  'reset role',
  'set session authorization default',
  'do $$ begin reset role; delete from profiles; end $$',
  `select set_config('role', 'none', true), query_to_xml('table sessions', true, true, '')`,
  'create temporary table profiles (id int)',
  'create table extra (id int)',
  'commit',
  'rollback',
  `update profiles set display_name = 'Changed'; select 1`,
  'selct 1',
])('it refuses: %s', async (statement) => {
  await expect(sandboxed(statement)).rejects.toThrow('Nothing was changed');
  expect(await therapist.call('getMe')).toMatchObject({
    email: therapist.email,
    display_name: 'Sample therapist',
  });
});

test('columns that share a name, large numbers and nulls are all shown', async () => {
  expect(await sql('select 9007199254740993 as n, null as n')).toContain(
    'n  9007199254740993\nn  null',
  );
});

test('nothing a statement sets up outlasts it', async () => {
  await sandboxed('set search_path = pg_catalog');
  await sandboxed('declare later cursor with hold for select 1 / (random() * 0)::int');
  expect((await therapist.attempt('getMe')).status).toBe(200);
  expect(await server.query(`select from pg_namespace where nspname like 'operator%'`)).toEqual([]);
});

test('text cannot steer the terminal or pass for another field', async () => {
  await therapist.call('updateMe', { body: { therapist: { bio: 'a\u001b[2J\rb\nbio  c\u202e' } } });
  expect(await sql('select bio from therapist_profiles')).toContain(
    'bio  a\\u001b[2J\\u000db\n   | bio  c\\u202e',
  );
});

test('rows past the limit are left out, and it says so', async () => {
  const upTo = (last: number) => sql(`select n from generate_series(1, ${last}) n`);
  expect(await upTo(ROW_LIMIT)).toMatch(/\nn {2}10000\n\n10000 rows$/);
  expect(await upTo(52_500)).toMatch(/\nn {2}10000\n\nOnly the first 10000 rows are shown/);
});

const ENDLESS = `with recursive n (i) as (select 1 union all select i from n)
  update profiles set display_name = 'Changed' where (select count(*) from n) > 0`;

test('an endless statement is stopped, changes nothing, and holds up no request', async () => {
  await expect(sql(ENDLESS)).rejects.toThrow(
    'Nothing was changed. The statement was stopped after 5',
  );
  // Had it reached the embedded database, that would never answer again.
  expect((await therapist.call('getMe')).display_name).toBe('Sample therapist');
  expect(existsSync(join(server.settings.dataDir, 'copy/database'))).toBe(false);
});

async function startEmbeddedServer() {
  const data = await createTestData(null);
  onTestFinished(data.remove);
  const embedded = await startTestServer({}, data);
  onTestFinished(embedded.close);
  // A daily backup would make a working copy of its own.
  await embedded.services.background.stop('backups');
  return embedded;
}

test('Ctrl-C ends a statement beside the embedded server at once, and leaves no copy', async () => {
  const embedded = await startEmbeddedServer();
  const person = await embedded.signUp('client');
  const copy = join(embedded.settings.dataDir, 'copy/database');
  const command = spawnOperator(embedded.data.env, 'sql', ENDLESS);
  onTestFinished(() => command.stop('SIGKILL'));
  // The statement's rows spill into this folder, which shows that it is under way.
  await soon(() => expect(existsSync(join(copy, 'base/pgsql_tmp'))).toBe(true));

  // Had it waited for the time limit, the exit code would be 1.
  expect(await command.stop('SIGINT')).toBe(130);
  expect(existsSync(copy)).toBe(false);
  expect((await person.call('getMe')).display_name).toBe('Sample client');
  expect(await embedded.operator('sql', 'select from profiles')).toBe('1 row');
});

test('a change to over 500 rows of the embedded database needs the server stopped', async () => {
  const embedded = await startEmbeddedServer();
  await embedded.query(`insert into profiles (role, display_name, email)
    select 'client', 'Old', n || '@example.org' from generate_series(1, 501) n`);
  const renameAll = () => embedded.operator('sql', `update profiles set display_name = 'New'`);

  await expect(renameAll()).rejects.toThrow('Changing 501 rows would hold up the server');
  expect(await embedded.query(`select from profiles where display_name = 'New'`)).toEqual([]);
  await embedded.restart(async () => expect(await renameAll()).toBe('501 rows changed'));
});
