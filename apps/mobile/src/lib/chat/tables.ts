import type { Connection } from '@therapist-finder/contract';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const cachedConnections = sqliteTable('chat_connections', {
  id: text().primaryKey(),
  connection: text({ mode: 'json' }).$type<Connection>().notNull(),
});

const messageColumns = () => ({
  connection_id: text().notNull(),
  seq: integer().notNull(),
  sender_id: text().notNull(),
  client_temp_id: text().notNull(),
  body: text().notNull(),
  created_at: text().notNull(),
});

/** For each connection, one unbroken run of `seq`. */
export const cachedMessages = sqliteTable('chat_messages', messageColumns(), (table) => [
  primaryKey({ columns: [table.connection_id, table.seq] }),
]);

/** Set aside when the server was restored. One that is `checked` is no longer on the server. */
export const lostMessages = sqliteTable(
  'chat_lost_messages',
  { ...messageColumns(), checked: integer({ mode: 'boolean' }).notNull() },
  (table) => [
    primaryKey({ columns: [table.connection_id, table.sender_id, table.client_temp_id] }),
  ],
);

export const outboxMessages = sqliteTable('chat_outbox', {
  position: integer().primaryKey(),
  client_temp_id: text().notNull().unique(),
  connection_id: text().notNull(),
  body: text().notNull(),
  created_at: text().notNull(),
  failures: integer().notNull(),
  refusal: text(),
});

export const messageDrafts = sqliteTable('chat_drafts', {
  connection_id: text().primaryKey(),
  body: text().notNull(),
});
