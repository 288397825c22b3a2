import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createTestData } from '../../../test/databases';
import { startTestServer } from '../../../test/test-server';
import { runOperator } from '../../operator/run';
import { readSettings } from '../../platform/settings';
import { STARTER_FOLDER } from './media';
import { loadStarterCatalog } from './starter';

const DATA_KEY = 'the sample key of every released backup';
// Written by the first release, after an operator did to these five stories what their names say.
const BACKUP = join(import.meta.dirname, '../../../test/fixtures/edited-catalog.backup');
const catalog = JSON.parse(await readFile(join(STARTER_FOLDER, 'catalog.json'), 'utf8'));
const [renamed, unpublished, deleted, replaced, reworded] = [
  'The Lighthouse Stairs',
  'Where the Otters Sleep',
  'Bread for the Morning',
  'The Glasshouse Cat',
  'Five Locks Down',
].map((title) => catalog.items.find((item) => item.title === title));

const data = await createTestData();
await runOperator(readSettings({ ...data.env, DATA_KEY }), ['restore', BACKUP], () => {});
const server = await startTestServer({ DATA_KEY }, data);
afterAll(() => server.close().then(data.remove));
const rowOf = async ({ id }) =>
  (await server.query('select * from content_items where id = $1', id))[0];
const columnsOf = ({ audio_file, cover_file, ...item }) => ({
  ...item,
  position: catalog.items.findIndex(({ id }) => id === item.id) + 1,
  published: true,
});

test('an upgrade from the first release refreshes whatever the operator left alone', async () => {
  const edited = [renamed, unpublished, deleted, replaced, reworded];
  for (const item of catalog.items.filter((one) => !edited.includes(one))) {
    expect(await rowOf(item)).toMatchObject(columnsOf(item));
  }
  expect(await rowOf(renamed)).toMatchObject({ ...columnsOf(renamed), title: 'Our own title' });
  expect(await rowOf(unpublished)).toMatchObject({ ...columnsOf(unpublished), published: false });
  expect(await rowOf(reworded)).toMatchObject({
    ...columnsOf(reworded),
    transcript: 'Our own words',
  });
  expect(await rowOf(replaced)).toMatchObject({
    audio_url: '/media/reading.m4a',
    duration_sec: 999,
    synthetic_voice: false,
    suggested_sound_id: null,
  });
  expect(await rowOf(deleted)).toBeUndefined();
});

test('the next release does the same, even when two processes start at once', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'starter-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const change = { title: 'Next title', duration_sec: 77, transcript: 'Next words' };
  const items = catalog.items.map((item) => ({
    ...item,
    ...change,
    breathing_pattern: item.breathing_pattern && { ...item.breathing_pattern, cycles: 3 },
  }));
  await writeFile(join(folder, 'catalog.json'), JSON.stringify({ ...catalog, items }));
  const replacedBefore = await rowOf(replaced);

  await Promise.all([1, 2].map(() => loadStarterCatalog(server.services.db, folder)));

  expect(await rowOf(renamed)).toMatchObject({ ...change, title: 'Our own title' });
  expect(await rowOf(unpublished)).toMatchObject({ ...change, published: false });
  expect(await rowOf(reworded)).toMatchObject({ ...change, transcript: 'Our own words' });
  expect(await rowOf(replaced)).toEqual(replacedBefore);
  expect(await rowOf(deleted)).toBeUndefined();
  const guide = items.find(({ kind }) => kind === 'breathing');
  expect(await rowOf(guide)).toMatchObject(columnsOf(guide));
});
