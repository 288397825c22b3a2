import { createHash, randomInt, randomUUID } from 'node:crypto';

import {
  newAccountSchema,
  parseOrRefuse,
  Refusal,
  SIGN_IN_LIMITS,
} from '@therapist-finder/contract';

import { closeRevokedSockets, now } from '../state';

const emptyApplication = () => ({
  title: '',
  bio: '',
  credentials: '',
  licence_region: '',
  licensed_in: [],
  town: '',
  fees: '',
  specialties: [],
  languages: [],
  format: [],
  approach: '',
  photo_url: null,
  accepting: true,
  verification: 'pending',
  reply_time: null,
  away_note: '',
  away_until: null,
  rejection_reason: null,
  get listed() {
    return this.verification === 'verified' && this.specialties.length > 0;
  },
  get missing_for_review() {
    const missing = ['title', 'credentials', 'licence_region'].filter((name) => !this[name]);
    return missing.filter((name) => name !== 'licence_region' || this.licensed_in.length === 0);
  },
});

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
    therapist: role === 'therapist' ? emptyApplication() : null,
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
  const { codeDigits } = SIGN_IN_LIMITS;
  /** Every code that was mailed, oldest first. */
  state.codes = [];

  return {
    routes: {
      requestCode({ body: { email } }) {
        const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');
        state.codes.push({ email, code, used: false });
        return { sent: true };
      },

      signIn({ body }) {
        const { email, code } = body;
        const sent = state.codes.find((it) => it.email === email && it.code === code && !it.used);
        if (!sent) throw Refusal.ofFields({ code: 'That code isn’t right.' });
        const profile =
          [...state.profiles.values()].find((known) => known.email === email) ??
          createAccount(state, { email, ...parseOrRefuse(newAccountSchema, body) });
        sent.used = true;
        return { token: issueToken(state, profile.id), profile };
      },

      finishSignOut({ body }) {
        for (const token of state.tokens.keys()) {
          const hash = createHash('sha256').update(token).digest('hex');
          if (hash === body.token_sha256) state.tokens.delete(token);
        }
        closeRevokedSockets(state);
      },

      signOut({ token }) {
        state.tokens.delete(token);
        closeRevokedSockets(state);
      },
    },
  };
}
