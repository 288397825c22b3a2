import { canTransition } from '@therapist-finder/contract';
import { and, eq, inArray } from 'drizzle-orm';

import { changeStatus, IS_OPEN } from '../connections/lifecycle';
import type { Member } from '../connections/members';
import { connections } from '../connections/schema';
import type { Queryable } from '../../platform/database/database';
import { blocks } from './schema';

export function between(...pair: [string, string]) {
  return and(inArray(connections.client_id, pair), inArray(connections.therapist_id, pair));
}

/** Returns the id of the connection that it closed, if one was open. */
export async function addBlock(tx: Queryable, blocker: Member, blocked_id: string) {
  await tx
    .insert(blocks)
    .values({ blocker_id: blocker.id, peer_id: blocked_id, blocked_id })
    .onConflictDoNothing();
  const [open] = await tx
    .select()
    .from(connections)
    .where(and(between(blocker.id, blocked_id), IS_OPEN))
    .for('no key update');
  if (open) {
    // To the other side it looks like any other ending, or any other declined request.
    const status = canTransition(open.status, 'ended', blocker.role) ? 'ended' : 'declined';
    await changeStatus(tx, blocker, open, status);
  }
  return open?.id;
}

export async function removeBlock(tx: Queryable, blockerId: string, peerId: string) {
  await tx.delete(blocks).where(and(eq(blocks.blocker_id, blockerId), eq(blocks.peer_id, peerId)));
}
