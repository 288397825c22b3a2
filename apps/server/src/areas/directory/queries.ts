import { and, eq, exists, isNotNull, notInArray, or } from 'drizzle-orm';

import type { Queryable } from '../../platform/database/database';
import { notFound } from '../../platform/http/refusals';
import { involving } from '../connections/members';
import { connections } from '../connections/schema';
import { therapistDetailColumns } from '../profiles/queries';
import { profiles, therapistProfiles } from '../profiles/schema';
import { hasBlocked } from '../safety/queries';
import { blocks } from '../safety/schema';
import { listings } from './schema';

export const THERAPIST = {
  id: profiles.id,
  display_name: profiles.display_name,
  ...therapistDetailColumns,
};

/** A condition on `listings`: neither the therapist nor the viewer has blocked the other. */
export function isShownTo(tx: Queryable, viewerId: string) {
  const blockedBy = tx
    .select({ id: blocks.blocker_id })
    .from(blocks)
    .where(eq(blocks.blocked_id, viewerId));
  const blocked = tx
    .select({ id: blocks.blocked_id })
    .from(blocks)
    // One null, from a deleted account, would make "not in" match nobody.
    .where(and(eq(blocks.blocker_id, viewerId), isNotNull(blocks.blocked_id)));
  // Read once. With "not exists", PostgreSQL looks for a block for each listing.
  return notInArray(listings.user_id, blocked.unionAll(blockedBy));
}

/** A listed therapist, or one who has left the directory but has a connection with the viewer. */
export async function readTherapist(tx: Queryable, viewerId: string, id: string) {
  const shared = tx
    .select({ id: connections.id })
    .from(connections)
    .where(and(eq(connections.therapist_id, id), involving(viewerId)));
  const [found] = await tx
    .select(THERAPIST)
    .from(therapistProfiles)
    .innerJoin(profiles, eq(profiles.id, therapistProfiles.user_id))
    .where(and(eq(profiles.id, id), or(THERAPIST.listed, exists(shared))));
  if (!found) throw notFound('therapist');
  // It has to agree with the answer that a request would get, or the two would give a block away.
  return { ...found, accepting: found.accepting && !(await hasBlocked(tx, id, viewerId)) };
}
