import { text } from 'drizzle-orm/sqlite-core';

/** `held` is text that the server would refuse. It stays on the device until it is corrected. */
export const syncStateColumn = () =>
  text('sync_state', { enum: ['synced', 'pending', 'held'] }).notNull();
