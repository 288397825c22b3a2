import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { format } from 'node:util';

import { SMTPServer } from 'smtp-server';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { startTestServer } from '../test/test-server';
import { listTables } from './operator/backup/tables';

const SECRET = 'canary';
// It imitates a line of a stack trace, which is the one part of an error that is logged.
const TEXT = `${SECRET}\n    at ${SECRET} (${SECRET}.ts:1:1)`;
const EMAIL = `${SECRET}@example.org`;

let printed: string[];
beforeEach(() => {
  printed = [];
  const record = (...parts) => Boolean(printed.push(format(...parts)));
  for (const stream of [process.stdout, process.stderr]) {
    vi.spyOn(stream, 'write').mockImplementation(record);
  }
  for (const level of ['log', 'info', 'warn', 'error']) {
    vi.spyOn(console, level).mockImplementation(record);
  }
});
afterEach(() => vi.restoreAllMocks());

function expectNothingPrivate(server, ...secrets: string[]) {
  const output = [...server.logLines, ...printed].join('\n').toLowerCase();
  for (const secret of [SECRET, '@example.org', ...secrets]) {
    expect(output).not.toContain(secret.toLowerCase());
  }
}

/** Sends something private wherever the API takes it, with `spoil` in effect. */
async function tour(spoil = async (_server) => {}) {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { client, therapist, id, params } = await server.activePair();
  const newcomer = await server.signUp('client');
  const socket = await client.connect();
  const code = await server.requestCode(EMAIL);
  await spoil(server);

  const now = new Date().toISOString();
  const entry = { title: TEXT, body: TEXT, created_at: now, updated_at: now };
  const calls = [
    [newcomer, 'signIn', { body: { email: EMAIL, code, role: 'client', display_name: TEXT } }],
    [newcomer, 'requestCode', { body: { email: EMAIL } }],
    [newcomer, 'listTherapists', { query: { q: SECRET } }],
    [
      newcomer,
      'requestConnection',
      { body: { therapist_id: therapist.id, request_message: TEXT } },
    ],
    [therapist, 'updateMe', { body: { display_name: TEXT, therapist: { bio: TEXT } } }],
    [therapist, 'setPhoto', { body: Buffer.from(TEXT) }],
    [client, 'reportPeer', { params, body: { reason: TEXT } }],
    [
      client,
      'putMood',
      { params: { day: '2030-01-31' }, body: { score: 1, tags: [SECRET], note: TEXT } },
    ],
    [client, 'putJournalEntry', { body: { ...entry, id: randomUUID(), base_updated_at: null } }],
    [client, 'listMessages', { query: { connection_id: id, cursor: SECRET } }],
    [client, 'getConnection', { params: { id: `%${SECRET}` } }],
    [client, 'exportMe'],
    [newcomer, 'deleteMe'],
  ];
  for (const [person, route, input] of calls) await person.attempt(route, input);
  await socket.send(id, TEXT, SECRET);
  await socket.send(SECRET, TEXT);
  await therapist.connect().catch(() => {});
  await fetch(`${server.url}/${SECRET}?q=${SECRET}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${SECRET}` },
    body: `{"email": ${EMAIL}`,
  });
  await server.settle();

  expectNothingPrivate(server, client.token, therapist.token, newcomer.token, id, client.id);
  return server.logLines.map((line) => JSON.parse(line).event);
}

it('logs nothing while all goes well, bad requests included', async () => {
  expect(await tour()).toEqual([]);
});

it('logs no private value that a database error quotes', async () => {
  const events = await tour(async ({ query, services }) => {
    await query(`create function quote_row() returns trigger language plpgsql as $$
      begin raise exception 'cannot store %', new using detail = new::text; end $$`);
    for (const table of (await listTables(services.db.owner)).keys()) {
      if (table === 'limit_hits') continue;
      await query(`create trigger fail before insert or update on ${table}
        for each row execute function quote_row()`);
    }
  });
  expect(events).toEqual(
    expect.arrayContaining(['POST /auth/verify', 'PATCH /me', 'PUT /journal', 'message:send']),
  );
});

it('logs no parameter of a query that fails', async () => {
  const events = await tour(({ query }) => query('alter table profiles rename to gone'));
  expect(events).toEqual(expect.arrayContaining(['GET /therapists', 'socket sign-in']));
});

it('logs no private text that a failing handler quotes', async () => {
  const events = await tour(async ({ services }) => {
    services.cipher.encrypt = (text) => {
      const cause = new Error(`Bad: ${text}`);
      // Libraries add to a message after the stack has been taken, and hang their input on errors.
      void cause.stack;
      cause.message += '!';
      throw Object.assign(new TypeError(text, { cause }), { input: text });
    };
  });
  expect(events).toEqual(expect.arrayContaining(['PUT /mood/:day', 'POST /connections']));
});

it('logs no address that the mail server quotes', async () => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(Object.assign(new Error(`<${address}> is over quota`), { responseCode: 452 })),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void smtp.close());
  const server = await startTestServer({ SMTP_URL: `smtp://127.0.0.1:${listener.address().port}` });
  onTestFinished(server.close);

  const reply = await server.stranger.attempt('requestCode', { body: { email: EMAIL } });
  expect([reply.status, server.logLines.length]).toEqual([503, 1]);
  expectNothingPrivate(server);
});
