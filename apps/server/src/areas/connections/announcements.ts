import { eq } from 'drizzle-orm';

import { profiles } from '../profiles/schema';
import type { Services } from '../../platform/services';
import { involving, peerOf } from './members';
import { connections } from './schema';
import { viewConnection } from './views';

/** Pushes a connection, as each of the people in `to` sees it, to their devices. Never rejects. */
export function pushConnection({ events }: Services, id: string, to: string[]): Promise<void> {
  return events.broadcast({ kind: 'connection', to, data: id });
}

export function registerAnnouncements(services: Services): void {
  const { db, cipher, sockets, events, background } = services;

  events.on('connection', async (batch) => {
    for (const { to, data: id } of batch) {
      for (const userId of to) {
        const viewer = sockets.devicesOf(userId)[0]?.data;
        if (!viewer) continue;
        const view = await db.asUser(userId, (tx) => viewConnection(tx, cipher, viewer, id));
        sockets.emit([userId], ['connection:updated', view]);
      }
    }
  });

  // Tells a person's peers how they now appear, and cuts them off if they are deleted or suspended.
  background.handle('announcements', 'announce_person', async (userId) => {
    const [person] = await db.owner.select().from(profiles).where(eq(profiles.id, userId));
    if (!person || person.suspended_at) events.signOut(userId);

    const theirs = await db.owner.select().from(connections).where(involving(userId));
    await Promise.all(theirs.map((row) => pushConnection(services, row.id, [peerOf(row, userId)])));
  });

  background.handle('announcements', 'announce_connection', async (id) => {
    const [row] = await db.owner.select().from(connections).where(eq(connections.id, id));
    if (row) await pushConnection(services, id, [row.client_id, row.therapist_id]);
  });
}
