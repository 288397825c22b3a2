import { afterAll, describe, expect, test } from 'vitest';

import { soon } from '../../../test/soon';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

const countTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);

async function thread() {
  const pair = await server.activePair();
  return { ...pair, phone: await pair.client.connect(), desk: await pair.therapist.connect() };
}

describe('sending', () => {
  test('a message reaches the peer and the sender’s other device once, retried or not', async () => {
    const { id, client, phone, desk } = await thread();
    const tablet = await client.connect();
    const [hello, retry] = await Promise.all([1, 2].map(() => phone.send(id, ' Hello ', 'one')));
    expect(hello).toMatchObject({ seq: 1, body: 'Hello', sender_id: client.id, read_at: null });
    expect(retry).toEqual(hello);
    const next = await phone.send(id, 'Again');

    await soon(() => expect(desk.heard('message:new')).toEqual([hello, next]));
    await soon(() => expect(tablet.heard('message:new')).toEqual([hello, next]));
    expect([next.seq, phone.heard('message:new')]).toEqual([2, []]);
  });

  test('a retry after a restart, and after the connection ended, is the same message', async () => {
    const { id, client, therapist, phone, change } = await thread();
    const first = await phone.send(id, 'Hello', 'one');
    await change(therapist, 'ended');
    await server.restart();
    const again = await client.connect();
    expect(await again.send(id, 'Hello', 'one')).toEqual(first);
    expect((await again.send(id, 'More')).error.code).toBe('not_active');
  });

  test('a burst from both sides keeps each sender’s order and leaves no hole', async () => {
    const { id, params, client, therapist, phone, desk } = await thread();
    const burst = (device, size) => Promise.all(countTo(size).map((n) => device.send(id, `${n}`)));
    const sides = await Promise.all([burst(phone, 140), burst(desk, 100)]);
    const ascending = (messages) => messages.map(({ seq }) => seq).sort((a, b) => a - b);
    for (const side of sides) expect(side.map(({ seq }) => seq)).toEqual(ascending(side));
    expect(ascending(sides.flat())).toEqual(countTo(240));
    const unread = async (member) => (await member.call('getConnection', { params })).unread_count;
    expect([await unread(client), await unread(therapist)]).toEqual([100, 140]);
  });

  test('in one batch, repeats of a message are that message', async () => {
    const { id, phone } = await thread();
    const replies = await Promise.all(
      countTo(20).flatMap((n) => countTo(3).map(() => phone.send(id, 'Hello', `${n}`))),
    );
    expect(replies.map(({ seq }) => seq)).toEqual(countTo(20).flatMap((seq) => [seq, seq, seq]));
    expect(new Set(replies.map((reply) => reply.id)).size).toBe(20);
  });

  test('in one batch, each message is judged by its own sender', async () => {
    const [ours, theirs] = [await thread(), await thread()];
    const replies = await Promise.all(
      countTo(20).flatMap(() => [
        ours.phone.send(ours.id, 'Mine'),
        theirs.phone.send(ours.id, 'Not mine'),
      ]),
    );
    expect(replies.map((reply) => reply.seq ?? reply.error.code)).toEqual(
      countTo(20).flatMap((seq) => [seq, 'not_found']),
    );
  });

  test('bad input is refused by field, and the socket carries on', async () => {
    const { id, phone } = await thread();
    for (const body of [' \n', '🌙'.repeat(4001), 'a\0b', '\ud800']) {
      expect((await phone.send(id, body)).error.fields).toHaveProperty('body');
    }
    expect((await phone.socket.emitWithAck('message:send')).error.code).toBe('invalid');
    phone.socket.emit('message:read', null, 'not a function');
    expect((await phone.send(id, '🌙'.repeat(4000), '"\\')).seq).toBe(1);
  });

  test('a frame past 64 KB closes the socket', async () => {
    const { id, phone } = await thread();
    await expect(phone.send(id, 'a'.repeat(65 * 1024))).rejects.toThrow('disconnected');
  });

  test('private text is stored encrypted, and bound to its row', async () => {
    const { id, client, therapist, change } = await server.pendingPair('A private request');
    await change(therapist, 'active');
    const phone = await client.connect();
    for (const body of ['A private word', 'Another']) await phone.send(id, body);
    const stored = [await server.query('table messages'), await server.query('table connections')];
    expect(JSON.stringify(stored)).not.toContain('private');

    await server.query(
      `update messages set body = (select body from messages where connection_id = $1 and seq = 1)
       where connection_id = $1`,
      id,
    );
    expect((await client.attempt('listMessages', { query: { connection_id: id } })).status).toBe(
      500,
    );
  });
});

describe('reading', () => {
  test('a position moves forward only, and reaches the peer and the other devices', async () => {
    const { id, params, therapist, phone, desk } = await thread();
    const laptop = await therapist.connect();
    for (const device of [phone, desk, phone, phone]) await device.send(id, 'Hello');
    const unread = async () => (await therapist.call('getConnection', { params })).unread_count;

    expect(await unread()).toBe(3);
    expect([(await desk.read(id, 3)).up_to, (await desk.read(id, 1)).up_to]).toEqual([3, 3]);
    expect(await unread()).toBe(1);
    const { items } = await therapist.call('listMessages', { query: { connection_id: id } });
    expect(items.map(({ read_at }) => read_at !== null)).toEqual([true, false, true, false]);
    expect([(await desk.read(id, 99)).up_to, await unread()]).toEqual([4, 0]);

    const relayed = [3, 4].map((up_to) => ({ connection_id: id, up_to, reader_id: therapist.id }));
    for (const device of [phone, laptop]) {
      await soon(() => expect(device.heard('message:read')).toEqual(relayed));
    }
  });

  test('5,000 messages that share timestamps page back once each', async () => {
    const { id, client, phone } = await thread();
    await Promise.all(countTo(5000).map(() => phone.send(id, 'Hello')));
    await server.query('update messages set created_at = now() where connection_id = $1', id);
    const seqs = [];
    let cursor;
    do {
      const query = { connection_id: id, limit: 200, cursor };
      const { items, next } = await client.call('listMessages', { query });
      seqs.unshift(...items.map(({ seq }) => seq));
      cursor = next;
    } while (cursor);
    expect(seqs).toEqual(countTo(5000));
  });
});

test('signing out closes that token’s sockets, and no others', async () => {
  const { id, client, phone } = await thread();
  const tablet = await (await server.signUp('client', { email: client.email })).connect();
  await client.call('signOut');
  await soon(() => expect(phone.socket.connected).toBe(false));
  await expect(client.connect()).rejects.toMatchObject({ detail: { code: 'unauthorized' } });
  expect((await tablet.send(id, 'Still here')).seq).toBe(1);
});
