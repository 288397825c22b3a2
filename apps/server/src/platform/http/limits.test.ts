import { afterAll, expect, test, vi } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { createMemoryLimit } from '../limits/limits';

const server = await startTestServer({ RATE_LIMIT_SCALE: '1' });
afterAll(server.close);

test('a sender gets 120 messages a minute over all their devices, and is told how long to wait', async () => {
  const { id, client, therapist } = await server.activePair();
  const [phone, tablet] = [await client.connect(), await client.connect()];
  const replies = await Promise.all(Array.from({ length: 120 }, () => phone.send(id, 'Hello')));
  expect(replies.at(-1).seq).toBe(120);
  expect((await tablet.send(id, 'One more')).error).toMatchObject({
    code: 'rate_limited',
    retry_after: expect.any(Number),
  });
  expect((await (await therapist.connect()).send(id, 'Unaffected')).seq).toBe(121);
});

test('a limit in memory lifts when it said it would', () => {
  using clock = vi.spyOn(Date, 'now').mockReturnValue(0);
  const use = createMemoryLimit('messages', { max: 1, windowMs: 60_000 });
  use('someone');
  clock.mockReturnValue(45_000);
  expect(() => use('someone')).toThrow('Try again in 15 seconds');
  clock.mockReturnValue(60_000);
  expect(() => use('someone')).not.toThrow();
});

test('a client gets ten requests a day, and ten reports', async () => {
  const { client, therapist, params, change } = await server.pendingPair();
  const ask = () => client.attempt('requestConnection', { body: { therapist_id: therapist.id } });
  await change(client, 'ended');
  for (let count = 1; count < 10; count++) {
    const { id } = (await ask()).body;
    await client.call('changeConnection', { params: { id }, body: { status: 'ended' } });
  }
  const { status, headers } = await ask();
  expect([status, Number(headers.get('retry-after')) > 23 * 3600]).toEqual([429, true]);

  const report = (_, index) =>
    client.attempt('reportPeer', { params, body: { reason: `Sample ${index}` } });
  const replies = await Promise.all(Array.from({ length: 11 }, report));
  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(204), 429]);
});

test.each([
  ['display_name', 60],
  ['therapist.title', 200],
  ['therapist.bio', 2000],
  ['therapist.approach', 2000],
])('%s takes %i characters, counted in code points', async (field, max) => {
  const therapist = await server.signUp('therapist');
  const save = (length: number) => {
    const body = field
      .split('.')
      .reduceRight((value, key) => ({ [key]: value }), '🌙'.repeat(length));
    return therapist.attempt('updateMe', { body });
  };
  expect((await save(max)).status).toBe(200);
  expect(Object.keys((await save(max + 1)).body.error.fields)).toEqual([field]);
});

test('a request’s message takes 500 characters', async () => {
  await expect(server.pendingPair('🌙'.repeat(501))).rejects.toThrow('500 characters');
  await server.pendingPair('🌙'.repeat(500));
});

test.each([
  ['/auth/request-code', 'application/json', '{"email":', 400, 'malformed'],
  ['/auth/request-code', 'application/json', `"${'a'.repeat(256 * 1024)}"`, 413, 'too_large'],
  ['/auth/request-code', 'text/plain', 'email', 415, 'unsupported_type'],
  ['/auth/request-code', 'application/json', '', 422, 'invalid'],
  ['/connections/%ff/seen', 'application/json', '', 400, 'malformed'],
  ['/nowhere', 'application/json', '', 404, 'not_found'],
])(
  'a bad request to %s as %s is refused in the API’s form',
  async (path, type, body, status, code) => {
    const headers = { 'content-type': type };
    const response = await fetch(server.url + path, { method: 'POST', headers, body });
    expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
  },
);
