import { eq } from 'drizzle-orm';

import { leaveConnections } from '../connections/lifecycle';
import type { Queryable } from '../../platform/database/database';
import { profiles } from '../profiles/schema';
import { lockDiaries } from '../diaries/changes';

/**
 * Call it in a transaction as the owner. Moods, journal, photo and blocks go with the profile, and
 * its tokens are left naming nobody, which is how a device learns to wipe itself.
 */
export async function deleteAccount(tx: Queryable, userId: string): Promise<void> {
  await lockDiaries(tx, userId);
  await leaveConnections(tx, userId);
  await tx.delete(profiles).where(eq(profiles.id, userId));
}
