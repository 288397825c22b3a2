import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

async function newWriter() {
  const person = await server.signUp('client');
  const now = new Date().toISOString();
  return {
    ...person,
    /** Writes a new entry, or edits `entry`. */
    write(text, entry?) {
      const base = { id: entry?.id ?? randomUUID(), base_updated_at: entry?.updated_at };
      const body = { ...base, created_at: now, updated_at: now, ...text };
      return person.attempt('putJournalEntry', { body });
    },
    async size() {
      const rows = await server.query(
        'select bytes from journal_sizes where user_id = $1',
        person.id,
      );
      return Number(rows[0].bytes);
    },
    /** As if they had written this much more. */
    pad: (bytes: number) =>
      server.query(
        'update journal_sizes set bytes = bytes + $2 where user_id = $1',
        person.id,
        bytes,
      ),
  };
}

test('a journal’s size is its text in UTF-8, through edits, conflicts and deletions', async () => {
  const writer = await newWriter();
  const first = (await writer.write({ title: 'é', body: '🌙🌙' })).body;
  const second = (await writer.write({ body: 'Text' })).body;
  expect(await writer.size()).toBe(14);
  await writer.write({ body: 'Edited' }, first);
  await writer.write({ body: 'Other' }, first);
  expect(await writer.size()).toBe(15);
  await writer.call('deleteJournalEntry', { params: { id: second.id } });
  expect(await writer.size()).toBe(11);

  // An earlier release stored no size.
  await server.query('delete from journal_sizes');
  await writer.write({ body: 'A' });
  expect(await writer.size()).toBe(12);
});

test('a journal takes 100 MB and no more, whatever arrives at once, and can always shrink', async () => {
  const writer = await newWriter();
  const entry = (await writer.write({ body: '1234567890' })).body;
  await writer.pad(100e6 - 20);
  const replies = await Promise.all([1, 2, 3, 4].map(() => writer.write({ body: '12345' })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 413, 413]);
  expect((await writer.write({ body: '1234567890+' }, entry)).body.error).toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('Your journal is full'),
  });
  expect((await writer.call('listJournalChanges')).items).toHaveLength(3);
  expect((await (await newWriter()).write({ body: 'Unaffected' })).status).toBe(200);

  await writer.pad(50e6);
  expect((await writer.write({ body: 'Shorter' }, entry)).status).toBe(200);
  await writer.call('deleteJournalEntry', { params: { id: entry.id } });
});

test('a page of long entries ends after about a megabyte, and the next has the rest', async () => {
  const writer = await newWriter();
  for (let count = 0; count < 15; count++) await writer.write({ body: '🌙'.repeat(20_000) });
  const first = await writer.call('listJournalChanges');
  const rest = await writer.call('listJournalChanges', { query: { cursor: first.next } });
  expect([first.items.length, first.more, rest.items.length, rest.more]).toEqual([
    13,
    true,
    2,
    false,
  ]);
});
