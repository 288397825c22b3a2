import { and, eq, isNull } from 'drizzle-orm';

import type { Cipher } from '../../platform/cipher';
import type { Queryable } from '../../platform/database/database';
import { enqueueJob } from '../../platform/jobs/queries';
import { profiles } from '../profiles/schema';
import { blocks, reports } from './schema';

// Deleting an account and joining again must not shed a block or an open report. Both run as the owner.

const hashAddress = (cipher: Cipher, email: string) =>
  cipher.keyedHash('blocked or reported address', email);

/** Call it just before the profile is deleted. Nothing is kept of anyone who has neither. */
export async function keepBlocksAndReports(tx: Queryable, cipher: Cipher, userId: string) {
  const [person] = await tx.select().from(profiles).where(eq(profiles.id, userId));
  if (!person) return;
  const address_hash = hashAddress(cipher, person.email);
  await tx.update(blocks).set({ address_hash }).where(eq(blocks.blocked_id, userId));
  await tx
    .update(reports)
    .set({ address_hash })
    .where(and(eq(reports.reported_id, userId), isNull(reports.resolved_at)));
}

/** Call it once a new account has been made. */
export async function inheritBlocksAndReports(
  tx: Queryable,
  cipher: Cipher,
  { id, email }: { id: string; email: string },
) {
  const hash = hashAddress(cipher, email);
  await tx.update(blocks).set({ blocked_id: id }).where(eq(blocks.address_hash, hash));
  const [report] = await tx
    .update(reports)
    .set({ reported_id: id })
    .where(and(eq(reports.address_hash, hash), isNull(reports.resolved_at)))
    .returning();
  // The operator can act on it again.
  if (report) await enqueueJob(tx, 'mail_report', report.id);
}
