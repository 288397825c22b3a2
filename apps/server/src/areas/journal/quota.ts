import { QUOTAS, Refusal } from '@therapist-finder/contract';
import { eq, sql, sum } from 'drizzle-orm';

import { plainBytesOf } from '../../platform/cipher';
import type { Queryable } from '../../platform/database/database';
import { journalEntries, journalSizes } from './schema';

const { title, body } = journalEntries;

/** The size of an entry's text, as UTF-8. */
export const entryBytes = sql<number>`${plainBytesOf(title)} + ${plainBytesOf(body)}`;

async function countFromScratch(tx: Queryable, user_id: string): Promise<number> {
  const [total] = await tx
    .select({ bytes: sum(entryBytes).mapWith(Number) })
    .from(journalEntries)
    .where(eq(journalEntries.user_id, user_id));
  await tx.insert(journalSizes).values({ user_id, bytes: total!.bytes });
  return total!.bytes;
}

/** Call it after a write, in its transaction. A journal that is over the quota may still shrink. */
export async function recordGrowth(tx: Queryable, userId: string, growth: number): Promise<void> {
  if (growth === 0) return;
  const [size] = await tx
    .update(journalSizes)
    .set({ bytes: sql`${journalSizes.bytes} + ${growth}` })
    .where(eq(journalSizes.user_id, userId))
    .returning();
  const bytes = size?.bytes ?? (await countFromScratch(tx, userId));
  if (growth > 0 && bytes > QUOTAS.journalBytes) {
    throw new Refusal(
      'too_large',
      `Your journal is full: it holds ${QUOTAS.journalBytes / 1e6} MB of text. ` +
        'Delete or shorten some entries to make room.',
    );
  }
}
