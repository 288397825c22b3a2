import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { messages } from '../chat/schema';
import { encryptMessage } from '../chat/stored-message';
import { exportAccount } from './export';

const server = await startTestServer();
afterAll(server.close);
const { db, cipher } = server.services;

const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const dayNumber = (number: number) => new Date(Date.UTC(2020, 0, number)).toISOString();

async function pairWithMessages(count: number) {
  const pair = await server.activePair();
  await db.owner.insert(messages).values(
    upTo(count).map((seq) => {
      const id = randomUUID();
      const message = {
        id,
        connection_id: pair.id,
        sender_id: pair.client.id,
        body: `"${seq}" 🌙`,
      };
      return { ...message, seq, client_temp_id: id, body: encryptMessage(cipher, message) };
    }),
  );
  await server.query('update connections set last_seq = $2 where id = $1', pair.id, count);
  return pair;
}

test('lists of several pages are whole, and oldest first', async () => {
  const { client } = await pairWithMessages(501);
  for (const number of upTo(251).reverse()) {
    const day = dayNumber(number).slice(0, 10);
    await client.call('putMood', { params: { day }, body: { score: 3 } });
  }
  for (const number of upTo(26).reverse()) {
    const stamps = { created_at: dayNumber(number), updated_at: dayNumber(number) };
    await client.call('putJournalEntry', {
      body: { id: randomUUID(), body: `${number}`, ...stamps },
    });
  }

  const { messages, mood, journal } = await client.call('exportMe');
  expect(messages.map(({ body }) => body)).toEqual(upTo(501).map((seq) => `"${seq}" 🌙`));
  expect(mood.map(({ day }) => day)).toEqual(upTo(251).map((n) => dayNumber(n).slice(0, 10)));
  expect(journal.map(({ body }) => Number(body))).toEqual(upTo(26));
});

test('a reader that stops half way holds no transaction open', async () => {
  const { client, therapist, id } = await pairWithMessages(501);
  const pieces = await exportAccount(server.services, client);
  let json = '';
  while (!json.includes('\\"250\\"')) json += (await pieces.next()).value;
  expect(json).not.toContain('\\"251\\"');

  expect(await (await therapist.connect()).send(id, 'Meanwhile')).toMatchObject({ seq: 502 });
  for await (const piece of pieces) json += piece;
  expect(JSON.parse(json).messages.length).toBeGreaterThanOrEqual(501);
});

test('a failure half way cuts the reply short, and is logged', async () => {
  const { client, id } = await pairWithMessages(501);
  await server.query(
    `update messages set body = 'Damaged' where connection_id = $1 and seq = 300`,
    id,
  );
  await expect(client.attempt('exportMe')).rejects.toThrow('terminated');
  expect(server.logLines).toEqual([expect.stringContaining('"event":"export"')]);
});
