import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';

// What someone who writes a client of their own may send, though the app never does.

const server = await startTestServer();
afterAll(server.close);

const at = (hour: number) => `2030-01-15T${hour}:00:00.000Z`;
const writeEntry = (user, fields) =>
  user.call('putJournalEntry', {
    body: { id: randomUUID(), created_at: at(10), updated_at: at(10), ...fields },
  });

test('a list spelled "specialty[]", as axios does by default, still filters', async () => {
  const client = await server.signUp('client');
  const { id } = await server.listedTherapist({ specialties: ['Grief'] });
  await server.listedTherapist({ specialties: ['Stress'] });
  for (const wanted of [['Grief'], ['Grief', 'OCD']]) {
    const { items } = await client.call('listTherapists', { query: { 'specialty[]': wanted } });
    expect(items).toMatchObject([{ id }]);
  }
});

test('a blank query parameter counts as left out', async () => {
  const { client, id } = await server.activePair();
  await (await client.connect()).send(id, 'Hello');
  const query = { connection_id: id, before: '', cursor: '' };
  expect((await client.call('listMessages', { query })).items).toHaveLength(1);
  const blanks = { specialty: '', language: '', accepting: '' };
  expect((await client.attempt('listTherapists', { query: blanks })).status).toBe(200);
});

test('a deletion that names its version in the body spares what is newer', async () => {
  const client = await server.signUp('client');
  const params = { day: '2030-01-15' };
  await client.call('putMood', { params, body: { score: 4, updated_at: at(12) } });
  await client.call('deleteMood', { params, body: { updated_at: at(11) } });
  expect((await client.call('listMoods')).items).toMatchObject([{ score: 4 }]);

  const { id } = await writeEntry(client, { body: 'Seen' });
  await writeEntry(client, { id, body: 'Unseen', updated_at: at(11), base_updated_at: at(10) });
  await client.call('deleteJournalEntry', { params: { id }, body: { base_updated_at: at(10) } });
  expect((await client.call('exportMe')).journal).toMatchObject([{ body: 'Unseen' }]);
});

test('a cursor past the counter, which a restore leaves behind, reads from the start', async () => {
  const client = await server.signUp('client');
  await writeEntry(client, { body: 'Written after the restore' });
  const page = await client.call('listJournalChanges', { query: { cursor: '40' } });
  expect(page.items).toHaveLength(1);
  const { items } = await client.call('listJournalChanges', { query: { cursor: page.next } });
  expect(items).toEqual([]);
});

test('a read position of any size stops at the last message', async () => {
  const { client, therapist, id } = await server.activePair();
  await (await client.connect()).send(id, 'Hello');
  const position = await (await therapist.connect()).read(id, Number.MAX_SAFE_INTEGER);
  expect(position).toMatchObject({ up_to: 1 });
});

test('a cursor with a date that the database cannot hold is refused', async () => {
  const client = await server.signUp('client');
  const place = JSON.stringify(['0000-01-01T00:00:00Z', randomUUID()]);
  const query = { cursor: Buffer.from(place).toString('base64url') };
  expect((await client.attempt('listConnections', { query })).status).toBe(422);
});

test('a body that cannot be read is refused with the cause', async () => {
  const { token } = await server.signUp('therapist');
  async function refusalOf(method: string, path: string, body, headers = {}) {
    const init = { method, body, headers: { authorization: `Bearer ${token}`, ...headers } };
    return (await (await fetch(server.url + path, init)).json()).error.message;
  }
  const json = { 'content-type': 'application/json' };
  expect(await refusalOf('PATCH', '/me', '{display_name: 1}', json)).toContain('not valid JSON');
  const latin1 = Buffer.from('{"display_name": "Zoë"}', 'latin1');
  expect(await refusalOf('PATCH', '/me', latin1, json)).toContain('UTF-8');

  const create = { width: 8, height: 8, channels: 3, background: 'teal' };
  const form = new FormData();
  form.set('photo', new Blob([await sharp({ create }).jpeg().toBuffer()]));
  expect(await refusalOf('PUT', '/me/photo', form)).toContain('not a form');
});

test.each([
  ['/openapi.json', 200],
  ['/privacy', 200],
  ['/media/starter/covers/hearth.webp', 200],
  ['/me', 401],
  ['/nowhere', 404],
])('%s answers %i, with the security headers', async (path, status) => {
  const response = await fetch(server.url + path);
  expect(response.status).toBe(status);
  expect(response.headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(response.headers.get('x-content-type-options')).toBe('nosniff');
});
