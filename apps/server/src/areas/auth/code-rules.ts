import { SIGN_IN_LIMITS } from '@therapist-finder/contract';

import type { Limit } from '../../platform/limits/limits';

/** What the limits need to know of a code that was mailed to an address. */
export interface MailedCode {
  kind: 'short' | 'long' | 'spare';
  wrongGuesses: number;
  used: boolean;
  sentAt: number;
  expiresAt: number;
}

const { guessesPerCode, wrongGuesses } = SIGN_IN_LIMITS;

export function isUsable(code: MailedCode, now: number): boolean {
  return !code.used && code.expiresAt > now && code.wrongGuesses < guessesPerCode;
}

/** The guesses that were made in the last day, and those that usable short codes still allow. */
function guessesGranted(codes: MailedCode[], now: number): number {
  return codes
    .filter(({ kind, expiresAt }) => kind === 'short' && expiresAt > now - wrongGuesses.windowMs)
    .reduce((sum, code) => sum + (isUsable(code, now) ? guessesPerCode : code.wrongGuesses), 0);
}

/**
 * Which code to mail an address next, or how long until one may be mailed.
 *
 * A short code is sent only while the day has guesses to spare for it, and never as the hour's last
 * email. So whenever a limit is reached, the mailbox holds a long code that no stranger can spoil.
 */
export function planNextCode(codes: MailedCode[], emails: Limit, now: number) {
  const unused = codes
    .filter(({ kind, used, sentAt }) => kind !== 'spare' && !used && sentAt > now - emails.windowMs)
    .sort((one, other) => other.sentAt - one.sentAt);
  const blocking = unused[emails.max - 1];
  if (blocking) return { waitMs: blocking.sentAt + emails.windowMs - now };

  const isLastEmail = unused.length === emails.max - 1;
  const hasGuesses = guessesGranted(codes, now) + guessesPerCode <= wrongGuesses.max;
  return { kind: hasGuesses && !isLastEmail ? ('short' as const) : ('long' as const) };
}
