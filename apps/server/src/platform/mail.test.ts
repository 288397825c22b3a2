import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, expect, test } from 'vitest';

import { soon } from '../../test/soon';
import { newEmail, startTestServer } from '../../test/test-server';

const received: string[] = [];
let isUp = true;
let replyAfterMs = 0;
/** What the mail server answers to every recipient, as in `550 Relaying denied`. */
let refusal: string | undefined;
const failure = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_session, done) => done(isUp ? null : failure(421, 'Down')),
  onRcptTo: (_address, _session, done) =>
    done(refusal ? failure(Number(refusal.slice(0, 3)), refusal.slice(4)) : null),
  onData: (stream, _session, done) =>
    text(stream).then((mail) => received.push(mail) && setTimeout(done, replyAfterMs)),
});
const listener = smtp.listen(0, '127.0.0.1');
await once(listener, 'listening');

const SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
const server = await startTestServer({ SMTP_URL, RATE_LIMIT_SCALE: '1' });
afterAll(() => server.close().then(() => smtp.close()));
afterEach(() => void ([refusal, replyAfterMs] = [undefined, 0]));

const ask = (email: string) => server.stranger.attempt('requestCode', { body: { email } });

test('while mail is down a code request can be retried, without using up the address', async () => {
  const email = newEmail();
  isUp = false;
  for (let count = 0; count < 6; count++) expect((await ask(email)).status).toBe(503);
  isUp = true;
  expect((await ask(email)).body).toEqual({ sent: true });
  expect(received.at(-1)).toMatch(/Your code is \d{6}/);
});

test.each([
  '550 5.1.1 <sender@example.org>: Recipient address rejected: User unknown',
  '550 No mailbox relay@example.org',
  '553 5.1.3 Bad address syntax',
])('"%s" is put down to the address, which stays out of the log', async (reply) => {
  refusal = reply;
  expect((await ask(newEmail())).body.error.fields).toHaveProperty('email');
  expect(server.logLines.at(-1)).toContain('EENVELOPE');
  expect(server.logLines.join()).not.toContain('example.org');
});

test.each([
  '550 5.7.1 <user@example.org>: Recipient address rejected',
  '553 5.1.8 Sender address rejected: Domain not found',
  '550 5.1.7 Bad address',
  '553 sorry, that address is not in my list of hosts (#5.7.1)',
  '550 Relaying to this recipient is not permitted',
  '550 No',
])('"%s" is not blamed on the spelling', async (reply) => {
  refusal = reply;
  expect((await ask(newEmail())).body.error.code).toBe('unavailable');
});

test.each([
  ['is down', () => (isUp = false)],
  ['refuses to relay', () => (refusal = '550 5.7.1 Relaying denied')],
])('while the mail server %s an email waits, through a restart', async (_how, breakMail) => {
  const email = newEmail();
  await ask(email);
  const code = received.at(-1).match(/is (\d{6})/)[1];
  await server.stranger.call('signIn', {
    body: { email, code, role: 'therapist', display_name: 'A' },
  });
  breakMail();
  await server.operator('verify', email);
  await server.settle();
  await server.restart();
  [isUp, refusal] = [true, undefined];
  await soon(() => expect(received.at(-1)).toContain('Your profile is verified'));
});

test('an email that the mail server is slow to confirm counts as sent, and its code works', async () => {
  const email = newEmail();
  replyAfterMs = 9000;
  expect((await ask(email)).body).toEqual({ sent: true });
  const body = { email, code: received.at(-1).match(/is (\d{6})/)[1] };
  const account = { role: 'client', display_name: 'A' };
  const { profile } = await server.stranger.call('signIn', { body: { ...body, ...account } });
  expect(profile.email).toBe(email);
});

test('an account is not deleted while the email about its export cannot go', async () => {
  const email = newEmail();
  await server.query(
    `insert into profiles (role, display_name, email, suspended_at) values ('client', 'A', $1, now())`,
    email,
  );
  refusal = '550 5.7.1 Relaying denied';
  await server.operator('export', email, join(server.settings.dataDir, 'export.json'));
  await expect(server.operator('delete', email)).rejects.toThrow('Nothing was deleted');
  refusal = '550 5.1.1 User unknown';
  expect(await server.operator('delete', email)).toContain('Deleted the account');
});
