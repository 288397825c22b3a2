import { createTransport } from 'nodemailer';

import { isLoopback, type Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

const CONNECT_TIMEOUT_MS = 8000;
/** A slow server delivers an email that was given up on, so it would go twice. Under a job's lease. */
const REPLY_TIMEOUT_MS = 60_000;

/** nodemailer lets no address loosen its options, so the operator's choice is read here. */
const TLS_WAIVED = /[?&](requireTLS=false|(ignore|opportunistic)TLS=true)(&|$)/;

// RFC 3463: no such mailbox or domain, bad syntax, moved away, takes no mail, and disabled.
const BAD_RECIPIENT_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];

/**
 * The mail server will never take mail for this address, so trying again is no use. It answers a
 * refused relay or sender with the same 550, and that passes once the operator fixes the settings.
 */
export function isRefusedAddress(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  if (command !== 'RCPT TO' || !/^(501|55[013])/.test(response)) return false;
  const reason = response.replace(/\S+@\S+/g, '');
  const status = /(?<![\d.])5\.\d\.\d+(?!\.?\d)/.exec(reason)?.[0];
  if (status) return BAD_RECIPIENT_STATUSES.includes(status);
  return (
    /user|mailbox|recipient|address/i.test(reason) &&
    !/relay|sender|auth|denied|polic|block|spam/i.test(reason)
  );
}

/** An email to the operator, or nothing if there is no address to send it to. */
export function operatorMail(settings: Settings, subject: string, text: string): Mail | undefined {
  // Without a mail server it is printed, and needs no address.
  const to = settings.contactEmail ?? (settings.smtpUrl ? undefined : 'the operator');
  return to ? { to, subject, text } : undefined;
}

export function createMailer({ smtpUrl, mailFrom }: Settings): SendMail {
  if (!smtpUrl) {
    return async ({ to, subject, text }) =>
      console.log(`\n--- Email to ${to} ---\n${subject}\n\n${text}\n---`);
  }
  const transport = createTransport({
    url: smtpUrl,
    // Otherwise smtp:// sends the password and the codes as they are if it is offered no TLS.
    requireTLS: !isLoopback(new URL(smtpUrl).hostname) && !TLS_WAIVED.test(smtpUrl),
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  });
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
  };
}
