import { rename } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createTestData } from '../../../../test/databases';
import { spawnServer } from '../../../../test/server-process';
import { startTestServer } from '../../../../test/test-server';
import { createLog } from '../../log';
import { openDatabase } from '../database';
import { startEngine } from './engine';
import { simpleQuery } from './wire';

test('a server whose engine cannot write its log exits, and loses nothing it acknowledged', async () => {
  const data = await createTestData(null);
  const server = await startTestServer({}, data);
  onTestFinished(() => server.close().then(data.remove));
  const client = await server.signUp('client');
  const wal = join(data.env.DATA_DIR, 'database', 'pg_wal');

  await server.restart(async () => {
    const child = await spawnServer(data.env);
    onTestFinished(() => child.stop('SIGKILL'));
    await child.as(client).call('updateMe', { body: { display_name: 'Saved' } });
    const db = await openDatabase(
      server.settings,
      'command',
      createLog(() => {}),
    );
    // The next WAL segment cannot be made, as on a full disk.
    await rename(wal, `${wal}.aside`);
    const write = `select pg_switch_wal(); update profiles set display_name = 'Never saved'`;
    await expect(db.owner.$client.query(write)).rejects.toThrow();
    await db.close();

    expect((await child.exited)[0]).toBe(1);
    expect(child.output()).toContain('The embedded database has stopped');
    await rename(`${wal}.aside`, wal);
  });
  expect((await client.call('getMe')).display_name).toBe('Saved');
});

test('the watchdog ends the process after a minute on one query, and never while idle', async () => {
  const data = await createTestData(null);
  const engine = await startEngine(join(data.env.DATA_DIR, 'database'));
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => engine.close().then(data.remove).finally(vi.useRealTimers));
  engine.startWatchdog();
  await engine.exchange(simpleQuery('select'));
  vi.advanceTimersByTime(600_000);

  const reply = engine.exchange(simpleQuery('select'));
  vi.advanceTimersByTime(60_000);
  expect(() => vi.advanceTimersByTime(1000)).toThrow('stopped answering');
  await reply;
});
