import { afterAll, describe, expect, test } from 'vitest';

import { soon } from '../../../test/soon';
import { newEmail, startTestServer } from '../../../test/test-server';

const server = await startTestServer({ RATE_LIMIT_SCALE: '1', TRUST_PROXY: '127.0.0.1' });
afterAll(server.close);

const NEW_CLIENT = { role: 'client', display_name: 'Sample client' };
const verify = (email: string, code: string, account: object = NEW_CLIENT) =>
  server.stranger.attempt('signIn', { body: { email, code, ...account } });
const ask = (email: string, headers = {}) =>
  server.stranger.attempt('requestCode', { body: { email }, headers });
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');
// Without a name, a new address's code is refused for that instead, and stays usable.
const isAccepted = async (email: string, code: string) =>
  'role' in (await verify(email, code, {})).body.error.fields;

async function pass(seconds: number) {
  const back = (column) => `${column} = ${column} - interval '${seconds} s'`;
  await server.query(`update sign_in_codes set ${back('sent_at')}, ${back('expires_at')}`);
  await server.query(`update limit_hits set ${back('expires_at')}`);
}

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

  test('a code works for its ten minutes, whatever is sent after it', async () => {
    const email = newEmail();
    const [first, second] = [await server.requestCode(email), await server.requestCode(email)];
    expect(await isAccepted(email, second)).toBe(true);
    await pass(540);
    expect(await isAccepted(email, first)).toBe(true);
    await pass(61);
    expect(await isAccepted(email, first)).toBe(false);
  });

  test('a device that is signed in can have a code checked, once, and only its own', async () => {
    const user = await server.signUp('client');
    const confirm = async (code) => (await user.attempt('confirmCode', { body: { code } })).status;
    const code = await server.requestCode(user.email);
    expect(await confirm(await server.requestCode(newEmail()))).toBe(422);
    expect([await confirm(code), await confirm(code)]).toEqual([204, 422]);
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
  test('a code takes five guesses, even at once, and after twenty the owner gets a long one', async () => {
    const email = newEmail();
    for (let round = 1; round <= 4; round++) {
      const code = await server.requestCode(email);
      await Promise.all(Array.from({ length: 8 }, () => verify(email, otherThan(code))));
      expect(await isAccepted(email, code)).toBe(false);
    }
    await pass(23 * 3600);
    await server.services.background.runNow('upkeep');
    expect((await ask(email)).body).toEqual({ sent: true, long_code: true });
    const long = server.lastCode(email);
    expect(server.mailTo(email).at(-1).text).toMatch(/^Your code is \d{18}\n/);

    for (let guess = 0; guess < 30; guess++) await verify(email, '0'.repeat(guess % 2 ? 6 : 18));
    expect((await verify(email, long.replace(/.../g, '$& '))).status).toBe(200);
    expect((await verify(email, long)).status).toBe(422);

    await pass(2 * 3600);
    expect(await server.requestCode(email)).toHaveLength(6);
  });

  test('a wrong guess counts against every code that it could have been', async () => {
    const email = newEmail();
    const codes = [];
    for (let count = 0; count < 4; count++) codes.push(await server.requestCode(email));
    const wrong = ['000000', '111111', '222222', '333333', '444444'].find(
      (it) => !codes.includes(it),
    );
    for (let guess = 0; guess < 5; guess++) await verify(email, wrong);
    for (const code of codes) expect(await isAccepted(email, code)).toBe(false);
    await pass(3601);
    expect(await server.requestCode(email)).toHaveLength(18);
  });

  test('the hour’s last email holds a code that lasts until another may be sent', async () => {
    const email = newEmail();
    for (let count = 0; count < 5; count++) await ask(email);
    await pass(3590);
    const { status, body } = await ask(email);
    expect([status, body.error.long_code, server.mailTo(email).length]).toEqual([429, true, 5]);
    expect(await isAccepted(email, server.lastCode(email))).toBe(true);
    await pass(11);
    expect((await ask(email)).status).toBe(200);
  });

  test('an address gets five unused codes an hour, and used ones do not count', async () => {
    const email = newEmail();
    for (let count = 0; count < 6; count++) await server.signUp('client', { email });
    const replies = await Promise.all(Array.from({ length: 7 }, () => ask(email)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
  });

  test('one person uses up a network’s codes, and its others still get in', async () => {
    const member = await server.signUp('client');
    const from = (address, email = newEmail()) => ask(email, { 'x-forwarded-for': address });
    for (let count = 0; count < 201; count++) expect((await from('192.0.2.1')).status).toBe(200);
    // However slowly this test runs, the network stays shut until time is passed below.
    const keepShut = () =>
      server.query(`update limit_hits set expires_at = now() + interval '10 min'
        where expires_at < now() + interval '1 min'`);
    await keepShut();

    const stranger = newEmail();
    const replies = [await from('192.0.2.1', stranger), await from('192.0.2.1', member.email)];
    const [toStranger, toMember] = replies.map(({ body: { error } }) => ({
      ...error,
      retry_after: 0,
    }));
    expect(toMember).toEqual(toStranger);
    expect(toMember).toMatchObject({ code: 'rate_limited', long_code: true });
    await soon(() => expect(server.lastCode(member.email)).toHaveLength(18));

    expect(server.mailTo(stranger)).toEqual([]);

    // A newcomer who asks again gets a code, while the run through new addresses is still refused.
    expect((await from('192.0.2.1', stranger)).status).toBe(200);
    await keepShut();
    expect((await from('192.0.2.1')).status).toBe(429);

    await from('192.0.2.1', member.email);
    expect((await from('192.0.2.2')).status).toBe(200);
    expect(server.mailTo(member.email)).toHaveLength(2);
    expect((await verify(member.email, server.lastCode(member.email))).status).toBe(200);
    expect((await verify(stranger, server.lastCode(stranger))).status).toBe(200);

    await pass(601);
    expect((await from('192.0.2.1')).status).toBe(200);
  });
});
