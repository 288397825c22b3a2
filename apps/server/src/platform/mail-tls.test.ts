import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';

import { testMailCommand } from '../operator/test-mail';
import { readSettings } from './settings';

// Whatever host the setting names, the connection goes to this test's own mail server.
vi.mock('nodemailer', async (original) => {
  const { createTransport } = await original();
  return {
    createTransport(options) {
      const url = Object.assign(new URL(options.url), { hostname: '127.0.0.1' }).href;
      return createTransport({ ...options, url });
    },
  };
});

async function sendThrough(host: string, query = '', { offersTls = false } = {}) {
  const logins: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: offersTls ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    logger: false,
    onAuth(_login, { secure }, done) {
      logins.push(secure ? 'encrypted' : 'plain');
      done(null, { user: 'clinic' });
    },
    onData: (stream, _session, done) => stream.resume().on('end', done),
  });
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtp.close());
  const SMTP_URL = `smtp://clinic:secret@${host}:${listener.address().port}${query}`;
  const context = { settings: readSettings({ SMTP_URL }), print() {} };
  const error = await testMailCommand.run(context, 'me@example.org').catch((it) => it.message);
  return { logins, error };
}

test.each([
  ['mail.example.org', ''],
  ['mail.example.org', '?ignoreTLS=false'],
  ['127.0.0.1.example.org', ''],
  ['127.0.0.1', '?requireTLS=true'],
])('%s%s gets no password if it offers no TLS, and the error says why', async (host, query) => {
  expect(await sendThrough(host, query)).toEqual({
    logins: [],
    error: expect.stringMatching(/offers STARTTLS.*requireTLS=false/),
  });
});

test.each([
  ['127.0.0.1', ''],
  ['LocalHost', ''],
  ['[::1]', ''],
  ['mail.example.org', '?requireTLS=false'],
  ['mail.example.org', '?ignoreTLS=true'],
])('%s%s needs no TLS', async (host, query) => {
  expect(await sendThrough(host, query)).toEqual({ logins: ['plain'] });
});

test('a mail server that offers TLS gets the password over it', async () => {
  const selfSigned = '?tls.rejectUnauthorized=false';
  const result = await sendThrough('mail.example.org', selfSigned, { offersTls: true });
  expect(result).toEqual({ logins: ['encrypted'] });
});
