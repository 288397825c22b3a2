import { PAGE_LIMITS, type HistoryQuery, type ReadPosition } from '@therapist-finder/contract';
import { and, asc, desc, eq, gt, lt, lte, ne, sql } from 'drizzle-orm';
import * as z from 'zod';

import { recordSeen } from '../alerts/queries';
import type { Caller } from '../../platform/caller';
import type { Cipher } from '../../platform/cipher';
import { findConnection, lockConnection, peerOf } from '../connections/members';
import { connections } from '../connections/schema';
import { NOW } from '../../platform/database/columns';
import type { Queryable } from '../../platform/database/database';
import { createCursorCodec, pageFrom } from '../../platform/http/cursor';
import { messages } from './schema';
import { decryptMessage } from './stored-message';

const cursors = createCursorCodec(z.object({ before: z.int32(), after: z.int32() }).partial());

export async function readHistory(tx: Queryable, cipher: Cipher, query: HistoryQuery) {
  const { connection_id, limit = PAGE_LIMITS.messages } = query;
  const { before, after } = cursors.read(query.cursor) ?? query;
  const isForward = after !== undefined;
  await findConnection(tx, connection_id);

  const rows = await tx
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.connection_id, connection_id),
        isForward ? gt(messages.seq, after) : undefined,
        before === undefined ? undefined : lt(messages.seq, before),
      ),
    )
    .orderBy(isForward ? asc(messages.seq) : desc(messages.seq))
    .limit(limit + 1);
  const { items, next } = pageFrom(rows, limit, ({ seq }) =>
    cursors.write(isForward ? { after: seq } : { before: seq }),
  );
  if (!isForward) items.reverse();
  return { items: items.map((row) => decryptMessage(cipher, row)), next };
}

export interface MessagePlace {
  connection_id: string;
  seq: number;
}

export async function readMessagesAt(tx: Queryable, cipher: Cipher, places: MessagePlace[]) {
  const rows = await tx
    .select()
    .from(messages)
    .where(
      sql`(${messages.connection_id}, ${messages.seq}) in (
        select * from json_to_recordset(${JSON.stringify(places)}) as _(connection_id uuid, seq int)
      )`,
    )
    .orderBy(messages.seq);
  return rows.map((row) => decryptMessage(cipher, row));
}

/** Moves the reader's position forward, no further than the last message. */
export async function markRead(tx: Queryable, reader: Caller, position: ReadPosition) {
  const connection = await lockConnection(tx, position.connection_id);
  const from = connection[`${reader.role}_read_seq`];
  const upTo = Math.max(from, Math.min(position.up_to, connection.last_seq));

  if (upTo > from) {
    const { rowCount } = await tx
      .update(messages)
      .set({ read_at: NOW })
      .where(
        and(
          eq(messages.connection_id, connection.id),
          gt(messages.seq, from),
          lte(messages.seq, upTo),
          ne(messages.sender_id, reader.id),
        ),
      );
    const unread = connection[`${reader.role}_unread`] - rowCount!;
    await tx
      .update(connections)
      .set({ [`${reader.role}_read_seq`]: upTo, [`${reader.role}_unread`]: Math.max(0, unread) })
      .where(eq(connections.id, connection.id));
  }
  await recordSeen(tx, reader, connection.id);
  return { upTo, hasMoved: upTo > from, peerId: peerOf(connection, reader.id) };
}
