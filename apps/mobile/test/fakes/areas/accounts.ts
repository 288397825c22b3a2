import { randomInt, randomUUID } from 'node:crypto';

import {
  newAccountSchema,
  parseOrRefuse,
  Refusal,
  SIGN_IN_LIMITS,
} from '@therapist-finder/contract';

import { cutRevokedSockets, now, suspended } from '../state';

const EMPTY_APPLICATION = {
  title: '',
  bio: '',
  credentials: '',
  licence_region: '',
  specialties: [],
  languages: [],
  format: [],
  approach: '',
  photo_url: null,
  accepting: true,
  verification: 'pending',
  reply_time: null,
  away_note: '',
  rejection_reason: null,
};

export function createAccount(state, { email, role, display_name }) {
  const profile = {
    id: randomUUID(),
    role,
    display_name,
    email,
    created_at: now(),
    reminder_time: null,
    email_alerts: true,
    get epoch() {
      return state.epoch;
    },
    therapist: role === 'therapist' ? { ...EMPTY_APPLICATION } : null,
  };
  state.profiles.set(profile.id, profile);
  return profile;
}

export function issueToken(state, accountId: string): string {
  const token = randomUUID();
  state.tokens.set(token, accountId);
  return token;
}

export function accounts(state) {
  const { codeDigits, codeLifetimeMs, guessesPerCode, unusedCodes } = SIGN_IN_LIMITS;
  /** Every code that was mailed, oldest first. */
  state.codes = [];
  const newestCode = (email) => state.codes.findLast((sent) => sent.email === email);

  function checkCode(email, code) {
    const sent = newestCode(email);
    const isLive =
      sent && !sent.used && sent.guesses < guessesPerCode && Date.now() < sent.at + codeLifetimeMs;
    if (isLive && sent.code === code) return sent;
    if (sent) sent.guesses += 1;
    throw Refusal.ofFields({
      code: isLive ? 'That code isn’t right.' : 'That code has expired. Ask for a new one.',
    });
  }

  return {
    routes: {
      health: () => ({ status: 'ok' }),
      about: () => ({ contact_email: state.contactEmail }),

      requestCode({ body: { email } }) {
        const unused = state.codes.filter(
          (sent) =>
            sent.email === email && !sent.used && sent.at > Date.now() - unusedCodes.windowMs,
        );
        if (unused.length >= unusedCodes.max) {
          const retry_after = Math.ceil((unused[0].at + unusedCodes.windowMs - Date.now()) / 1000);
          throw new Refusal('rate_limited', 'Too many codes. Try again later.', { retry_after });
        }
        const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');
        state.codes.push({ email, code, at: Date.now(), guesses: 0, used: false });
        return { sent: true };
      },

      signIn({ body }) {
        const { email } = body;
        const sent = checkCode(email, body.code);
        const profile =
          [...state.profiles.values()].find((known) => known.email === email) ??
          createAccount(state, { email, ...parseOrRefuse(newAccountSchema, body) });
        if (state.suspended.has(profile.id)) throw suspended();
        sent.used = true;
        return { token: issueToken(state, profile.id), profile };
      },

      signOut({ token }) {
        state.tokens.delete(token);
        cutRevokedSockets(state);
      },
    },
  };
}
