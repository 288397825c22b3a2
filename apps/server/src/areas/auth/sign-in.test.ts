import { afterAll, describe, expect, test } from 'vitest';

import { newEmail, startTestServer } from '../../../test/test-server';

const server = await startTestServer({ RATE_LIMIT_SCALE: '1', TRUST_PROXY: '127.0.0.1' });
afterAll(server.close);

const NEW_CLIENT = { role: 'client', display_name: 'Sample client' };
const verify = (email: string, code: string, account: object = NEW_CLIENT) =>
  server.stranger.attempt('signIn', { body: { email, code, ...account } });
const ask = (email: string, headers = {}) =>
  server.stranger.attempt('requestCode', { body: { email }, headers });
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

describe('codes', () => {
  test('a new address is asked for role and name, and its code then works once', async () => {
    const email = newEmail();
    const code = await server.requestCode(email);
    const { status, body } = await verify(email, code, {});
    expect([status, Object.keys(body.error.fields)]).toEqual([422, ['role', 'display_name']]);
    expect((await verify(email, code)).body.profile).toMatchObject({ email, therapist: null });
    expect((await verify(email, code)).body.error.fields).toHaveProperty('code');
  });

  test('a pasted code and a differently typed address reach the same account', async () => {
    const { id, email } = await server.signUp('client');
    const code = await server.requestCode(email);
    const pasted = ` ${code.slice(0, 3)} ${code.slice(3)} `;
    const { body } = await verify(`${email.toUpperCase()} `, pasted, { role: 'therapist' });
    expect(body.profile).toMatchObject({ id, role: 'client' });
  });

  test('the reply does not tell whether an account exists', async () => {
    const { email } = await server.signUp('client');
    expect((await ask(email)).body).toEqual((await ask(newEmail())).body);
  });

  test('only the newest code works, and only for ten minutes', async () => {
    const email = newEmail();
    const [first, second] = [await server.requestCode(email), await server.requestCode(email)];
    expect((await verify(email, first === second ? otherThan(first) : first)).status).toBe(422);
    // Without a name, a code that works is refused for that instead, and stays usable.
    const refusedAfter = async (seconds: number) => {
      await server.query(
        `update sign_in_codes set expires_at = expires_at - interval '${seconds} s'`,
      );
      return Object.keys((await verify(email, second, {})).body.error.fields);
    };
    expect(await refusedAfter(540)).toEqual(['role', 'display_name']);
    expect(await refusedAfter(61)).toEqual(['code']);
  });

  test('no code, token or waiting address is stored readably', async () => {
    const { token } = await server.signUp('client');
    const email = newEmail();
    const code = await server.requestCode(email);
    const tables = ['sign_in_codes', 'sessions', 'limit_hits'];
    const stored = JSON.stringify(await Promise.all(tables.map((t) => server.query(`table ${t}`))));
    for (const secret of [token, email, `"${code}"`, '127.0.0.1']) {
      expect(stored).not.toContain(secret);
    }
  });
});

describe('limits', () => {
  test('a code takes five guesses, even at once, and an address twenty a day', async () => {
    const email = newEmail();
    for (let round = 1; round <= 4; round++) {
      const code = await server.requestCode(email);
      await Promise.all(Array.from({ length: 8 }, () => verify(email, otherThan(code))));
      expect((await verify(email, code)).status).toBe(round < 4 ? 422 : 429);
    }
    expect(Number((await ask(email)).headers.get('retry-after'))).toBeGreaterThan(23 * 3600);
  });

  test('an address gets five unused codes an hour, and used ones do not count', async () => {
    const email = newEmail();
    for (let count = 0; count < 6; count++) await server.signUp('client', { email });
    const replies = await Promise.all(Array.from({ length: 7 }, () => ask(email)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
  });

  test('one network is limited without affecting another', async () => {
    const from = (address: string) => ask(newEmail(), { 'x-forwarded-for': address });
    for (let count = 0; count < 200; count++) expect((await from('192.0.2.1')).status).toBe(200);
    expect((await from('192.0.2.1')).status).toBe(429);
    expect((await from('192.0.2.2')).status).toBe(200);
  });
});

describe('tokens', () => {
  test('signing out revokes that token only', async () => {
    const phone = await server.signUp('client');
    const tablet = await server.signUp('client', { email: phone.email });
    expect((await phone.attempt('signOut')).status).toBe(204);
    expect((await phone.attempt('getMe')).body.error.code).toBe('unauthorized');
    expect((await tablet.attempt('getMe')).status).toBe(200);
  });

  test('a token expires after thirty days unused, counted from its last use', async () => {
    const user = await server.signUp('client');
    const statusAfter = async (days: number) => {
      await server.query(
        `update sessions set last_used_at = last_used_at - make_interval(days => $1) where user_id = $2`,
        days,
        user.id,
      );
      return (await user.attempt('getMe')).status;
    };
    expect([await statusAfter(29), await statusAfter(29), await statusAfter(31)]).toEqual([
      200, 200, 401,
    ]);
  });

  test('a deleted account’s token says so', async () => {
    const user = await server.signUp('therapist');
    await server.query('delete from profiles where id = $1', user.id);
    expect((await user.attempt('getMe')).body.error.code).toBe('account_deleted');
  });
});
