import { emailSchema } from '@therapist-finder/contract';

import { parseArgument, type StandaloneCommand } from '../platform/commands/command';
import { createMailer } from '../platform/mail';
import { OperatorError } from '../platform/operator-error';

const CONNECTION_ADVICE = 'the port in SMTP_URL, smtp:// against smtps://, and the certificate';

/** By nodemailer's error code. */
const WHAT_TO_CHECK: Record<string, string> = {
  EDNS: 'the host’s name in SMTP_URL',
  ETLS: 'that the mail server offers STARTTLS, or use smtps://. To send unencrypted on a network that you trust, add ?requireTLS=false to SMTP_URL',
  EAUTH: 'the user name and password in SMTP_URL',
  EENVELOPE: 'that the account may send as MAIL_FROM, and to this address',
};

export const testMailCommand: StandaloneCommand = {
  usage: 'EMAIL',
  summary: 'Send a test email, or say why it cannot be sent',
  standalone: true,

  async run({ settings, print }, typed) {
    const to = parseArgument('EMAIL', emailSchema, typed);
    if (!settings.smtpUrl) {
      throw new OperatorError(
        'SMTP_URL is not set, so the server prints its emails and sends none.',
      );
    }
    const text = 'Your Therapist Finder server can send email. There is nothing else to do.';
    await createMailer(settings)({ to, subject: 'A test from Therapist Finder', text }).catch(
      (cause: NodeJS.ErrnoException) => {
        const advice = WHAT_TO_CHECK[cause.code ?? ''] ?? CONNECTION_ADVICE;
        throw new OperatorError(`Not sent: ${cause.message}\nCheck ${advice}.`, { cause });
      },
    );
    print(`The mail server took an email to ${to}, from ${settings.mailFrom}.`);
    print('Check that it arrives, and not as spam.');
  },
};
