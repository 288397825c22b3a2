import { Refusal, SHORTLIST_LIMIT } from '@therapist-finder/contract';
import { and, desc, eq } from 'drizzle-orm';

import { lockNames, type Queryable } from '../../platform/database/database';
import { profiles, therapistProfiles } from '../profiles/schema';
import { isShownTo, readTherapist, THERAPIST } from './queries';
import { listings, shortlists } from './schema';

/** Newest first. A therapist who leaves the directory stays saved, and shows again on returning. */
export function readShortlist(tx: Queryable, clientId: string) {
  return tx
    .select(THERAPIST)
    .from(shortlists)
    .innerJoin(listings, eq(listings.user_id, shortlists.therapist_id))
    .innerJoin(therapistProfiles, eq(therapistProfiles.user_id, listings.user_id))
    .innerJoin(profiles, eq(profiles.id, listings.user_id))
    .where(and(eq(shortlists.client_id, clientId), isShownTo(tx, clientId)))
    .orderBy(desc(shortlists.saved_at), shortlists.therapist_id);
}

export async function saveTherapist(tx: Queryable, client_id: string, therapist_id: string) {
  await readTherapist(tx, client_id, therapist_id);
  await lockNames(tx, `shortlist ${client_id}`);
  const others = (await readShortlist(tx, client_id)).filter(({ id }) => id !== therapist_id);
  if (others.length >= SHORTLIST_LIMIT) {
    const message = `You can save ${SHORTLIST_LIMIT} therapists. Remove one to make room.`;
    throw new Refusal('wrong_state', message);
  }
  await tx.insert(shortlists).values({ client_id, therapist_id }).onConflictDoNothing();
}

export async function unsaveTherapist(tx: Queryable, clientId: string, therapistId: string) {
  await tx
    .delete(shortlists)
    .where(and(eq(shortlists.client_id, clientId), eq(shortlists.therapist_id, therapistId)));
}

/** Everyone whom the client has saved, listed or not. */
export function exportShortlist(tx: Queryable, clientId: string) {
  return tx
    .select({ id: profiles.id, display_name: profiles.display_name, saved_at: shortlists.saved_at })
    .from(shortlists)
    .innerJoin(profiles, eq(profiles.id, shortlists.therapist_id))
    .where(eq(shortlists.client_id, clientId))
    .orderBy(shortlists.saved_at);
}
