import { eq } from 'drizzle-orm';

import { profiles } from '../profiles/schema';
import type { Services } from '../../platform/services';
import { involving, peerOf } from './members';
import { connections } from './schema';

/** Tells a person's peers how they now appear, and cuts them off if they are deleted or suspended. */
export async function announcePerson({ db, live }: Services, userId: string): Promise<void> {
  const [person] = await db.owner.select().from(profiles).where(eq(profiles.id, userId));
  if (!person || person.suspended_at) live.signOut(userId);

  const theirs = await db.owner.select().from(connections).where(involving(userId));
  await Promise.all(theirs.map((row) => live.connectionChanged(row.id, [peerOf(row, userId)])));
}

export async function announceConnection({ db, live }: Services, id: string): Promise<void> {
  const [row] = await db.owner.select().from(connections).where(eq(connections.id, id));
  if (row) await live.connectionChanged(id, [row.client_id, row.therapist_id]);
}
