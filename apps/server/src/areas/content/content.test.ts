import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { wave } from '../../../test/sample-audio';
import { startTestServer } from '../../../test/test-server';
import { publishedFolderIn, STARTER_FOLDER } from './media';

const server = await startTestServer();
afterAll(server.close);
const client = await server.signUp('client');
const list = async () => (await client.call('listContent')).items;
const get = (path: string, headers = {}) => fetch(server.url + path, { headers });

/** Publishes as the docs say to by hand: a file in the media folder, and one statement. */
async function publishBySql(name: string, bytes: Buffer) {
  const folder = publishedFolderIn(server.settings.dataDir);
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, name), bytes);
  await server.operator(
    'sql',
    `insert into content_items (kind, title, duration_sec, audio_url, published)
     values ('sleep_sound', '${name}', 2, '/media/${name}', true)`,
  );
  const read = async () => (await list()).find(({ title }) => title === name);
  return { read, file: join(folder, name) };
}

test('a new server lists the starter catalog in order, and serves every file of it', async () => {
  const starter = JSON.parse(await readFile(join(STARTER_FOLDER, 'catalog.json'), 'utf8')).items;
  const items = await list();
  expect(items.map(({ id }) => id)).toEqual(starter.map(({ id }) => id));
  for (const path of items.flatMap((item) => [item.cover_url, item.audio_url ?? []].flat())) {
    const { status, headers } = await fetch(server.url + path, { method: 'HEAD' });
    expect([path, status]).toEqual([path, 200]);
    expect(headers.get('content-type')).toMatch(/^(audio|image)\//);
  }
});

test('a restart undoes none of the operator’s edits to the starter catalog', async () => {
  const [renamed, hidden, deleted] = await list();
  const sql = (statement: string) => server.operator('sql', statement);
  await sql(`update content_items set title = 'Renamed' where id = '${renamed.id}'`);
  await sql(`update content_items set published = false where id = '${hidden.id}'`);
  await sql(`delete from content_items where id = '${deleted.id}'`);
  const edited = await list();
  expect(edited[0].title).toBe('Renamed');
  expect(edited.filter(({ id }) => id === hidden.id || id === deleted.id)).toEqual([]);

  await server.restart();
  expect(await list()).toEqual(edited);
});

test('a row published by plain SQL appears at once, and changes the ETag', async () => {
  const etag = (await client.attempt('listContent')).headers.get('etag')!;
  const revalidate = () => client.attempt('listContent', { headers: { 'if-none-match': etag } });
  expect(await revalidate()).toMatchObject({ status: 304, body: undefined });

  const { read } = await publishBySql('plain.wav', wave(2));
  expect((await revalidate()).status).toBe(200);
  expect(await read()).toMatchObject({ loop: true, category: 'Sound', cover_url: null });
});

test('media answers ranges and revalidation, and is cached for good', async () => {
  const bytes = wave(2, 7);
  const { audio_url } = await (await publishBySql('ranges.wav', bytes)).read();
  const part = await get(audio_url, { range: 'bytes=40-99' });
  expect(part.status).toBe(206);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(bytes.subarray(40, 100));
  expect(Object.fromEntries(part.headers)).toMatchObject({
    'content-range': `bytes 40-99/${bytes.length}`,
    'cache-control': 'public, max-age=31536000, immutable',
  });
  const revalidation = { 'if-none-match': part.headers.get('etag'), 'cache-control': 'max-age=0' };
  expect((await get(audio_url, revalidation)).status).toBe(304);
  expect((await get(audio_url, { range: 'bytes=999999-' })).status).toBe(416);
});

test('an address changes when its bytes do, and the old one is no longer cached', async () => {
  const { read, file } = await publishBySql('changing.wav', wave(2, 1));
  const before = (await read()).audio_url;
  await writeFile(file, wave(2, 2));
  expect((await read()).audio_url).not.toBe(before);
  expect((await get(before)).headers.get('cache-control')).toBe('no-cache');
});

test.each(['Pluie d’été #2.WAV', '100% rain?.wav'])('a file named %s is served', async (name) => {
  const { audio_url } = await (await publishBySql(name, wave(2))).read();
  const { status, headers } = await get(audio_url);
  expect([status, headers.get('content-type')]).toEqual([200, expect.stringMatching(/^audio/)]);
});

test('nothing but audio and images in the media folders is served', async () => {
  await writeFile(join(server.settings.dataDir, 'outside.wav'), wave(1));
  for (const path of ['..%2Foutside.wav', '..%2Fdata.key', 'starter/catalog.json', 'none.mp3']) {
    expect([path, (await get(`/media/${path}`)).status]).toEqual([path, 404]);
  }
});

test.each([
  [`'story', null, null`, 'published_audio_needs_an_audio_url'],
  [`'story', 'https://example.org/a.mp3', null`, 'audio_url_must_be_a_path_on_this_server'],
  [`'breathing', null, '{"inhale": 4, "exhale": 6, "cycles": 5}'`, 'breathing_pattern_needs'],
  [`'breathing', null, '{"inhale": "4", "hold": 0, "exhale": 6, "cycles": 5}'`, 'needs_whole'],
])('a row that the app could not open is refused: %s', async (values, reason) => {
  const statement = `insert into content_items
    (kind, audio_url, breathing_pattern, title, duration_sec, published)
    values (${values}, 'Unfit', 60, true)`;
  await expect(server.operator('sql', statement)).rejects.toThrow(reason);
});

test('a suggested sound is given only while it is listed', async () => {
  const sound = await (await publishBySql('behind.wav', wave(2))).read();
  const { id } = (await list()).find(({ kind }) => kind === 'story');
  const suggested = async () => (await list()).find((item) => item.id === id).suggested_sound_id;
  await server.query(
    'update content_items set suggested_sound_id = $1 where id = $2',
    sound.id,
    id,
  );
  expect(await suggested()).toBe(sound.id);
  await server.query('update content_items set published = false where id = $1', sound.id);
  expect(await suggested()).toBeNull();
});
