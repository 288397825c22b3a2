import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createTestData, TEST_DATABASE_URL } from '../../../test/databases';
import { startTestServer } from '../../../test/test-server';
import { createLog } from '../../platform/log';
import { runOperator } from '../run';
import { paths } from '../../platform/paths';
import { readSettings } from '../../platform/settings';
import { openStore } from '../../platform/store/store';
import { listTables } from './tables';

// Each test starts the embedded database several times.
vi.setConfig({ testTimeout: 180_000 });

const DATA_KEY = randomBytes(32).toString('base64');
const AWKWARD = `"Quotes", back\\slashes, {braces}, NULL,\ttabs\nand 🌙`;
const AUDIO = { path: 'media/published/rain é.m4a', bytes: randomBytes(2.5 * 2 ** 20) };
/** A restore changes these on purpose, and a server adds to them as it starts. */
const CHANGING = ['server_state', 'sessions', 'sign_in_codes', 'jobs'];

const folder = await mkdtemp(join(tmpdir(), 'tf-backup-'));
afterAll(() => rm(folder, { recursive: true }));
const newFile = () => join(folder, `${randomUUID()}.backup`);

async function operator(env, ...args) {
  const lines = [];
  await runOperator(readSettings(env), args, (line) => lines.push(line));
  return lines.join('\n');
}

async function emptyData(cluster?) {
  const data = await createTestData(cluster);
  onTestFinished(data.remove);
  return { ...data, env: { ...data.env, DATA_KEY } };
}

async function serverOn(data) {
  const server = await startTestServer({}, data);
  onTestFinished(server.close);
  return server;
}

async function withStore(env, work) {
  const { db } = await openStore(readSettings(env), 'command', createLog());
  return work(db.owner).finally(db.close);
}

/** Every row of every table, read another way than a backup reads it. */
const contentsOf = (env) =>
  withStore(env, async (owner) => {
    await owner.$client.query(`set timezone = 'UTC'`);
    const contents = {};
    for (const table of (await listTables(owner)).keys()) {
      const { rows } = await owner.$client.query(`select t::text as row from "${table}" t`);
      if (!CHANGING.includes(table)) contents[table] = rows.map(({ row }) => row).sort();
    }
    return contents;
  });

async function fill(server) {
  const pair = await server.activePair();
  const { client, therapist } = pair;
  const create = { width: 200, height: 200, channels: 3, background: 'teal' };
  await therapist.call('setPhoto', { body: await sharp({ create }).png().toBuffer() });
  await therapist.call('updateMe', { body: { therapist: { bio: AWKWARD } } });
  await client.call('putMood', {
    params: { day: '2030-01-31' },
    body: { score: 4, note: AWKWARD },
  });
  const socket = await client.connect();
  // More than one batch of rows.
  for (let count = 0; count < 40; count++) await socket.send(pair.id, AWKWARD);
  socket.socket.close();

  await mkdir(join(server.settings.dataDir, 'media/published'), { recursive: true });
  await writeFile(join(server.settings.dataDir, AUDIO.path), AUDIO.bytes);
  return pair;
}

// With TEST_DATABASE_URL set, these move data between PostgreSQL and the embedded database.
it.each([
  ['from the embedded database', null, TEST_DATABASE_URL],
  ['into the embedded database', TEST_DATABASE_URL, null],
])('a backup %s restores every row and file, and works on', async (_name, from, to) => {
  const [source, target] = [await emptyData(from), await emptyData(to)];
  const before = await serverOn(source);
  const { client, therapist, id } = await fill(before);
  const { epoch } = await client.call('listConnections');
  const file = newFile();

  expect(await before.operator('backup', file)).toContain('2 accounts, 40 messages, 1 photo');
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  expect((await readFile(file)).includes(client.email)).toBe(false);
  expect(await operator(target.env, 'restore', file)).toContain('2 accounts, 40 messages');
  expect(await contentsOf(target.env)).toEqual(await contentsOf(source.env));
  expect(AUDIO.bytes.equals(await readFile(join(target.env.DATA_DIR, AUDIO.path)))).toBe(true);

  const after = await serverOn(target);
  const again = await after.signUp('client', client);
  expect((await again.call('listConnections')).epoch).not.toBe(epoch);
  expect(await (await again.connect()).send(id, 'More')).toMatchObject({ seq: 41 });
  const { items } = await again.call('listMessages', { query: { connection_id: id, before: 2 } });
  expect(items[0].body).toBe(AWKWARD);

  // The directory follows a sequence, and row-level security needs its roles.
  const newcomer = await after.listedTherapist();
  const listed = (await again.call('listTherapists')).items.map((found) => found.id);
  expect(listed.sort()).toEqual([therapist.id, newcomer.id].sort());
  expect((await newcomer.call('listMoods')).items).toEqual([]);
});

