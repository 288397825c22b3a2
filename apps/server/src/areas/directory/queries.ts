import {
  PAGE_LIMITS,
  type DirectoryQuery,
  type RouteReply,
  type Therapist,
} from '@therapist-finder/contract';
import { Mutex } from 'async-mutex';
import { and, eq, exists, gt, inArray, or, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';

import { involving } from '../connections/members';
import { connections } from '../connections/schema';
import type { Queryable } from '../../platform/database/database';
import { cursorOf, pageFrom } from '../../platform/http/cursor';
import { notFound } from '../../platform/http/refusals';
import { therapistDetailColumns } from '../profiles/queries';
import { profiles, therapistProfiles } from '../profiles/schema';
import { blockedWith, hasBlocked } from '../safety/queries';
import { Roster } from './roster';

const IS_LISTED = sql<boolean>`(${therapistProfiles.verification} = 'verified'
  and cardinality(${therapistProfiles.specialties}) > 0 and ${profiles.suspended_at} is null)`;
const WITH_PROFILE = eq(profiles.id, therapistProfiles.user_id);
const IDENTITY = { id: profiles.id, display_name: profiles.display_name };

const cursors = cursorOf(z.object({ overlap: z.int().min(0), name: z.string(), id: z.string() }));

function readTherapists(tx: Queryable, where: SQL | undefined): Promise<Therapist[]> {
  return tx
    .select({ ...IDENTITY, ...therapistDetailColumns })
    .from(therapistProfiles)
    .innerJoin(profiles, WITH_PROFILE)
    .where(where);
}

/** A listed therapist, or one who has left the directory but has a connection with the viewer. */
export async function readTherapist(tx: Queryable, viewerId: string, id: string) {
  const shared = tx
    .select({ id: connections.id })
    .from(connections)
    .where(and(eq(connections.therapist_id, id), involving(viewerId)));
  const [found] = await readTherapists(tx, and(eq(profiles.id, id), or(IS_LISTED, exists(shared))));
  if (!found) throw notFound('therapist');
  // It has to agree with the answer that a request would get, or the two would give a block away.
  return { ...found, accepting: found.accepting && !(await hasBlocked(tx, id, viewerId)) };
}

/** Searches a roster in memory, which every search first brings up to date with the database. */
export function createDirectory(tx: Queryable) {
  const roster = new Roster();
  const turns = new Mutex();
  let knownRevision = 0;

  async function catchUp(): Promise<void> {
    const { revision, specialties, languages, format, accepting } = therapistProfiles;
    const changed = await tx
      .select({ ...IDENTITY, specialties, languages, format, accepting, revision, IS_LISTED })
      .from(therapistProfiles)
      .innerJoin(profiles, WITH_PROFILE)
      .where(gt(revision, knownRevision))
      .orderBy(revision);
    if (changed.length === 0) return;
    roster.update(
      changed.map(({ id }) => id),
      changed.filter((row) => row.IS_LISTED),
    );
    knownRevision = changed.at(-1)!.revision;
  }

  async function search(
    viewerId: string,
    query: DirectoryQuery,
  ): Promise<RouteReply<'listTherapists'>> {
    const after = cursors.read(query.cursor);
    const [hidden] = await Promise.all([blockedWith(tx, viewerId), turns.runExclusive(catchUp)]);
    const places = roster.search(query, { count: PAGE_LIMITS.therapists + 1, after, hidden });
    if (places.length === 0) return { items: [], next: null };

    const ids = places.map(({ id }) => id);
    const rows = await readTherapists(tx, and(inArray(profiles.id, ids), IS_LISTED));
    const byId = new Map(rows.map((row) => [row.id, row]));
    // A deleted account leaves no revision behind, so this is where the roster learns of it.
    if (rows.length < ids.length) {
      await turns.runExclusive(() => dropUnlisted(ids.filter((id) => !byId.has(id))));
      return search(viewerId, query);
    }
    const { items, next } = pageFrom(places, PAGE_LIMITS.therapists, cursors.write);
    return { items: items.map(({ id }) => byId.get(id)!), next };
  }

  async function dropUnlisted(ids: string[]): Promise<void> {
    roster.update(ids, await readTherapists(tx, and(inArray(profiles.id, ids), IS_LISTED)));
  }

  return { search, catchUp: () => turns.runExclusive(catchUp) };
}
