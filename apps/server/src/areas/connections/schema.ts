import { CONNECTION_STATUSES } from '@therapist-finder/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgPolicy,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { ACTING_USER, ACTING_USERS, instant, NOW } from '../../platform/database/columns';
import { roleType } from '../profiles/schema';

export const connectionStatusType = pgEnum('connection_status', CONNECTION_STATUSES);

export const connections = pgTable(
  'connections',
  {
    id: uuid().primaryKey().defaultRandom(),
    // No foreign keys: the thread outlives a deleted member, and keeps their id.
    client_id: uuid().notNull(),
    therapist_id: uuid().notNull(),
    // Encrypted.
    request_message: text(),
    region: text(),
    note: text(),
    referral: text(),

    status: connectionStatusType().notNull().default('pending'),
    created_at: instant().notNull().default(NOW),
    updated_at: instant().notNull().default(NOW),
    accepted_at: instant(),
    ended_by: roleType(),
    last_seq: integer().notNull().default(0),
    /** The therapist said that nothing up to here needs a reply. */
    waved_off_seq: integer(),
    /** The member who did not end it has yet to see the note that came with the ending. */
    note_unseen: boolean().notNull().default(false),
    /** The therapist has had the one reminder of this request. */
    reminded: boolean().notNull().default(false),

    // For each member: how far they have read, how many of the other's messages lie past that,
    // since when a change has been unseen, and whether they have had the one email about it.
    client_read_seq: integer().notNull().default(0),
    client_unread: integer().notNull().default(0),
    client_unseen_since: instant(),
    client_emailed: boolean().notNull().default(false),
    therapist_read_seq: integer().notNull().default(0),
    therapist_unread: integer().notNull().default(0),
    therapist_unseen_since: instant(),
    therapist_emailed: boolean().notNull().default(false),
  },
  (table) => {
    const isMember = sql`array[${table.client_id}, ${table.therapist_id}] && ${ACTING_USERS}`;
    return [
      uniqueIndex('one_open_connection_per_client')
        .on(table.client_id)
        .where(sql`${table.status} in ('pending', 'active')`),
      index('connections_by_client').on(table.client_id, table.created_at, table.id),
      index('connections_by_therapist').on(table.therapist_id, table.created_at, table.id),
      index('connections_unseen_by_client')
        .on(table.client_unseen_since)
        .where(sql`${table.client_unseen_since} is not null and not ${table.client_emailed}`),
      index('connections_unseen_by_therapist')
        .on(table.therapist_unseen_since)
        .where(sql`${table.therapist_unseen_since} is not null and not ${table.therapist_emailed}`),
      index('requests_to_remind_of')
        .on(table.created_at)
        .where(sql`${table.status} = 'pending' and not ${table.reminded}`),
      pgPolicy('members_read', { for: 'select', using: isMember }),
      pgPolicy('members_change', { for: 'update', using: isMember }),
      pgPolicy('clients_ask', {
        for: 'insert',
        withCheck: sql`${table.client_id} = ${ACTING_USER} and ${table.status} = 'pending'`,
      }),
    ];
  },
);

export type ConnectionRow = typeof connections.$inferSelect;
