import { randomUUID } from 'node:crypto';

import {
  outgoingMessageSchema,
  PAGE_LIMITS,
  parseOrRefuse,
  readPositionSchema,
  Refusal,
  typingSchema,
} from '@therapist-finder/contract';

import { now, push } from '../state';
import { membersOf, ownConnection, peerOf, readSeqKey } from './connections';

export function appendToThread(state, connection, fields, origin?) {
  const message = {
    id: randomUUID(),
    connection_id: connection.id,
    seq: connection.messages.length + 1,
    created_at: now(),
    read_at: null,
    client_temp_id: randomUUID(),
    ...fields,
  };
  connection.messages.push(message);
  for (const id of membersOf(connection)) push(state, id, 'message:new', message, origin);
  return message;
}

export function moveReadPosition(state, connection, readerId, seq, origin?) {
  const key = readSeqKey(connection, readerId);
  const up_to = Math.max(connection[key], Math.min(seq, connection.messages.length));
  const position = { connection_id: connection.id, up_to };
  if (up_to === connection[key]) return position;

  for (const message of connection.messages.slice(connection[key], up_to)) {
    if (message.sender_id !== readerId) message.read_at = now();
  }
  connection[key] = up_to;
  for (const id of membersOf(connection)) {
    push(state, id, 'message:read', { ...position, reader_id: readerId }, origin);
  }
  return position;
}

function pageOfThread(thread, { before, after, limit = PAGE_LIMITS.messages }) {
  if (after !== undefined) {
    const end = after + limit;
    const next = end < thread.length ? JSON.stringify({ after: end }) : null;
    return { items: thread.slice(after, end), next };
  }
  const end = Math.max(0, Math.min(thread.length, (before ?? Infinity) - 1));
  const start = Math.max(0, end - limit);
  const next = start > 0 ? JSON.stringify({ before: start + 1 }) : null;
  return { items: thread.slice(start, end), next };
}

export function messages(state) {
  /** An event that is about one of the caller's connections. */
  const inConnection = (schema, act) => (request) => {
    const input = parseOrRefuse(schema, request.input);
    return act(ownConnection(state, request.caller, input.connection_id), { ...request, input });
  };

  return {
    routes: {
      listMessages({ caller, query }) {
        const connection = ownConnection(state, caller, query.connection_id);
        const bounds = query.cursor ? { limit: query.limit, ...JSON.parse(query.cursor) } : query;
        return pageOfThread(connection.messages, bounds);
      },
    },

    events: {
      'message:send': inConnection(outgoingMessageSchema, (connection, request) => {
        const { caller, input, socket } = request;
        const stored = connection.messages.find(
          (sent) => sent.sender_id === caller.id && sent.client_temp_id === input.client_temp_id,
        );
        if (stored) return stored;
        if (connection.status !== 'active') {
          throw new Refusal('not_active', 'This connection isn’t active.');
        }
        return appendToThread(state, connection, { ...input, sender_id: caller.id }, socket);
      }),

      'message:read': inConnection(readPositionSchema, (connection, { caller, input, socket }) =>
        moveReadPosition(state, connection, caller.id, input.up_to, socket),
      ),

      'message:typing': inConnection(typingSchema, (connection, { caller, input }) => {
        if (connection.status !== 'active') return;
        push(state, peerOf(connection, caller.id), 'message:typing', input);
      }),
    },
  };
}
