import { and, eq, getTableColumns, min, sql } from 'drizzle-orm';

import type { Queries } from '../database/device-database';
import type { ChatState } from './state';
import { cachedMessages, lostMessages } from './tables';

/** Those that an earlier restore lost are checked again too, since this one may bring them back. */
export async function setAsideMessages(db: Queries): Promise<void> {
  const cached = db
    .select({ ...getTableColumns(cachedMessages), checked: sql<boolean>`false`.as('checked') })
    .from(cachedMessages)
    // SQLite needs a WHERE between a SELECT and its ON CONFLICT.
    .where(sql`true`);
  await db.insert(lostMessages).select(cached).onConflictDoNothing();
  await db.update(lostMessages).set({ checked: false });
}

export function listUnchecked(db: Queries) {
  return db
    .select({ id: lostMessages.connection_id, oldestSeq: min(lostMessages.seq).mapWith(Number) })
    .from(lostMessages)
    .where(eq(lostMessages.checked, false))
    .groupBy(lostMessages.connection_id);
}

/** Call it once the thread has been fetched again. Whatever is not in it has been lost. */
export async function confirmLost(db: Queries, id: string): Promise<void> {
  const inThread = eq(lostMessages.connection_id, id);
  const fetched = db
    .select({ sender: cachedMessages.sender_id, tempId: cachedMessages.client_temp_id })
    .from(cachedMessages)
    .where(eq(cachedMessages.connection_id, id));
  const wasFetched = sql`(${lostMessages.sender_id}, ${lostMessages.client_temp_id}) in ${fetched}`;
  await db.delete(lostMessages).where(and(inThread, wasFetched));
  await db.update(lostMessages).set({ checked: true }).where(inThread);
}

export async function readLostMessages(db: Queries): Promise<ChatState['lost']> {
  const rows = await db
    .select()
    .from(lostMessages)
    .where(eq(lostMessages.checked, true))
    .orderBy(lostMessages.created_at, lostMessages.seq);
  const lost: ChatState['lost'] = {};
  for (const { checked: _checked, ...message } of rows) {
    (lost[message.connection_id] ??= []).push({ ...message, isLost: true });
  }
  return lost;
}
