import { isOpen, type Connection } from '@therapist-finder/contract';

import type { ChatState } from './state';

type WithConnections = Pick<ChatState, 'connections'>;

export function lastActivity({ last_message, updated_at }: Connection): number {
  return Math.max(Date.parse(updated_at), last_message ? Date.parse(last_message.created_at) : 0);
}

function latestFirst(connections: Connection[]): Connection[] {
  return connections.sort((a, b) => lastActivity(b) - lastActivity(a));
}

/** Whether there is, or once was, a thread. */
export function hasThread({ accepted_at }: Connection): boolean {
  return accepted_at !== null;
}

/** What a client's Chat tab is about: their open connection, or else their latest request. */
export function currentConnection({ connections }: WithConnections): Connection | undefined {
  const all = Object.values(connections);
  all.sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at));
  return all.find(isOpen) ?? all[0];
}

export function openConnection(state: WithConnections): Connection | undefined {
  const current = currentConnection(state);
  return current && isOpen(current) ? current : undefined;
}

/** Whoever has waited longest comes first. */
export function waitingRequests({ connections }: WithConnections): Connection[] {
  const pending = Object.values(connections).filter(({ status }) => status === 'pending');
  return latestFirst(pending).reverse();
}

export function activeConversations({ connections }: WithConnections): Connection[] {
  return latestFirst(Object.values(connections).filter(({ status }) => status === 'active'));
}

export function pastConversations({ connections }: WithConnections): Connection[] {
  return latestFirst(
    Object.values(connections).filter((it) => hasThread(it) && it.status !== 'active'),
  );
}

/** Unread messages outside the thread that is on screen, which shows its own. */
export function unreadElsewhere({ connections, watched }: ChatState): number {
  return Object.values(connections).reduce(
    (sum, { id, unread_count }) => sum + (id === watched?.id ? 0 : unread_count),
    0,
  );
}

export function badgeText(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Whether the account that holds this copy is the connection's client. */
export function isClientIn({ peer, therapist_id }: Connection): boolean {
  return peer.id === therapist_id;
}

/** Whether the other member is a therapist whose profile can be opened. */
export function hasProfile(connection: Connection): boolean {
  return isClientIn(connection) && !connection.peer.deleted;
}
