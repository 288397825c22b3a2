import { sql } from 'drizzle-orm';
import { integer, pgPolicy, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { connections } from '../connections/schema';
import { ACTING_USER, ACTING_USERS, instant, NOW } from '../../platform/database/columns';

export const messages = pgTable(
  'messages',
  {
    /** Not indexed: a message is always found by its place in its thread. */
    id: uuid().notNull(),
    connection_id: uuid()
      .notNull()
      .references(() => connections.id, { onDelete: 'cascade' }),
    sender_id: uuid().notNull(),
    seq: integer().notNull(),
    /** Encrypted. */
    body: text().notNull(),
    created_at: instant().notNull().default(NOW),
    read_at: instant(),
    client_temp_id: text().notNull(),
  },
  (table) => {
    // The policies of connections apply inside these subqueries, and hide other people's threads.
    const thread = sql`select from ${connections} where ${connections.id} = ${table.connection_id}`;
    const isOpenToSender = sql`${connections.status} = 'active' and ${table.sender_id} in (${connections.client_id}, ${connections.therapist_id})`;
    return [
      primaryKey({ name: 'messages_in_order', columns: [table.connection_id, table.seq] }),
      unique('messages_sent_once').on(table.connection_id, table.sender_id, table.client_temp_id),
      pgPolicy('members_read', { for: 'select', using: sql`exists (${thread})` }),
      pgPolicy('members_send', {
        for: 'insert',
        withCheck: sql`array[${table.sender_id}] && ${ACTING_USERS} and exists (${thread} and ${isOpenToSender})`,
      }),
      pgPolicy('recipients_mark_read', {
        for: 'update',
        using: sql`${table.sender_id} <> ${ACTING_USER} and exists (${thread})`,
      }),
    ];
  },
);

export type MessageRow = typeof messages.$inferSelect;
