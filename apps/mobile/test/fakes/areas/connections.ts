import { randomUUID } from 'node:crypto';

import {
  canTransition,
  DELETED_USER_NAME,
  isOpen,
  PAGE_LIMITS,
  Refusal,
} from '@therapist-finder/contract';

import { notFound, now, pageByOffset, push, requireRole } from '../state';

export const membersOf = ({ client_id, therapist_id }) => [client_id, therapist_id];
export const peerOf = (connection, accountId) =>
  membersOf(connection).find((id) => id !== accountId);
export const readSeqKey = (connection, accountId) =>
  accountId === connection.client_id ? 'client_read_seq' : 'therapist_read_seq';

export function connectionsOf(state, accountId) {
  return state.connections.filter((connection) => membersOf(connection).includes(accountId));
}

export function ownConnection(state, caller, id) {
  const connection = connectionsOf(state, caller.id).find((own) => own.id === id);
  if (!connection) throw notFound();
  return connection;
}

function waitingSince({ status, messages, therapist_id, waved_off_seq, ...request }) {
  const answered = messages.findLast(({ sender_id }) => sender_id === therapist_id)?.seq;
  const handled = Math.max(answered ?? -1, waved_off_seq ?? -1);
  if (status !== 'active') return null;
  if (handled < 0 && request.request_message) return request.created_at;
  return messages[Math.max(handled, 0)]?.created_at ?? null;
}

/** A stored connection as one of its members is shown it. */
export function connectionView(state, connection, viewerId) {
  const { messages, waved_off_seq: _private, ...fields } = connection;
  const peerId = peerOf(connection, viewerId);
  const peer = state.profiles.get(peerId);
  const unread = messages.slice(connection[readSeqKey(connection, viewerId)]);
  return {
    ...fields,
    waiting_since: viewerId === connection.therapist_id ? waitingSince(connection) : null,
    peer: {
      id: peerId,
      display_name: peer?.display_name ?? DELETED_USER_NAME,
      deleted: !peer,
      verification: peer?.therapist?.verification ?? null,
      photo_url: peer?.therapist?.photo_url ?? null,
      reply_time: peer?.therapist?.reply_time ?? null,
      away_until: peer?.therapist?.away_until ?? null,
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

export function addConnection(
  state,
  { client_id, therapist_id, request_message = null, region = null },
) {
  const connection = {
    id: randomUUID(),
    client_id,
    therapist_id,
    request_message,
    region,
    note: null,
    referral: null,
    note_unseen: false,
    status: 'pending',
    created_at: now(),
    updated_at: now(),
    accepted_at: null,
    ended_by: null,
    blocked: false,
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

export function connections(state) {
  /** Newest first, each holding its `messages`. */
  state.connections = [];

  /** A route that acts on the caller's connection `:id` and replies with it. */
  const onConnection = (act) => (request) => {
    const connection = ownConnection(state, request.caller, request.params.id);
    act?.(connection, request);
    return connectionView(state, connection, request.caller.id);
  };

  function checkRequest(client, therapistId) {
    requireRole(client, 'client');
    const therapist = state.profiles.get(therapistId)?.therapist;
    if (!therapist?.listed) throw notFound();

    const open = connectionsOf(state, client.id).find(isOpen);
    if (open?.status === 'active')
      throw new Refusal('already_connected', 'You’re already connected');
    if (open) throw new Refusal('request_pending', 'Request pending');

    if (!therapist.accepting) throw new Refusal('not_accepting', 'Not taking new clients');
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

      requestConnection({ caller, body }) {
        checkRequest(caller, body.therapist_id);
        const connection = addConnection(state, { client_id: caller.id, ...body });
        return connectionView(state, connection, caller.id);
      },

      changeConnection: onConnection((connection, { caller, body: { status, from, ...words } }) => {
        if (
          (from && from !== connection.status) ||
          !canTransition(connection.status, status, caller.role)
        ) {
          throw new Refusal('wrong_state', `This connection is ${connection.status}.`);
        }
        setStatus(state, Object.assign(connection, words), status, caller.role);
      }),

      waveOff: onConnection((connection, { caller, body }) => {
        connection.waved_off_seq = body.up_to ?? connection.messages.length;
        announce(state, connection, [caller.id]);
      }),
    },
  };
}
