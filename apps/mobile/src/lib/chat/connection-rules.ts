import type { Connection, ConnectionStatus, Message } from '@therapist-finder/contract';

import { isClientIn } from './selectors';

// Changes to a connection arrive by push, acknowledgement and HTTP, in any order. Status, `last_seq`
// and read positions only ever grow on the server, so keeping the larger is right in every order.

const STAGE: Record<ConnectionStatus, number> = { pending: 0, active: 1, declined: 2, ended: 2 };

function readField(connection: Connection, memberId: string) {
  return memberId === connection.client_id ? 'client_read_seq' : 'therapist_read_seq';
}

export function ownId({ peer, client_id, therapist_id }: Connection): string {
  return peer.id === client_id ? therapist_id : client_id;
}

export function ownReadSeq(connection: Connection): number {
  return connection[readField(connection, ownId(connection))];
}

export function peerReadSeq(connection: Connection): number {
  return connection[readField(connection, connection.peer.id)];
}

/** An upper bound, which the engine makes exact by counting the cached messages. */
function withUnread(connection: Connection, estimate: number): Connection {
  const unseen = Math.max(0, connection.last_seq - ownReadSeq(connection));
  return { ...connection, unread_count: Math.min(estimate, unseen) };
}

/** `isStale` says that a newer copy arrived while `incoming` was in flight. */
export function mergeConnection(
  known: Connection | undefined,
  incoming: Connection,
  isStale = false,
): Connection {
  if (!known) return incoming;
  // A newer server's status has no stage here, and then the later copy stands.
  const progress = STAGE[incoming.status] - STAGE[known.status] || 0;
  const longer = incoming.last_seq >= known.last_seq ? incoming : known;
  const newer = progress > 0 || (progress === 0 && !isStale) ? incoming : known;
  const { waiting_since } = incoming.last_seq === known.last_seq ? newer : longer;
  return withUnread(
    {
      ...newer,
      waiting_since: newer.status === 'active' ? waiting_since : null,
      note_unseen: newer.note_unseen && (progress !== 0 || known.note_unseen),
      // A restored server can forget that there was a thread, whose messages the device still has.
      accepted_at: incoming.accepted_at ?? known.accepted_at,
      last_seq: longer.last_seq,
      last_message: longer.last_message,
      client_read_seq: Math.max(known.client_read_seq, incoming.client_read_seq),
      therapist_read_seq: Math.max(known.therapist_read_seq, incoming.therapist_read_seq),
    },
    longer.unread_count,
  );
}

export function withMessage(connection: Connection, message: Message): Connection {
  if (message.seq <= connection.last_seq) return connection;
  const fromPeer = message.sender_id === connection.peer.id;
  const waits = fromPeer && connection.status === 'active' && !isClientIn(connection);
  const waiting_since = waits ? (connection.waiting_since ?? message.created_at) : null;
  return withUnread(
    { ...connection, last_seq: message.seq, last_message: message, waiting_since },
    connection.unread_count + (fromPeer ? 1 : 0),
  );
}

export function withRead(connection: Connection, readerId: string, upTo: number): Connection {
  const field = readField(connection, readerId);
  if (upTo <= connection[field]) return connection;
  return withUnread({ ...connection, [field]: upTo }, connection.unread_count);
}

export type AlertKind = 'message' | 'request' | 'answer';

/** What the other member did between two states of a connection that deserves an alert. */
export function alertKindFor(before: Connection | undefined, after: Connection): AlertKind | null {
  if (
    after.unread_count > (before?.unread_count ?? 0) &&
    after.last_seq > (before?.last_seq ?? 0)
  ) {
    return 'message';
  }
  if (after.note_unseen && before && !before.note_unseen) return 'message';
  if (!isClientIn(after)) return !before && after.status === 'pending' ? 'request' : null;
  const answered = after.status === 'active' || after.status === 'declined';
  return before?.status === 'pending' && answered ? 'answer' : null;
}