it('a backup shows one moment, while messages keep arriving', async () => {
  const [source, target] = [await emptyData(), await emptyData()];
  const server = await serverOn(source);
  const { client, id } = await server.activePair();
  const socket = await client.connect();
  await socket.send(id, 'Before');
  const file = newFile();

  let isDone = false;
  const saving = server.operator('backup', file).finally(() => (isDone = true));
  while (!isDone) expect(await socket.send(id, 'Meanwhile')).toHaveProperty('seq');
  await saving;

  await operator(target.env, 'restore', file);
  const { rows } = await withStore(target.env, (owner) =>
    owner.$client.query('select last_seq, (select count(*)::int from messages) from connections'),
  );
  expect(rows[0].count).toBe(rows[0].last_seq);
});

it('a later release restores this one’s backup, and backs up its own new tables', async () => {
  const [source, target] = [await emptyData(), await emptyData()];
  await withStore(source.env, (owner) =>
    owner.$client.query(
      `insert into profiles (role, display_name, email) values ('client', 'Old', 'a@example.org')`,
    ),
  );
  const [older, newer] = [newFile(), newFile()];
  await operator(source.env, 'backup', older);

  const { migrations } = paths;
  onTestFinished(() => void (paths.migrations = migrations));
  paths.migrations = join(folder, 'later-migrations');
  await cp(migrations, paths.migrations, { recursive: true });
  await writeFile(
    join(paths.migrations, '9999_later.sql'),
    `create table "Greetings" (
       id int generated always as identity, person uuid references profiles, "from" text,
       size int generated always as (length("from")) stored);
     insert into "Greetings" (person, "from") select id, display_name from profiles`,
  );
  await operator(target.env, 'restore', older);
  const upgraded = await contentsOf(target.env);
  expect(upgraded.Greetings).toEqual([expect.stringMatching(/^\(1,.*,Old,3\)$/)]);

  await operator(target.env, 'backup', newer);
  await operator(source.env, 'restore', newer, '--replace');
  expect(await contentsOf(source.env)).toEqual(upgraded);

  paths.migrations = migrations;
  await expect(operator((await emptyData()).env, 'restore', newer)).rejects.toThrow('newer');
});

describe('refusals', async () => {
  const server = await startTestServer({ DATA_KEY });
  afterAll(server.close);
  const env = { ...server.data.env, DATA_KEY };
  const file = newFile();
  await server.operator('backup', file);
  const person = await server.signUp('client');

  it('backup overwrites nothing, and leaves nothing behind when it fails', async () => {
    const before = await readdir(folder);
    await expect(server.operator('backup', file)).rejects.toThrow('already exists');
    await expect(server.operator('backup', join(folder, 'no/such'))).rejects.toThrow(
      'no such file',
    );
    const wrongKey = { ...env, DATA_KEY: 'x'.repeat(32) };
    await expect(operator(wrongKey, 'backup', newFile())).rejects.toThrow('not the key');
    const nowhere = { DATA_DIR: join(folder, 'nowhere') };
    await expect(operator(nowhere, 'backup', newFile())).rejects.toThrow('no data');
    await expect(operator(nowhere, 'pending')).rejects.toThrow('no data');
    expect(await readdir(folder)).toEqual(before);
  });

  it('restore creates nothing given a bad file, or a wrong or missing key', async () => {
    const DATA_DIR = join(folder, 'untouched');
    const cut = newFile();
    await writeFile(cut, (await readFile(file)).subarray(0, -1));
    const restore = (key, name) => operator({ DATA_DIR, DATA_KEY: key }, 'restore', name);

    await expect(restore(undefined, file)).rejects.toThrow('key is missing');
    await expect(restore('x'.repeat(32), file)).rejects.toThrow('another key');
    await expect(restore(DATA_KEY, cut)).rejects.toThrow('damaged or incomplete');
    await expect(restore(DATA_KEY, newFile())).rejects.toThrow('no such file');
    expect(existsSync(DATA_DIR)).toBe(false);
  });

  it('restore leaves data alone while a server runs, unless told to, or if it fails', async () => {
    await expect(server.operator('restore', file, '--replace')).rejects.toThrow(
      'Stop every server',
    );

    // Rows that the tables will refuse, so that this restore fails half way.
    const unloadable = newFile();
    await server.query('alter table profiles alter display_name drop not null');
    await server.query(`insert into profiles (role, email) values ('client', 'b@example.org')`);
    await server.operator('backup', unloadable);

    await server.restart(async () => {
      await expect(server.operator('restore', file)).rejects.toThrow('add --replace');
      await expect(server.operator('restore', file, '--force')).rejects.toThrow('Usage');
      await expect(server.operator('restore', unloadable, '--replace')).rejects.toThrow(
        /Nothing was restored.*display_name/,
      );
    });
    expect((await person.call('getMe')).id).toBe(person.id);
  });
});
