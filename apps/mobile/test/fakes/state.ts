import { randomUUID } from 'node:crypto';

import { Refusal } from '@therapist-finder/contract';

/** What the fake server holds in place of a database. An area adds its own tables to it. */
export function createState({ rateLimitScale = 1, contactEmail = 'clinic@example.org' } = {}) {
  const uses = new Map<string, number[]>();

  return {
    contactEmail,
    epoch: randomUUID(),
    /** Profiles by id. A deleted account is simply absent. */
    profiles: new Map(),
    /** Account ids by token. */
    tokens: new Map<string, string>(),
    suspended: new Set<string>(),
    /** The open sockets, each `{token, accountId, push(event, payload), cut()}`. */
    sockets: new Set(),

    /** Counts one use against a rate limit of the contract. */
    spend(key: string, { max, windowMs }) {
      const recent = (uses.get(key) ?? []).filter((at) => at > Date.now() - windowMs);
      if (recent.length >= max * rateLimitScale) {
        const retry_after = Math.ceil((recent[0] + windowMs - Date.now()) / 1000);
        throw new Refusal('rate_limited', 'That’s too many for now. Try again later.', {
          retry_after,
        });
      }
      uses.set(key, [...recent, Date.now()]);
    },
  };
}

export const now = () => new Date().toISOString();

export const notFound = () => new Refusal('not_found', 'We couldn’t find that.');

export const suspended = () => new Refusal('account_suspended', 'This account is suspended.');

export function requireRole(caller, role) {
  if (caller.role !== role) throw new Refusal('wrong_role', `Only a ${role} can do this.`);
}

export function authenticate(state, token) {
  const id = state.tokens.get(token);
  if (!id) throw new Refusal('unauthorized', 'Sign in to continue.');
  if (!state.profiles.has(id)) throw new Refusal('account_deleted', 'This account was deleted.');
  if (state.suspended.has(id)) throw suspended();
  return state.profiles.get(id);
}

/** Sends an event to an account's open sockets, but not back to the one that caused it. */
export function push(state, accountId: string, event: string, payload, origin?) {
  for (const socket of state.sockets) {
    if (socket.accountId === accountId && socket !== origin) socket.push(event, payload);
  }
}

/** Closes the sockets whose token no longer signs anyone in. */
export function cutRevokedSockets(state) {
  for (const socket of state.sockets) {
    const id = state.tokens.get(socket.token);
    if (!state.profiles.has(id) || state.suspended.has(id)) socket.cut();
  }
}

export function pageByOffset(all, cursor: string | undefined, size: number) {
  const start = Number(cursor ?? 0);
  if (!Number.isInteger(start)) throw Refusal.ofFields({ cursor: 'This cursor is not valid.' });
  const end = start + size;
  return { items: all.slice(start, end), next: end < all.length ? String(end) : null };
}
