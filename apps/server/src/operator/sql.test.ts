import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../test/test-server';

const server = await startTestServer();
afterAll(server.close);
const therapist = await server.signUp('therapist');
const sql = (statement: string) => server.operator('sql', statement);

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
  await expect(sql(statement)).rejects.toThrow('Nothing was changed');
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
  await sql('set search_path = pg_catalog');
  await sql('declare later cursor with hold for select 1 / (random() * 0)::int');
  expect((await therapist.attempt('getMe')).status).toBe(200);
  expect(await server.query(`select from pg_namespace where nspname like 'operator%'`)).toEqual([]);
});

test('text cannot steer the terminal or pass for another field', async () => {
  await therapist.call('updateMe', { body: { therapist: { bio: 'a\u001b[2J\rb\nbio  c\u202e' } } });
  expect(await sql('select bio from therapist_profiles')).toContain(
    'bio  a\\u001b[2J\\u000db\n   | bio  c\\u202e',
  );
});
