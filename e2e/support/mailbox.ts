import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

const PATIENCE_MS = 30_000;
const CODE = /(?<=Your code is )\d+/;

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const received: Email[] = [];
  const unread = new Set<Email>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const email = { to: address, subject, text };
          received.push(email);
          unread.add(email);
        }
        arrivals.emit('email');
        done();
      }, done);
    },
  });
  // A server that a test kills drops its connection, which is no fault of the mailbox.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** Waits for, and marks as read, the oldest unread email to `to` whose subject or text matches. */
  async function next(to: string, pattern = /^/): Promise<Email> {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    while (!signal.aborted) {
      for (const email of unread) {
        if (email.to !== to || !pattern.test(`${email.subject}\n${email.text}`)) continue;
        unread.delete(email);
        return email;
      }
      await once(arrivals, 'email', { signal }).catch(() => {});
    }
    throw new Error(`No email to ${to} matched ${pattern}.`);
  }

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    received,
    next,
    async code(to: string): Promise<string> {
      const { subject, text } = await next(to, CODE);
      return CODE.exec(`${subject}\n${text}`)![0];
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
