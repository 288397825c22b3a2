import { bigserial, pgTable } from 'drizzle-orm/pg-core';

import { bytes, instant, NOW } from '../database/columns';

/** Socket.IO's adapter needs this table, though the relay's batches are too small ever to use it. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  created_at: instant().default(NOW),
  payload: bytes(),
});
