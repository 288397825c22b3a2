import {
  foldForSearch,
  idSchema,
  PAGE_LIMITS,
  type DirectoryFilters,
  type DirectoryQuery,
} from '@therapist-finder/contract';
import { and, arrayContains, arrayOverlaps, eq, exists, notExists, or, sql } from 'drizzle-orm';
import * as z from 'zod';

import type { Queryable } from '../../platform/database/database';
import { cursorOf, pageFrom } from '../../platform/http/cursor';
import { notFound } from '../../platform/http/refusals';
import { involving } from '../connections/members';
import { connections } from '../connections/schema';
import { therapistDetailColumns } from '../profiles/queries';
import { profiles, therapistProfiles } from '../profiles/schema';
import { hasBlocked } from '../safety/queries';
import { blocks } from '../safety/schema';
import { listings } from './schema';

const THERAPIST = {
  id: profiles.id,
  display_name: profiles.display_name,
  ...therapistDetailColumns,
};

const cursors = cursorOf(z.tuple([z.int32(), z.string().regex(/^[^\0]*$/), idSchema]));

/** A listed therapist, or one who has left the directory but has a connection with the viewer. */
export async function readTherapist(tx: Queryable, viewerId: string, id: string) {
  const listing = tx.select().from(listings).where(eq(listings.user_id, id));
  const shared = tx
    .select({ id: connections.id })
    .from(connections)
    .where(and(eq(connections.therapist_id, id), involving(viewerId)));
  const [found] = await tx
    .select(THERAPIST)
    .from(therapistProfiles)
    .innerJoin(profiles, eq(profiles.id, therapistProfiles.user_id))
    .where(and(eq(profiles.id, id), or(exists(listing), exists(shared))));
  if (!found) throw notFound('therapist');
  // It has to agree with the answer that a request would get, or the two would give a block away.
  return { ...found, accepting: found.accepting && !(await hasBlocked(tx, id, viewerId)) };
}

function matching({ specialty = [], language, format, accepting, q = '' }: DirectoryFilters) {
  const words = foldForSearch(q).split(' ').filter(Boolean);
  return and(
    specialty[0] && arrayOverlaps(listings.specialties, specialty.map(foldForSearch)),
    language && arrayContains(listings.languages, [foldForSearch(language)]),
    format && arrayContains(listings.format, [format]),
    accepting === undefined ? undefined : eq(listings.accepting, accepting),
    ...words.map((word) => sql`strpos(${listings.name}, ${word}) > 0`),
  );
}

/** Lowest first: those with the most of the wanted specialties. */
function rankFor({ specialty = [] }: DirectoryFilters) {
  const lacks = specialty.map(
    (name) => sql`(${foldForSearch(name)} <> all(${listings.specialties}))::int`,
  );
  return sql<number>`(${sql.join([sql`0::int`, ...lacks], sql` + `)})`;
}

export async function searchDirectory(tx: Queryable, viewerId: string, query: DirectoryQuery) {
  const after = cursors.read(query.cursor);
  const rank = rankFor(query);
  const block = (blocker: typeof listings.user_id | string, blocked: typeof blocker) =>
    tx
      .select()
      .from(blocks)
      .where(and(eq(blocks.blocker_id, blocker), eq(blocks.blocked_id, blocked)));

  const page = tx
    .select({ rank: rank.as('rank'), name: listings.name, user_id: listings.user_id })
    .from(listings)
    .where(
      and(
        matching(query),
        notExists(block(viewerId, listings.user_id)),
        notExists(block(listings.user_id, viewerId)),
        after && sql`(${rank}, ${listings.name}, ${listings.user_id}) > ${after}`,
      ),
    )
    .orderBy(({ rank, name, user_id }) => [rank, name, user_id])
    .limit(PAGE_LIMITS.therapists + 1)
    .as('page');
  const rows = await tx
    .select({ therapist: THERAPIST, rank: page.rank, name: page.name })
    .from(page)
    .innerJoin(therapistProfiles, eq(therapistProfiles.user_id, page.user_id))
    .innerJoin(profiles, eq(profiles.id, page.user_id))
    .orderBy(page.rank, page.name, page.user_id);

  const { items, next } = pageFrom(rows, PAGE_LIMITS.therapists, (last) =>
    cursors.write([last.rank, last.name, last.therapist.id]),
  );
  return { items: items.map(({ therapist }) => therapist), next };
}
