import { closedBy, isOpen, REQUEST_OVERDUE_MS, type Connection } from '@therapist-finder/contract';

import { hasFailed, type ChatState } from './state';

type WithConnections = Pick<ChatState, 'connections'>;

export function lastActivity({ last_message, updated_at }: Connection): number {
  return Math.max(Date.parse(updated_at), last_message ? Date.parse(last_message.created_at) : 0);
}

function latestFirst({ connections }: WithConnections, isWanted: (it: Connection) => boolean) {
  const wanted = Object.values(connections).filter(isWanted);
  const timed = wanted.map((connection) => ({ connection, at: lastActivity(connection) }));
  return timed.sort((a, b) => b.at - a.at).map(({ connection }) => connection);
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
export function waitingRequests(state: WithConnections): Connection[] {
  return latestFirst(state, ({ status }) => status === 'pending').reverse();
}

export function activeConversations(state: WithConnections): Connection[] {
  return latestFirst(state, ({ status }) => status === 'active');
}

export function pastConversations(state: WithConnections): Connection[] {
  return latestFirst(state, (it) => hasThread(it) && it.status !== 'active');
}

/** A therapist's clients who wait for an answer, longest first. */
export function needingReply({ connections }: WithConnections): Connection[] {
  return Object.values(connections)
    .filter(({ status, waiting_since }) => status === 'active' && waiting_since)
    .sort((a, b) => Date.parse(a.waiting_since!) - Date.parse(b.waiting_since!));
}

/** Those with a deleted account are left out, since nothing remains to read or report. */
export function closedRequests(state: WithConnections): Connection[] {
  return latestFirst(state, (it) => !hasThread(it) && !isOpen(it) && !it.peer.deleted);
}

export function isOverdue({ created_at }: Connection, now: number): boolean {
  return now - Date.parse(created_at) >= REQUEST_OVERDUE_MS;
}

export function hasFailedIn({ outbox }: Pick<ChatState, 'outbox'>, id: string): boolean {
  return outbox.some((unsent) => unsent.connection_id === id && hasFailed(unsent));
}

/** A closing note counts as a message. Nobody is prompted to read a person they have blocked. */
export function unreadCount({ blocked, unread_count, note_unseen }: Connection): number {
  return blocked ? 0 : unread_count + (note_unseen ? 1 : 0);
}

/** Past conversations that hold something unread, or a message that never left this device. */
export function endedWithUnseen(state: Pick<ChatState, 'connections' | 'outbox'>): Connection[] {
  const hasUnseen = (it: Connection) => unreadCount(it) > 0 || hasFailedIn(state, it.id);
  return latestFirst(state, (it) => it.status !== 'active' && !it.blocked && hasUnseen(it));
}

/** What a tab's badge counts. The thread that is on screen shows its own. */
export function unreadElsewhere(state: ChatState): number {
  const ended = endedWithUnseen(state);
  return Object.values(state.connections)
    .filter(({ id }) => id !== state.watched?.id)
    .reduce((sum, it) => sum + (unreadCount(it) || (ended.includes(it) ? 1 : 0)), 0);
}

/** The connections whose alert, if one was raised, has not been dealt with. */
export function awaitingAttention({ connections, unseenAnswer }: ChatState): string[] {
  const isRequest = (it: Connection) => it.status === 'pending' && !isClientIn(it);
  return Object.values(connections)
    .filter(
      (it) => it.unread_count > 0 || it.note_unseen || it.id === unseenAnswer || isRequest(it),
    )
    .map(({ id }) => id);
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

export function closedByMe(connection: Connection): boolean {
  return closedBy(connection) === (isClientIn(connection) ? 'client' : 'therapist');
}
