import { and, eq, or } from 'drizzle-orm';

import type { Queryable } from '../../platform/database/database';
import { blocks } from './schema';

export const blockBy = (blockerId: string, blockedId: string) =>
  and(eq(blocks.blocker_id, blockerId), eq(blocks.blocked_id, blockedId));

export async function hasBlocked(tx: Queryable, blockerId: string, blockedId: string) {
  return (await tx.$count(blocks, blockBy(blockerId, blockedId))) > 0;
}

export async function blockBetween(tx: Queryable, one: string, other: string): Promise<boolean> {
  return (await tx.$count(blocks, or(blockBy(one, other), blockBy(other, one)))) > 0;
}

/** Everyone whom the person has blocked, or who has blocked them. */
export async function blockedWith(tx: Queryable, userId: string): Promise<Set<string>> {
  const rows = await tx
    .select()
    .from(blocks)
    .where(or(eq(blocks.blocker_id, userId), eq(blocks.blocked_id, userId)));
  return new Set(rows.map((row) => (row.blocker_id === userId ? row.blocked_id : row.blocker_id)));
}
