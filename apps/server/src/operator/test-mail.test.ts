import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';

import { readSettings } from '../platform/settings';
import { runOperator } from './run';

const recipients: string[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ password }, _session, done) =>
    password === 'right' ? done(null, { user: 'clinic' }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, done) =>
    done(address.endsWith('@example.org') ? null : new Error('Relaying denied')),
  onData(stream, { envelope }, done) {
    recipients.push(...envelope.rcptTo.map(({ address }) => address));
    stream.resume().on('end', done);
  },
});
// A client that speaks TLS to it is dropped.
smtp.on('error', () => {});
const listener = smtp.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => smtp.close());

const host = `127.0.0.1:${listener.address().port}`;
const testMail = (SMTP_URL: string, to = 'me@example.org') =>
  runOperator(readSettings({ SMTP_URL }), ['test-mail', to], () => {});

test('it sends one email, and needs no data', async () => {
  await testMail(`smtp://clinic:right@${host}`, ' Me@Example.org');
  expect(recipients).toEqual(['me@example.org']);
});

test.each([
  ['no mail server', '', undefined, /SMTP_URL is not set/],
  [
    'a wrong password',
    `smtp://clinic:wrong@${host}`,
    undefined,
    /Wrong password\nCheck the user name/,
  ],
  ['a wrong scheme', `smtps://clinic:right@${host}`, undefined, /smtp:\/\/ against smtps:\/\//],
  [
    'a refused relay',
    `smtp://clinic:right@${host}`,
    'me@example.net',
    /Relaying denied\nCheck that/,
  ],
])('it names the cause: %s', async (_name, url, to, message) => {
  await expect(testMail(url, to)).rejects.toThrow(message);
});
