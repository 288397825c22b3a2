import { eq } from 'drizzle-orm';

import { forgetDeviceLabels } from '../auth/sessions';
import { leaveConnections } from '../connections/lifecycle';
import type { Cipher } from '../../platform/cipher';
import type { Queryable } from '../../platform/database/database';
import { profiles } from '../profiles/schema';
import { lockDiaries } from '../diaries/changes';
import { keepBlocksAndReports } from '../safety/rejoining';

/**
 * Call it in a transaction as the owner. Moods, journal, photo and their blocks go with the
 * profile, and its tokens are left naming nobody, which tells a device to wipe itself.
 */
export async function deleteAccount(tx: Queryable, cipher: Cipher, userId: string) {
  await lockDiaries(tx, userId);
  await leaveConnections(tx, userId);
  await keepBlocksAndReports(tx, cipher, userId);
  await forgetDeviceLabels(tx, userId);
  await tx.delete(profiles).where(eq(profiles.id, userId));
}
