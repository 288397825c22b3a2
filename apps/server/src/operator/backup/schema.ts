import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** Only the id, filled in by a trigger, so that a restore does not bring the account back. */
export const deletedAccounts = pgTable('deleted_accounts', { id: uuid().primaryKey() });
