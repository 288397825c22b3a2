import { mkdir, mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { createTestData } from '../../../../test/databases';
import { startTestServer } from '../../../../test/test-server';
import { claimFolder } from './folder-lock';

const data = await createTestData(null);
const server = await startTestServer({}, data);
afterAll(() => server.close().then(data.remove));

test('a message is flushed to disk before it is acknowledged', async () => {
  const { id, client } = await server.activePair();
  const phone = await client.connect();
  await server.settle();
  const { flushCount } = server.services.db.engine;
  const before = flushCount();
  for (let count = 0; count < 20; count++) await phone.send(id, 'Hello');
  expect(flushCount() - before).toBeGreaterThanOrEqual(20);
});

describe('the folder', () => {
  test('is refused to a second server, and is its owner’s alone', async () => {
    await expect(startTestServer({}, data)).rejects.toThrow('Another server is using');
    expect((await stat(data.env.DATA_DIR)).mode & 0o777).toBe(0o700);
  });

  test('has one holder at a time however many start together, and however deep it is', async () => {
    const parent = await mkdtemp(join(tmpdir(), 'tf-test-'));
    onTestFinished(() => rm(parent, { recursive: true }));
    const folder = join(parent, 'deep'.repeat(40));
    await mkdir(folder);
    let holders = 0;
    const hold = async () => {
      const claim = await claimFolder(folder, 'command');
      expect(++holders).toBe(1);
      await new Promise((resolve) => setTimeout(resolve, 20));
      holders--;
      await claim.release();
    };
    await Promise.all(Array.from({ length: 6 }, hold));
  });

  test('serves a command with no server running', async () => {
    const { email } = await server.signUp('therapist');
    await server.restart(async () => expect(await server.operator('pending')).toContain(email));
  });
});

test('a visitor’s abandoned transaction and role take no write of the server’s with them', async () => {
  const user = await server.signUp('client');
  const { connection, roles } = server.services.db;
  const visitor = new pg.Client(connection);
  await visitor.connect();
  await visitor.query(`set role ${roles.operator}`);
  await visitor.query(`begin; update profiles set display_name = 'Abandoned'`);
  const saving = user.call('updateMe', { body: { reminder_time: '20:30' } });
  await visitor.query('select pg_sleep(0.1)');
  await visitor.end();
  await saving;
  expect(await user.call('getMe')).toMatchObject({
    display_name: 'Sample client',
    reminder_time: '20:30',
  });
});

test('a slow query leaves the server’s own thread free', async () => {
  let ticks = 0;
  const ticker = setInterval(() => ticks++, 5);
  await server.query('select pg_sleep(1)');
  clearInterval(ticker);
  expect(ticks).toBeGreaterThan(5);
});

test('upkeep vacuums, which PGlite never does by itself', async () => {
  const deadSpace = async () =>
    (await server.query(`select pg_relation_size('limit_hits')::int as bytes`))[0].bytes;
  await server.query(
    `insert into limit_hits (key, expires_at)
     select 'old', now() - interval '1 day' from generate_series(1, 5000)`,
  );
  const before = await deadSpace();
  await server.services.background.runNow('upkeep');
  expect(await deadSpace()).toBeLessThan(before / 4);
});
