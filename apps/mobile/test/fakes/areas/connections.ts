import { randomUUID } from 'node:crypto';

import {
  canTransition,
  DELETED_USER_NAME,
  isListed,
  isOpen,
  PAGE_LIMITS,
  RATE_LIMITS,
  Refusal,
} from '@therapist-finder/contract';

import { notFound, now, pageByOffset, push, requireRole } from '../state';

export const membersOf = ({ client_id, therapist_id }) => [client_id, therapist_id];
export const peerOf = (connection, accountId) =>
  membersOf(connection).find((id) => id !== accountId);
export const readSeqKey = (connection, accountId) =>
  accountId === connection.client_id ? 'client_read_seq' : 'therapist_read_seq';

const blockKey = (blockerId, blockedId) => `${blockerId} ${blockedId}`;
export const hasBlocked = (state, blockerId, blockedId) =>
  state.blocks.has(blockKey(blockerId, blockedId));
export const blockBetween = (state, one, other) =>
  hasBlocked(state, one, other) || hasBlocked(state, other, one);

export function connectionsOf(state, accountId) {
  return state.connections.filter((connection) => membersOf(connection).includes(accountId));
}

export function ownConnection(state, caller, id) {
  const connection = connectionsOf(state, caller.id).find((own) => own.id === id);
  if (!connection) throw notFound();
  return connection;
}

/** A stored connection as one of its members is shown it. */
export function connectionView(state, connection, viewerId) {
  const { messages, ...fields } = connection;
  const peerId = peerOf(connection, viewerId);
  const peer = state.profiles.get(peerId);
  const unread = messages.slice(connection[readSeqKey(connection, viewerId)]);
  return {
    ...fields,
    blocked: !!peer && hasBlocked(state, viewerId, peerId),
    peer: {
      id: peerId,
      display_name: peer?.display_name ?? DELETED_USER_NAME,
      deleted: !peer,
      photo_url: peer?.therapist?.photo_url ?? null,
      reply_time: peer?.therapist?.reply_time ?? null,
      away_note: peer?.therapist?.away_note ?? '',
    },
    last_seq: messages.length,
    unread_count: unread.filter(({ sender_id }) => sender_id === peerId).length,
    last_message: messages.at(-1) ?? null,
  };
}

function announce(state, connection, to = membersOf(connection)) {
  for (const id of to) push(state, id, 'connection:updated', connectionView(state, connection, id));
}

/** For when an account's name, photo or existence has changed. */
export function announceToPeers(state, accountId) {
  for (const connection of connectionsOf(state, accountId)) {
    announce(state, connection, [peerOf(connection, accountId)]);
  }
}

export function addConnection(state, { client_id, therapist_id, request_message = null }) {
  const connection = {
    id: randomUUID(),
    client_id,
    therapist_id,
    request_message,
    status: 'pending',
    created_at: now(),
    updated_at: now(),
    accepted_at: null,
    ended_by: null,
    client_read_seq: 0,
    therapist_read_seq: 0,
    messages: [],
  };
  state.connections.unshift(connection);
  announce(state, connection);
  return connection;
}

export function setStatus(state, connection, status, by = null) {
  Object.assign(connection, {
    status,
    updated_at: now(),
    accepted_at: status === 'active' ? now() : connection.accepted_at,
    ended_by: status === 'ended' ? by : null,
  });
  announce(state, connection);
}

/** For a suspension, a deletion or a rejection. */
export function endConnectionsOf(state, accountId, which = isOpen) {
  for (const open of connectionsOf(state, accountId).filter(which)) setStatus(state, open, 'ended');
}

export function connections(state) {
  /** Newest first, each holding its `messages`. */
  state.connections = [];
  state.blocks = new Set();
  state.reports = [];

  /** A route that acts on the caller's connection `:id` and replies with it. */
  const onConnection = (act) => (request) => {
    const connection = ownConnection(state, request.caller, request.params.id);
    act?.(connection, request);
    return connectionView(state, connection, request.caller.id);
  };

  function livingPeer(connection, caller) {
    const peerId = peerOf(connection, caller.id);
    if (state.profiles.has(peerId)) return peerId;
    throw new Refusal('wrong_state', 'This person has deleted their account.');
  }

  const sharedWith = (caller, peerId) =>
    connectionsOf(state, caller.id).filter((shared) => peerOf(shared, caller.id) === peerId);

  function checkRequest(client, therapistId) {
    requireRole(client, 'client');
    const therapist = state.profiles.get(therapistId)?.therapist;
    if (!therapist || !isListed(therapist) || state.suspended.has(therapistId)) throw notFound();

    const open = connectionsOf(state, client.id).find(isOpen);
    if (open?.status === 'active')
      throw new Refusal('already_connected', 'You’re already connected');
    if (open) throw new Refusal('request_pending', 'Request pending');

    if (blockBetween(state, client.id, therapistId) || !therapist.accepting) {
      throw new Refusal('not_accepting', 'Not taking new clients');
    }
  }

  return {
    routes: {
      listConnections({ caller, query }) {
        const own = connectionsOf(state, caller.id).map((connection) =>
          connectionView(state, connection, caller.id),
        );
        return { ...pageByOffset(own, query.cursor, PAGE_LIMITS.connections), epoch: state.epoch };
      },

      getConnection: onConnection(),
      markConnectionSeen: onConnection(),

      requestConnection({ caller, body }) {
        checkRequest(caller, body.therapist_id);
        state.spend(`requests of ${caller.id}`, RATE_LIMITS.connectionRequests);
        const connection = addConnection(state, { client_id: caller.id, ...body });
        return connectionView(state, connection, caller.id);
      },

      changeConnection: onConnection((connection, { caller, body: { status } }) => {
        if (
          status === 'active' &&
          caller.therapist &&
          caller.therapist.verification !== 'verified'
        ) {
          throw new Refusal('not_verified', 'You can accept requests once you are verified.');
        }
        if (!canTransition(connection.status, status, caller.role)) {
          throw new Refusal('wrong_state', `This connection is ${connection.status}.`);
        }
        setStatus(state, connection, status, caller.role);
      }),

      reportPeer: onConnection((connection, { caller, body: { reason } }) => {
        livingPeer(connection, caller);
        state.reports.push({
          connection_id: connection.id,
          reporter_id: caller.id,
          reason,
          created_at: now(),
        });
      }),

      blockPeer: onConnection((connection, { caller }) => {
        const peerId = livingPeer(connection, caller);
        state.blocks.add(blockKey(caller.id, peerId));
        for (const shared of sharedWith(caller, peerId)) {
          const status = canTransition(shared.status, 'ended', caller.role) ? 'ended' : 'declined';
          if (isOpen(shared)) setStatus(state, shared, status, caller.role);
          else announce(state, shared, [caller.id]);
        }
      }),

      unblockPeer: onConnection((connection, { caller }) => {
        const peerId = peerOf(connection, caller.id);
        state.blocks.delete(blockKey(caller.id, peerId));
        for (const shared of sharedWith(caller, peerId)) announce(state, shared, [caller.id]);
      }),
    },
  };
}
