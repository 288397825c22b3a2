import { randomUUID } from 'node:crypto';

import { Refusal } from '@therapist-finder/contract';

/** What the fake server holds in place of a database. An area adds its own tables to it. */
export function createState() {
  return {
    epoch: randomUUID(),
    /** Profiles by id. A deleted account is simply absent. */
    profiles: new Map(),
    /** Account ids by token. */
    tokens: new Map<string, string>(),
    /** The open sockets, each `{token, accountId, push(event, payload), disconnect()}`. */
    sockets: new Set(),
  };
}

export const now = () => new Date().toISOString();

export const notFound = () => new Refusal('not_found', 'We couldn’t find that.');

export function requireRole(caller, role) {
  if (caller.role !== role) throw new Refusal('wrong_role', `Only a ${role} can do this.`);
}

export function authenticate(state, token) {
  const id = state.tokens.get(token);
  if (!id) throw new Refusal('unauthorized', 'Sign in to continue.');
  if (!state.profiles.has(id)) throw new Refusal('account_deleted', 'This account was deleted.');
  return state.profiles.get(id);
}

/** Sends an event to an account's open sockets, but not back to the one that caused it. */
export function push(state, accountId: string, event: string, payload, origin?) {
  for (const socket of state.sockets) {
    if (socket.accountId === accountId && socket !== origin) socket.push(event, payload);
  }
}

/** Closes the sockets whose token no longer signs anyone in. */
export function closeRevokedSockets(state) {
  for (const socket of state.sockets) {
    if (!state.profiles.has(state.tokens.get(socket.token))) socket.disconnect();
  }
}

export function pageByOffset(all, cursor: string | undefined, size: number) {
  const start = Number(cursor ?? 0);
  if (!Number.isInteger(start)) throw Refusal.ofFields({ cursor: 'This cursor is not valid.' });
  const end = start + size;
  return { items: all.slice(start, end), next: end < all.length ? String(end) : null };
}
