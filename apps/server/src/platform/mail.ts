import { createTransport } from 'nodemailer';

import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

const TIMEOUT_MS = 8000;

/** The mail server will never take mail for this address, so trying again is no use. */
export function isRefusedAddress(error: unknown): boolean {
  const { command, responseCode } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && [501, 550, 551, 553].includes(responseCode ?? 0);
}

export function createMailer({ smtpUrl, mailFrom }: Settings): SendMail {
  if (!smtpUrl) {
    return async ({ to, subject, text }) =>
      console.log(`\n--- Email to ${to} ---\n${subject}\n\n${text}\n---`);
  }
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
  };
}
