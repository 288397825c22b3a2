import { sql } from 'drizzle-orm';
import { index, pgPolicy, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { ACTING_USER, instant, NOW, ownerOnly } from '../../platform/database/columns';
import { ownedBy, profiles } from '../profiles/schema';

export const blocks = pgTable(
  'blocks',
  {
    blocker_id: ownedBy(),
    /** The account that was blocked, which may have been deleted since. */
    peer_id: uuid().notNull(),
    /** Whom the block binds: that account, or the one that now has its address. */
    blocked_id: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    /** Set when the blocked account is deleted. */
    address_hash: text(),
    created_at: instant().default(NOW),
  },
  (table) => [
    primaryKey({ columns: [table.blocker_id, table.peer_id] }),
    index('blocks_by_blocked').on(table.blocked_id),
    index('blocks_by_address').on(table.address_hash),
    ownerOnly('blockers_decide', table.blocker_id),
    // A request has to be checked against a block that its sender is never shown.
    pgPolicy('blocks_bind_both', {
      for: 'select',
      using: sql`${table.blocked_id} = ${ACTING_USER}`,
    }),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A report stands even if the person who made it leaves. */
    reporter_id: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    /** Nor can the person it is about erase it by leaving. It then goes once it is resolved. */
    reported_id: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    /** Set if the reported account is deleted while the report is open. */
    address_hash: text(),
    /** Encrypted. */
    reason: text().notNull(),
    created_at: instant().notNull().default(NOW),
    resolved_at: instant(),
  },
  (table) => [
    index('reports_by_reporter').on(table.reporter_id),
    index('reports_by_reported').on(table.reported_id),
    index('reports_by_address').on(table.address_hash),
  ],
);

/** What a report's encrypted reason is bound to. */
export const reasonContext = (reportId: string) => `report reason:${reportId}`;
