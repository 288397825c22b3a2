import type { Connection } from '@therapist-finder/contract';
import { and, count, desc, eq, gt, lt, lte, max, min, sql } from 'drizzle-orm';

import type { Queries } from '../database/device-database';
import { putRows } from '../database/put-rows';
import { storedValue } from '../database/stored-value';
import { readLostMessages } from './lost-messages';
import type { ThreadMessage, Unsent } from './state';
import {
  cachedConnections,
  cachedMessages,
  lostMessages,
  messageDrafts,
  outboxMessages,
} from './tables';

export const storedEpoch = storedValue<string>('chat.epoch');
export const storedUnseenAnswer = storedValue<{ id: string | null }>('chat.unseen-answer');

/** Everything the engine starts with. Messages stay on disk until their thread is opened. */
export async function readAtStart(db: Queries, accountId: string) {
  const [epoch, answer, lost, connections, outbox, drafts, heads] = await Promise.all([
    storedEpoch.read(db),
    storedUnseenAnswer.read(db),
    readLostMessages(db),
    db.select().from(cachedConnections),
    db
      .select({ row: outboxMessages, seq: cachedMessages.seq })
      .from(outboxMessages)
      .leftJoin(
        cachedMessages,
        and(
          eq(cachedMessages.connection_id, outboxMessages.connection_id),
          eq(cachedMessages.client_temp_id, outboxMessages.client_temp_id),
          eq(cachedMessages.sender_id, accountId),
        ),
      )
      .orderBy(outboxMessages.position),
    db.select().from(messageDrafts),
    db
      .select({ id: cachedMessages.connection_id, seq: max(cachedMessages.seq) })
      .from(cachedMessages)
      .groupBy(cachedMessages.connection_id),
  ]);
  return {
    heads: heads.map(({ id, seq }) => [id, seq ?? 0] as const),
    lost,
    epoch: epoch ?? null,
    unseenAnswer: answer?.id ?? null,
    connections: connections.map((row) => row.connection),
    // One has a `seq` if the app stopped between caching the message and clearing the outbox.
    outbox: outbox.map(({ row: { position: _position, ...unsent }, seq }): Unsent =>
      seq === null ? unsent : { ...unsent, seq },
    ),
    drafts: Object.fromEntries(drafts.map((row) => [row.connection_id, row.body])),
  };
}

export type SavedChat = Awaited<ReturnType<typeof readAtStart>>;

export async function saveConnections(db: Queries, connections: Connection[]): Promise<void> {
  const rows = connections.map((connection) => ({ id: connection.id, connection }));
  await putRows(db, cachedConnections, cachedConnections.id, rows);
}

/** Drops what mirrors the server, and keeps what the person wrote. */
export async function forgetServerCopy(db: Queries): Promise<void> {
  await db.delete(cachedConnections);
  await db.delete(cachedMessages);
}

export async function saveMessages(db: Queries, messages: ThreadMessage[]): Promise<void> {
  if (messages.length > 0) await db.insert(cachedMessages).values(messages).onConflictDoNothing();
}

export async function readMessagesBefore(db: Queries, id: string, seq: number, limit: number) {
  const newestFirst = await db
    .select()
    .from(cachedMessages)
    .where(and(eq(cachedMessages.connection_id, id), lt(cachedMessages.seq, seq)))
    .orderBy(desc(cachedMessages.seq))
    .limit(limit);
  return newestFirst.reverse();
}

export async function readOldestSeq(db: Queries, id: string): Promise<number | null> {
  const [oldest] = await db
    .select({ seq: min(cachedMessages.seq) })
    .from(cachedMessages)
    .where(eq(cachedMessages.connection_id, id));
  return oldest!.seq;
}

/** The newest message that was sent by `time`, or zero. */
export async function readSeqAt(db: Queries, id: string, time: string): Promise<number> {
  const [newest] = await db
    .select({ seq: max(cachedMessages.seq) })
    .from(cachedMessages)
    .where(and(eq(cachedMessages.connection_id, id), lte(cachedMessages.created_at, time)));
  return newest!.seq ?? 0;
}

export async function countMessagesAfter(db: Queries, { id, peer }: Connection, seq: number) {
  const [counts] = await db
    .select({
      all: count(),
      fromPeer: sql<number>`count(*) filter (where ${eq(cachedMessages.sender_id, peer.id)})`,
    })
    .from(cachedMessages)
    .where(and(eq(cachedMessages.connection_id, id), gt(cachedMessages.seq, seq)));
  return counts!;
}

/** Puts a message at the back of the outbox. */
export async function queueUnsent(db: Queries, unsent: Unsent): Promise<void> {
  await db.insert(outboxMessages).values(unsent);
}

export async function saveOutcome(db: Queries, unsent: Unsent): Promise<void> {
  await db
    .update(outboxMessages)
    .set({ failures: unsent.failures, refusal: unsent.refusal })
    .where(eq(outboxMessages.client_temp_id, unsent.client_temp_id));
}

export async function removeUnsent(db: Queries, tempId: string): Promise<void> {
  await db.delete(outboxMessages).where(eq(outboxMessages.client_temp_id, tempId));
}

export async function saveDraft(db: Queries, id: string, body: string): Promise<void> {
  const key = messageDrafts.connection_id;
  if (body.trim()) await putRows(db, messageDrafts, key, [{ connection_id: id, body }]);
  else await db.delete(messageDrafts).where(eq(key, id));
}

/** Whether the device has the only copy of some text. */
export async function hasUnsentText(db: Queries): Promise<boolean> {
  const tables = [outboxMessages, messageDrafts, lostMessages];
  return (await Promise.all(tables.map((table) => db.$count(table)))).some(Boolean);
}
