import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { afterAll, describe, expect, test, vi } from 'vitest';

import { soon } from '../../../test/soon';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer({ RATE_LIMIT_SCALE: '1' });
afterAll(server.close);

const strict = await startTestServer({ RATE_LIMIT_SCALE: '0.01' });
afterAll(strict.close);

const times = (count: number, act) => Promise.all(Array.from({ length: count }, act));

test('a person gets 20 sockets, and another once one has closed', async () => {
  const client = await server.signUp('client');
  const attempts = await times(25, () => client.connect().catch((refusal) => refusal.detail));
  const devices = attempts.filter(({ socket }) => socket);
  expect(devices).toHaveLength(20);
  expect(attempts.find(({ code }) => code)).toMatchObject({
    code: 'rate_limited',
    retry_after: 30,
  });

  await (await server.signUp('client')).connect();
  devices[0].socket.close();
  await soon(client.connect);
});

test('a person’s requests wait behind their own, 250 at most, and others are served', async () => {
  const [flooder, other] = [await server.signUp('client'), await server.signUp('client')];
  const hold = () => server.services.queues.byPerson.acquire(flooder.id);
  const releases = await times(4, hold);

  const statuses = [];
  const flood = times(250, async () => statuses.push((await flooder.attempt('getMe')).status));
  await soon(() => expect(statuses).toEqual([429, 429, 429, 429]));
  expect((await other.attempt('getMe')).status).toBe(200);

  for (const release of releases) release();
  await flood;
  expect(statuses.slice(4)).toEqual(Array(246).fill(200));
});

test('a socket that keeps on past its limits is closed', async () => {
  const { socket } = await (await server.signUp('client')).connect();
  await times(3000, () => socket.emitWithAck('message:typing', {}));
  socket.emit('message:typing', {});
  expect((await once(socket, 'disconnect'))[0]).toBe('transport close');
});

describe('at a hundredth of the daily quotas', () => {
  // Lets the tests make their people, as if each came from a network of their own.
  const forgetNetwork = () => strict.query('delete from limit_hits');

  test('a network makes one account, then one in five minutes, and members still sign in', async () => {
    const { email } = await strict.signUp('client');
    await strict.signUp('client');
    await expect(strict.signUp('client')).rejects.toThrow('accounts were made from this network');
    await strict.signUp('client', { email });
    await strict.query(`update limit_hits set expires_at = expires_at - interval '5 min'`);
    await strict.signUp('client');
  });

  test('a person sends 50 messages, and is told how long to wait', async () => {
    await forgetNetwork();
    const client = await strict.signUp('client');
    using clock = vi.spyOn(Date, 'now');
    const start = Date.now();
    // Refused messages count too, and need no conversation.
    const errors = [];
    for (let minute = 0; minute <= 50; minute++) {
      clock.mockReturnValue(start + minute * 60_000);
      const phone = await client.connect();
      errors.push((await phone.send(randomUUID(), 'Hello')).error);
      phone.socket.close();
    }
    expect(errors.slice(-2)).toMatchObject([
      { code: 'not_found' },
      { code: 'rate_limited', message: 'Too many messages today. Try again in 24 hours.' },
    ]);
  });

  test('a person writes 3 MB, even to one entry, and can still read', async () => {
    await forgetNetwork();
    const client = await strict.signUp('client');
    const now = new Date().toISOString();
    const body = { id: randomUUID(), body: '🌙'.repeat(20_000), created_at: now, updated_at: now };
    for (let count = 0; count < 37; count++) await client.call('putJournalEntry', { body });
    await expect(client.call('putJournalEntry', { body })).rejects.toThrow(
      'Too many changes today',
    );
    await client.call('listJournalChanges');
    await client.call('revokeOtherSessions');
  });
});
