import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';

import { soon } from '../../test/soon';
import { newEmail, startTestServer } from '../../test/test-server';

const received: string[] = [];
let isUp = true;
const failure = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_session, done) => done(isUp ? null : failure(421, 'Down')),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('unknown') ? failure(550, `No mailbox ${address}`) : null),
  onData: (stream, _session, done) => text(stream).then((mail) => received.push(mail) && done()),
});
const listener = smtp.listen(0, '127.0.0.1');
await once(listener, 'listening');

const SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
const server = await startTestServer({ SMTP_URL, RATE_LIMIT_SCALE: '1' });
afterAll(() => server.close().then(() => smtp.close()));

const ask = (email: string) => server.stranger.attempt('requestCode', { body: { email } });

test('while mail is down a code request can be retried, without using up the address', async () => {
  const email = newEmail();
  isUp = false;
  for (let count = 0; count < 6; count++) expect((await ask(email)).status).toBe(503);
  isUp = true;
  expect((await ask(email)).body).toEqual({ sent: true });
  expect(received.at(-1)).toMatch(/Your code is \d{6}/);
});

test('an address that the mail server refuses is named to the caller, and not in the log', async () => {
  expect((await ask('unknown@example.org')).body.error.fields).toHaveProperty('email');
  expect(server.logLines.at(-1)).toContain('EENVELOPE');
  expect(server.logLines.join()).not.toContain('example.org');
});

test('an email that cannot be sent waits, through a restart, until it can', async () => {
  const email = newEmail();
  await ask(email);
  const code = received.at(-1).match(/is (\d{6})/)[1];
  await server.stranger.call('signIn', {
    body: { email, code, role: 'therapist', display_name: 'A' },
  });
  isUp = false;
  await server.operator('verify', email);
  await server.settle();
  await server.restart();
  isUp = true;
  await soon(() => expect(received.at(-1)).toContain('Your profile is verified'));
});
