import { sql, type SQL } from 'drizzle-orm';
import { customType, pgPolicy, type AnyPgColumn } from 'drizzle-orm/pg-core';

/** A timestamptz to the millisecond, read and written as the API's ISO text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (stored) => new Date(stored).toISOString(),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const NOW = sql`now()`;

export const msUntil = (column: AnyPgColumn) =>
  sql`extract(epoch from ${column} - now()) * 1000`.mapWith(Number);
export const fromNow = (ms: number): SQL => sql`now() + make_interval(secs => ${ms / 1000})`;

/** Whom `db.asUser` acts for. Without one it is null, which matches no row. */
export const ACTING_USER = sql`nullif(current_setting('app.user_id', true), '')::uuid`;

/** The same, or everyone that `append_messages` acts for: the senders of one batch. */
export const ACTING_USERS = sql`(select string_to_array(current_setting('app.user_id', true), ',')::uuid[])`;

/** The security policy of a table whose rows only their owner may read or write. */
export function ownerOnly(name: string, owner: AnyPgColumn) {
  const isOwner = sql`${owner} = ${ACTING_USER}`;
  return pgPolicy(name, { for: 'all', using: isOwner, withCheck: isOwner });
}
