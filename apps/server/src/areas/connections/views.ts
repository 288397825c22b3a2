import {
  closedBy,
  DELETED_USER_NAME,
  idSchema,
  PAGE_LIMITS,
  stampSchema,
  type Connection,
} from '@therapist-finder/contract';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';

import { messages } from '../chat/schema';
import { decryptMessage } from '../chat/stored-message';
import type { Cipher } from '../../platform/cipher';
import type { Queryable } from '../../platform/database/database';
import { createCursorCodec, pageFrom } from '../../platform/http/cursor';
import { therapistDetailColumns } from '../profiles/queries';
import { profiles, therapistProfiles } from '../profiles/schema';
import { blocks } from '../safety/schema';
import { peerOf, requireConnection, type Member } from './members';
import { decryptTexts } from './private-text';
import { connections } from './schema';
import { WAITING_SINCE } from './waiting';

const cursors = createCursorCodec(z.tuple([stampSchema, idSchema]));

/** Connections as one member sees them, newest first: a page, and one to spare. */
async function readViews(tx: Queryable, cipher: Cipher, viewer: Member, where?: SQL) {
  const peerId = viewer.role === 'client' ? connections.therapist_id : connections.client_id;
  const rows = await tx
    .select({
      row: connections,
      last: messages,
      // A client is not shown that their message was waved off.
      waiting_since: viewer.role === 'therapist' ? WAITING_SINCE : sql<null>`null`,
      name: profiles.display_name,
      blocker: blocks.blocker_id,
      verification: therapistProfiles.verification,
      photo_url: therapistProfiles.photo_url,
      reply_time: therapistProfiles.reply_time,
      away_note: therapistProfiles.away_note,
      away_until: therapistDetailColumns.away_until,
    })
    .from(connections)
    .leftJoin(profiles, eq(profiles.id, peerId))
    .leftJoin(therapistProfiles, eq(therapistProfiles.user_id, peerId))
    .leftJoin(blocks, and(eq(blocks.blocker_id, viewer.id), eq(blocks.peer_id, peerId)))
    .leftJoin(
      messages,
      and(eq(messages.connection_id, connections.id), eq(messages.seq, connections.last_seq)),
    )
    .where(and(eq(connections[`${viewer.role}_id`], viewer.id), where))
    .orderBy(desc(connections.created_at), desc(connections.id))
    .limit(PAGE_LIMITS.connections + 1);

  return rows.map(({ row, last, waiting_since, name, blocker, ...therapist }): Connection => ({
    id: row.id,
    client_id: row.client_id,
    therapist_id: row.therapist_id,
    ...decryptTexts(cipher, row),
    status: row.status,
    created_at: row.created_at,
    updated_at: row.updated_at,
    accepted_at: row.accepted_at,
    ended_by: row.ended_by,
    note_unseen: row.note_unseen && closedBy(row) !== viewer.role,
    waiting_since,
    blocked: blocker !== null,
    peer: {
      id: peerOf(row, viewer.id),
      display_name: name ?? DELETED_USER_NAME,
      deleted: name === null,
      ...therapist,
      away_note: therapist.away_note ?? '',
    },
    last_seq: row.last_seq,
    client_read_seq: row.client_read_seq,
    therapist_read_seq: row.therapist_read_seq,
    unread_count: row[`${viewer.role}_unread`],
    last_message: last && decryptMessage(cipher, last),
  }));
}

export async function viewConnection(tx: Queryable, cipher: Cipher, viewer: Member, id: string) {
  return requireConnection(await readViews(tx, cipher, viewer, eq(connections.id, id)));
}

export async function viewConnections(
  tx: Queryable,
  cipher: Cipher,
  viewer: Member,
  cursor?: string,
) {
  const after = cursors.read(cursor);
  const where =
    after && sql`(${connections.created_at}, ${connections.id}) < (${after[0]}, ${after[1]})`;
  const views = await readViews(tx, cipher, viewer, where);
  return pageFrom(views, PAGE_LIMITS.connections, (last) =>
    cursors.write([last.created_at, last.id]),
  );
}
