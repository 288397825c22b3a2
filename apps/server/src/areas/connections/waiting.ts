import { eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../platform/database/database';
import { messages } from '../chat/schema';
import { connections, type ConnectionRow } from './schema';

const { id, status, client_id, request_message, created_at, waved_off_seq } = connections;

/** The last `seq` that the therapist wrote or waved off. Null if not even the request, which is 0. */
const HANDLED_SEQ = sql`greatest(${waved_off_seq}, (
  select own.seq from ${messages} own
  where own.connection_id = ${id} and own.sender_id <> ${client_id}
  order by own.seq desc limit 1))`;

/**
 * Worked out when read, so that storing a message costs nothing more. Under row-level security, a
 * condition that holds `coalesce` can't use the index.
 */
export const WAITING_SINCE = sql`(
  select case when handled is null and ${request_message} is not null then ${created_at} else (
    select next.created_at from ${messages} next
    where next.connection_id = ${id}
      and next.seq = case when handled is null then 1 else handled + 1 end) end
  from ${HANDLED_SEQ} as handled where ${status} = 'active')`.mapWith(created_at);

/** `connection` must be locked. A message past `upTo`, which the therapist has not seen, still waits. */
export async function waveOff(
  tx: Queryable,
  connection: ConnectionRow,
  upTo = connection.last_seq,
) {
  const seq = Math.max(connection.waved_off_seq ?? 0, Math.min(upTo, connection.last_seq));
  await tx.update(connections).set({ waved_off_seq: seq }).where(eq(id, connection.id));
}
