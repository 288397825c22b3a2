import {
  outgoingMessageSchema,
  parseOrRefuse,
  QUOTAS,
  RATE_LIMITS,
  readPositionSchema,
  typingSchema,
} from '@therapist-finder/contract';

import { findConnection, peerOf } from '../connections/members';
import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { createMemoryLimit, scaled } from '../../platform/limits/limits';
import { createMessagePusher } from './events';
import { createMessageWriter } from './message-writer';
import { markRead, readHistory } from './queries';

export function chatRoutes(api: Api, services: Services): void {
  const { db, cipher, settings, sockets, events, writeGuard, queues } = services;
  const write = createMessageWriter(services);
  const pushMessage = createMessagePusher(services);
  const limitSends = createMemoryLimit('messages', scaled(RATE_LIMITS.messages, settings));
  const limitDailySends = createMemoryLimit('messages today', scaled(QUOTAS.messages, settings));
  const limitReads = createMemoryLimit('requests', scaled(RATE_LIMITS.chatSignals, settings));
  const limitTyping = createMemoryLimit('requests', scaled(RATE_LIMITS.chatSignals, settings));
  const queuedAs: typeof db.asUser = (id, work) =>
    queues.byPerson.run(id, () => db.asUser(id, work));

  api.handle('listMessages', ({ caller, query }) =>
    db.asUser(caller.id, (tx) => readHistory(tx, cipher, query)),
  );

  sockets.handle('message:send', async (caller, input, origin) => {
    writeGuard.requireWritable();
    limitSends(caller.id);
    limitDailySends(caller.id);
    const { message, peerId } = await write(caller.id, parseOrRefuse(outgoingMessageSchema, input));
    // A retry is passed on too: the process that stored it may have died before telling anyone.
    // It waits a turn, so that every sender in a batch is acknowledged first.
    if (!message.read_at) setImmediate(pushMessage, message, peerId, origin);
    return message;
  });

  sockets.handle('message:read', async (caller, input, origin) => {
    writeGuard.requireWritable();
    limitReads(caller.id);
    const asked = parseOrRefuse(readPositionSchema, input);
    const { upTo, hasMoved, peerId } = await queuedAs(caller.id, (tx) =>
      markRead(tx, caller, asked),
    );
    const position = { connection_id: asked.connection_id, up_to: upTo };
    const relayed = { ...position, reader_id: caller.id };
    if (hasMoved) events.emit([peerId, caller.id], ['message:read', relayed], origin);
    return position;
  });

  sockets.handle('message:typing', async (caller, input) => {
    limitTyping(caller.id);
    const typing = parseOrRefuse(typingSchema, input);
    const connection = await queuedAs(caller.id, (tx) => findConnection(tx, typing.connection_id));
    if (connection.status === 'active') {
      events.emit([peerOf(connection, caller.id)], ['message:typing', typing]);
    }
    return typing;
  });
}
