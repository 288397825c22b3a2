import { existsSync } from 'node:fs';
import { chmod, cp, mkdir, mkdtemp, readFile, rename, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createTestData } from '../../../test/databases';
import { startTestServer } from '../../../test/test-server';
import { readSettings } from '../settings';
import { prepareDataDir } from './data-dir';

test.each([
  [{ PORT: 'http' }, /PORT: Use a port/],
  [{ DATABASE_URL: 'postgres://localhost/app' }, /DATA_KEY: Required/],
  [{ DATA_KEY: 'short' }, /DATA_KEY: Use at least/],
  [{ PUBLIC_URL: 'http://example.org' }, /PUBLIC_URL.*SMTP_URL.*CONTACT_EMAIL.*TRUST_PROXY/s],
  [{ PUBLIC_URL: 'https://example.org' }, /DATA_KEY: Required with PUBLIC_URL.*data\.key/],
  [{ TRUST_PROXY: 'true' }, /TRUST_PROXY: Use "off"/],
  [{ RATE_LIMIT_SCALE: '0' }, /RATE_LIMIT_SCALE/],
  [{ HOST: 'http://127.0.0.1' }, /HOST: Use a name/],
  [{ HOST: '127.0.0.1:4000' }, /HOST: Use a name/],
  [{ DATA_DIR: '~/clinic' }, /DATA_DIR: Write the path in full/],
  [{ SMTP_URL: 'mail.example.org' }, /SMTP_URL: Use an address/],
  [{ SMTP_URL: 'smtps://me:12/ab=@mail.example.org' }, /SMTP_URL: .*Percent-encode/],
  [{ SMTP_URL: 'smtps://me:a?b@mail.example.org' }, /SMTP_URL: .*Percent-encode/],
  [{ DATABASE_URL: 'postgres://me:a#b@localhost/app' }, /DATABASE_URL: .*Percent-encode/],
  [{ DATABASE_URL: 'postgres://me@db.example.org/app' }, /DATABASE_URL: .*sslmode=verify-full/],
  ...[
    { DATABASE_URL: 'postgres://me@/app?host=db.example.org' },
    { DATABASE_URL: 'postgres://me@localhost/app?host=db.example.org' },
    { DATABASE_URL: 'postgres:///app', PGHOST: 'db.example.org' },
    { DATABASE_URL: 'postgres://me@db.example.org/app?sslmode=' },
    { DATABASE_URL: 'postgres://me@db.example.org/app?ssl_mode=require' },
    { DATABASE_URL: 'postgres://me@db.example.org/app', PGSSLMODE: 'verify_full' },
  ].map((environment) => [environment, /DATABASE_URL: .*sslmode=verify-full/]),
])('the settings %j are refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test.each([
  { HOST: '::' },
  { HOST: 'fe80::1%eth0' },
  { SMTP_URL: 'smtp://me@example.org:a%2Fb@mail.example.org:587?requireTLS=true' },
  { DATABASE_URL: 'postgresql://me@/app?host=/run/postgresql', DATA_KEY: 'x'.repeat(32) },
  { DATABASE_URL: 'postgres://db.example.org/app', PGSSLMODE: 'require', DATA_KEY: 'x'.repeat(32) },
  ...[
    'postgres:///app',
    'postgres://me@[::1]/app',
    'postgres://therapist_finder:choose-one@127.0.0.1/therapist_finder',
    'postgres://me@127.0.0.1/app',
    'postgres://me@%2Frun%2Fpostgresql/app',
    'postgres://me@db.example.org/app?sslmode=verify-full',
    'postgres://me@db.example.org/app?sslmode=disable',
  ].map((DATABASE_URL) => ({ DATABASE_URL, DATA_KEY: 'x'.repeat(32) })),
])('the settings %j are taken', (environment) => {
  expect(() => readSettings(environment)).not.toThrow();
});

test('proxies are listed with commas or spaces', () => {
  const { trustedProxies } = readSettings({ TRUST_PROXY: '127.0.0.1 ::1, 10.0.0.0/8,' });
  expect(trustedProxies).toEqual(['127.0.0.1', '::1', '10.0.0.0/8']);
});

test('a data folder is made private, unless it is a folder that others use', async () => {
  const shared = await mkdtemp(join(tmpdir(), 'tf-shared-'));
  onTestFinished(() => rm(shared, { recursive: true }));
  const own = join(shared, 'clinic');
  await mkdir(join(own, 'lost+found'), { recursive: true });
  for (const folder of [shared, own]) await chmod(folder, 0o755);

  await expect(prepareDataDir(shared)).rejects.toThrow('a folder of its own');
  await prepareDataDir(own);
  const modeOf = async (folder) => (await stat(folder)).mode & 0o777;
  expect([await modeOf(shared), await modeOf(own)]).toEqual([0o755, 0o700]);
});

test('blank settings take the defaults, which serve only this machine', () => {
  expect(readSettings({ HOST: ' ', PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    trustedProxies: [],
  });
});

const data = await createTestData();
const server = await startTestServer({}, data);
afterAll(() => server.close().then(data.remove));

test('a wrong key stops the start', async () => {
  await server.restart(() =>
    expect(startTestServer({ DATA_KEY: 'x'.repeat(32) }, data)).rejects.toThrow('is not the key'),
  );
});

test('an empty database in place of the data stops the start', async () => {
  const empty = await createTestData();
  onTestFinished(empty.remove);
  await cp(join(data.env.DATA_DIR, 'in-use'), join(empty.env.DATA_DIR, 'in-use'));
  await expect(startTestServer({}, empty)).rejects.toThrow('has been used before');
});

test.each([
  ['a key file', {}],
  ['DATA_KEY', { DATA_KEY: 'x'.repeat(32) }],
])('with %s, a missing database folder stops the start until it is back', async (_, env) => {
  const own = await createTestData(null);
  const clinic = await startTestServer(env, own);
  onTestFinished(() => clinic.close().then(own.remove));
  const client = await clinic.signUp('client');
  const folder = join(own.env.DATA_DIR, 'database');

  await clinic.restart(async () => {
    // An earlier release left no marker, only its key.
    if (!clinic.settings.dataKey) await rm(join(own.env.DATA_DIR, 'in-use'));
    await rename(folder, `${folder}.aside`);
    await expect(startTestServer(env, own)).rejects.toThrow(/missing.*operator restore/s);
    expect(existsSync(folder)).toBe(false);
    await rename(`${folder}.aside`, folder);
  });
  expect((await client.call('getMe')).id).toBe(client.id);
});

test('a real deployment starts once its key has moved from the data folder to DATA_KEY', async () => {
  const own = await createTestData(null);
  onTestFinished(own.remove);
  await (await startTestServer({}, own)).close();
  const file = join(own.env.DATA_DIR, 'data.key');
  const env = {
    PUBLIC_URL: 'https://app.example.org',
    SMTP_URL: 'smtp://127.0.0.1:1',
    CONTACT_EMAIL: 'clinic@example.org',
    TRUST_PROXY: 'off',
    DATA_KEY: await readFile(file, 'utf8'),
  };

  await expect(startTestServer(env, own)).rejects.toThrow('still holds the key');
  await rm(file);
  await (await startTestServer(env, own)).close();
});

test('a database from a newer release stops the start', async () => {
  await server.query(`insert into applied_migrations values ('9999_future.sql', '')`);
  await expect(server.operator('pending')).rejects.toThrow('newer or different release');
});
