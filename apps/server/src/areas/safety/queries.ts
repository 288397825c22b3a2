import { DELETED_USER_NAME, type Block } from '@therapist-finder/contract';
import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../platform/database/database';
import { profiles } from '../profiles/schema';
import { blocks } from './schema';

export async function hasBlocked(tx: Queryable, blockerId: string, blockedId: string) {
  const isBlock = and(eq(blocks.blocker_id, blockerId), eq(blocks.blocked_id, blockedId));
  return (await tx.$count(blocks, isBlock)) > 0;
}

/** Newest first. It says nothing of any account that a blocked person has made since. */
export async function readBlocks(tx: Queryable, blockerId: string): Promise<Block[]> {
  const rows = await tx
    .select({ id: blocks.peer_id, name: profiles.display_name, created_at: blocks.created_at })
    .from(blocks)
    .leftJoin(profiles, eq(profiles.id, blocks.peer_id))
    .where(eq(blocks.blocker_id, blockerId))
    .orderBy(sql`${blocks.created_at} desc nulls last`, blocks.peer_id);
  return rows.map(({ id, name, created_at }) => ({
    id,
    display_name: name ?? DELETED_USER_NAME,
    deleted: name === null,
    created_at,
  }));
}
