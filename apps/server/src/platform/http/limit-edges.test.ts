import { createHash, randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { newEmail, startTestServer } from '../../../test/test-server';

// The numbers are written out, so that changing a published limit means changing a test.
const server = await startTestServer({ RATE_LIMIT_SCALE: '2' });
afterAll(server.close);
const { client, therapist, id, params } = await server.activePair();

const moons = (count: number) => '🌙'.repeat(count);
const statusesOf = async (count: number, attempt) =>
  (await Promise.all(Array.from({ length: count }, attempt))).map(({ status }) => status).sort();

function journalEntry(text) {
  const now = new Date().toISOString();
  const times = { created_at: now, updated_at: now, base_updated_at: null };
  return { id: randomUUID(), body: 'Text', ...times, ...text };
}

describe('a text takes its limit in code points, and no more', () => {
  const profile = (field) => (text) =>
    therapist.attempt('updateMe', { body: { therapist: { [field]: text } } });
  const journal = (field) => (text) =>
    client.attempt('putJournalEntry', { body: journalEntry({ [field]: text }) });
  const mood = (note) =>
    client.attempt('putMood', { params: { day: '2030-01-31' }, body: { score: 3, note } });

  test.each([
    ['therapist.credentials', 200, profile('credentials')],
    ['therapist.licence_region', 200, profile('licence_region')],
    ['therapist.away_note', 200, profile('away_note')],
    ['title', 120, journal('title')],
    ['body', 20_000, journal('body')],
    ['note', 280, mood],
    ['q', 60, (q) => client.attempt('listTherapists', { query: { q } })],
    ['reason', 2000, (reason) => client.attempt('reportPeer', { params, body: { reason } })],
  ])('%s: %i', async (field, max, save) => {
    expect((await save(moons(max))).status).toBeLessThan(300);
    expect(Object.keys((await save(moons(max + 1))).body.error.fields)).toEqual([field]);
  });
});

describe('bytes', () => {
  test('a body of 256 KB is taken, which holds the longest entry however it is escaped', async () => {
    const entry = journalEntry({ title: moons(120), body: moons(20_000) });
    const escaped = JSON.stringify(entry).replaceAll('🌙', String.raw`\ud83c\udf19`);
    const put = (bytes: number) =>
      fetch(`${server.url}/journal`, {
        method: 'PUT',
        headers: { authorization: `Bearer ${client.token}`, 'content-type': 'application/json' },
        body: escaped.padEnd(bytes),
      });
    expect((await put(256 * 1024)).status).toBe(200);
    expect((await put(256 * 1024 + 1)).status).toBe(413);
  });

  test('a photo of 10 MB is taken', async () => {
    const create = { width: 200, height: 200, channels: 3, background: 'teal' };
    const body = Buffer.concat([await sharp({ create }).jpeg().toBuffer()], 10 * 2 ** 20);
    expect((await therapist.attempt('setPhoto', { body })).status).toBe(200);
  });

  test('a frame just under 64 KB is answered', async () => {
    const socket = await client.connect();
    expect((await socket.send(id, 'x'.repeat(63 * 1024))).error.code).toBe('invalid');
  });

  test('a token holds 256 bits', () => {
    expect(Buffer.from(client.token, 'base64url')).toHaveLength(32);
  });
});

describe('RATE_LIMIT_SCALE', () => {
  test('multiplies the limits of the socket', async () => {
    const socket = await client.connect();
    // Refused events count too, and cost no query.
    const codes = async (count: number, event: string) => {
      const emit = () => socket.socket.emitWithAck(event, {});
      const replies = await Promise.all(Array.from({ length: count }, emit));
      return replies.slice(-2).map(({ error }) => error.code);
    };
    for (const event of ['message:read', 'message:typing']) {
      expect(await codes(2 * 600 + 1, event)).toEqual(['invalid', 'rate_limited']);
    }
  });

  test('multiplies the limits of HTTP', async () => {
    const uploader = await server.signUp('therapist');
    const upload = () => uploader.attempt('setPhoto', { body: Buffer.from('no photo') });
    expect((await statusesOf(2 * 30 + 1, upload)).slice(-2)).toEqual([422, 429]);
  });

  test('gives nobody more guesses', async () => {
    const email = newEmail();
    const signIn = (code) =>
      server.stranger.attempt('signIn', {
        body: { email, code, role: 'client', display_name: 'A' },
      });
    for (let round = 0; round < 4; round++) {
      const code = await server.requestCode(email);
      await statusesOf(5, () => signIn(code === '000000' ? '111111' : '000000'));
      expect((await signIn(code)).status).toBe(422);
    }
    expect(await server.requestCode(email)).toHaveLength(18);
  });
});

test('one network gets 6,000 calls a minute, scaled, and is told how long to wait', async () => {
  const strict = await startTestServer({ RATE_LIMIT_SCALE: '0.01' });
  try {
    const call = () => strict.stranger.attempt('about');
    expect(new Set(await statusesOf(60, call))).toEqual(new Set([200]));
    const { status, headers } = await call();
    expect([status, Number(headers.get('retry-after')) > 0]).toEqual([429, true]);
    // Without TRUST_PROXY, a forwarded address is only the caller's word.
    const forwarded = { headers: { 'x-forwarded-for': '192.0.2.1' } };
    expect((await strict.stranger.attempt('about', forwarded)).status).toBe(429);
  } finally {
    await strict.close();
  }
});

test('a device that is signed in has those calls to itself, and signing in needs none', async () => {
  const strict = await startTestServer({ RATE_LIMIT_SCALE: '0.01' });
  try {
    const greedy = await strict.signUp('client');
    const neighbour = await strict.signUp('client');
    expect((await statusesOf(61, () => greedy.attempt('getMe'))).slice(-2)).toEqual([200, 429]);
    expect((await statusesOf(61, () => strict.stranger.attempt('getMe'))).at(-1)).toBe(429);
    expect((await neighbour.attempt('getMe')).status).toBe(200);
    expect((await strict.signUp('client', { email: neighbour.email })).id).toBe(neighbour.id);
  } finally {
    await strict.close();
  }
});

test('a network that has used up its calls keeps nobody on it from signing out', async () => {
  const strict = await startTestServer({ RATE_LIMIT_SCALE: '0.01' });
  try {
    const person = await strict.signUp('client');
    expect((await statusesOf(61, () => strict.stranger.attempt('about'))).at(-1)).toBe(429);
    const body = { token_sha256: createHash('sha256').update(person.token).digest('hex') };
    expect((await strict.stranger.attempt('finishSignOut', { body })).status).toBe(204);
    expect(await strict.query('select from sessions')).toHaveLength(0);
  } finally {
    await strict.close();
  }
});
