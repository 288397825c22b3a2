import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import { execa } from 'execa';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createTestData } from '../../../test/databases';
import { spawnServer } from '../../../test/server-process';
import { startTestServer } from '../../../test/test-server';
import { readSettings } from '../../platform/settings';
import { runOperator } from '../run';

// An earlier release wrote each fixture, which is named after that release's last migration.
// Restoring a backup rebuilds that release's tables, and then upgrades them as a start would.
const FOLDER = join(import.meta.dirname, '../../../test/fixtures/released');
const DATA_KEY = 'the sample key of every released backup';

vi.setConfig({ testTimeout: 180_000 });

async function serverOn(data) {
  const server = await startTestServer({ DATA_KEY }, data);
  onTestFinished(server.close);
  return server;
}

async function restored(file: string) {
  const data = await createTestData();
  onTestFinished(data.remove);
  const settings = readSettings({ ...data.env, DATA_KEY });
  await runOperator(settings, ['restore', join(FOLDER, file)], () => {});
  return serverOn(data);
}

test('the backup of 0000_initial opens whole', async () => {
  const server = await restored('0000_initial.backup');
  const client = await server.signUp('client', { email: 'client@example.org' });
  const [{ id, ...connection }] = (await client.call('listConnections')).items;
  expect(connection).toMatchObject({ request_message: 'A sample request', unread_count: 1 });
  const { items } = await client.call('listMessages', { query: { connection_id: id } });
  expect(items.map(({ body }) => body)).toEqual(['A sample question 🌙', 'A sample answer']);
  expect((await client.call('listMoods')).items).toMatchObject([{ note: 'A sample note' }]);
  expect((await client.call('listJournalChanges')).items).toMatchObject([
    { title: 'A sample title', body: 'A sample entry' },
  ]);

  const phone = await client.connect();
  expect(await phone.send(id, 'A retry', 'first')).toEqual(items[0]);
  expect(await phone.send(id, 'More')).toMatchObject({ seq: 3 });
});

describe('what 0001_batch_senders stored', async () => {
  const fixture = (name: string) => readFile(join(FOLDER, '0001_batch_senders', name));
  /** Each person's export, as that release gave it. */
  const exports = JSON.parse((await fixture('exports.json')).toString());

  async function unpackDataFolder() {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'tf-released-'));
    const remove = () => rm(DATA_DIR, { recursive: true });
    onTestFinished(remove);
    const input = brotliDecompressSync(await fixture('data.tar.br'));
    await execa('tar', ['-xf', '-', '-C', DATA_DIR], { input });
    return { env: { DATA_DIR }, remove };
  }

  async function expectWhole(server) {
    for (const [email, expected] of Object.entries(exports)) {
      const person = await server.signUp(expected.profile.role, { email });
      expect(await person.call('exportMe')).toMatchObject(expected);
    }
    expect(await server.operator('reports')).toContain('A sample report, "quoting"');
    expect(await server.query('table waiting_text')).toEqual([]);

    const client = await server.signUp('client', { email: 'client@example.org' });
    const { items } = await client.call('listContent');
    const story = items.find(({ title }) => title === 'A sample story');
    expect((await fetch(new URL(story.audio_url, server.url))).status).toBe(200);
    expect((await client.call('listTherapists')).items).toHaveLength(1);
  }

  async function tableFilesHolding(dataDir: string, text: string) {
    const entries = await readdir(join(dataDir, 'database/base'), {
      recursive: true,
      withFileTypes: true,
    });
    const holding = [];
    for (const entry of entries.filter((found) => found.isFile())) {
      const bytes = await readFile(join(entry.parentPath, entry.name));
      if (bytes.includes(text)) holding.push(entry.name);
    }
    return holding;
  }

  test('opens whole from a backup', async () => {
    await expectWhole(await restored('0001_batch_senders/data.backup'));
  });

  test('opens whole from a data folder, whose tables then hold no mood or report in the clear', async () => {
    const data = await unpackDataFolder();
    const findPlainText = () =>
      Promise.all(
        ['Sampled dread', 'A sample report'].map((text) =>
          tableFilesHolding(data.env.DATA_DIR, text),
        ),
      );
    expect(await findPlainText()).toEqual([[expect.any(String)], [expect.any(String)]]);

    const server = await serverOn(data);
    await expectWhole(server);
    await server.restart(async () => expect(await findPlainText()).toEqual([[], []]));
  });

  test('opens whole after a wrong key, and a kill at each stage of the upgrade', async () => {
    const data = await unpackDataFolder();
    const startAndKillAt = (statement: string) => {
      const hook = `
        import { Socket } from 'node:net';
        const { write } = Socket.prototype;
        Socket.prototype.write = function (chunk, ...rest) {
          if (chunk.includes(${JSON.stringify(statement)})) {
            process.stderr.write('Killed by the test');
            process.kill(process.pid, 'SIGKILL');
          }
          return write.call(this, chunk, ...rest);
        };`;
      const NODE_OPTIONS = `--import=data:text/javascript;base64,${btoa(hook)}`;
      return expect(spawnServer({ ...data.env, NODE_OPTIONS })).rejects.toThrow(
        'Killed by the test',
      );
    };

    // With the values moved aside but not committed; then committed; then encrypted but not committed.
    await startAndKillAt('insert into applied_migrations');
    await startAndKillAt('declare waiting');
    await expect(spawnServer({ ...data.env, DATA_KEY: 'x'.repeat(32) })).rejects.toThrow(
      'not the key',
    );
    await startAndKillAt('truncate waiting_text');
    await expectWhole(await serverOn(data));
  });
});
