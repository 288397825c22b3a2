import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { createTestData } from '../../../test/databases';
import { startTestServer } from '../../../test/test-server';
import { runOperator } from '../run';
import { readSettings } from '../../platform/settings';

// Each file was written by an earlier release, and is named after that release's last migration.
// Restoring one rebuilds that release's tables, and then upgrades them as a start would.
const FOLDER = join(import.meta.dirname, '../../../test/fixtures/released');
const DATA_KEY = 'the sample key of every released backup';

test.each(readdirSync(FOLDER))('what was stored as %s opens whole', async (name) => {
  const data = await createTestData();
  onTestFinished(data.remove);
  const settings = readSettings({ ...data.env, DATA_KEY });
  await runOperator(settings, ['restore', join(FOLDER, name)], () => {});
  const server = await startTestServer({ DATA_KEY }, data);
  onTestFinished(server.close);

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
