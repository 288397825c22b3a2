import {
  changedCredentials,
  credentialsOf,
  Refusal,
  type NewAccount,
  type Profile,
  type ProfileEdits,
} from '@therapist-finder/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import { deleted } from '../auth/sessions';
import type { Queryable } from '../../platform/database/database';
import { serverState } from '../../platform/store/schema';
import { profiles, therapistProfiles } from './schema';

const { user_id, rejection_reason, ...details } = getTableColumns(therapistProfiles);
const { suspended_at, ...account } = getTableColumns(profiles);

/** What anyone who can see a therapist sees. */
export const therapistDetailColumns = {
  ...details,
  listed: sql<boolean>`is_listed(${user_id})`,
  // By the end of that day in UTC, it has begun in every time zone.
  away_until: sql<string | null>`case when ${details.away_until} >= (now() at time zone 'utc')::date
    then to_char(${details.away_until}, 'YYYY-MM-DD') end`,
};

export const ownDetailColumns = {
  ...therapistDetailColumns,
  rejection_reason,
  missing_for_review: sql<string[]>`missing_for_review(${therapistProfiles})`,
};

export async function findAccount(tx: Queryable, email: string) {
  const [found] = await tx.select().from(profiles).where(eq(profiles.email, email));
  return found;
}

export async function createAccount(tx: Queryable, email: string, chosen: NewAccount) {
  const id = crypto.randomUUID();
  await tx.insert(profiles).values({ id, email, ...chosen });
  if (chosen.role === 'therapist') await tx.insert(therapistProfiles).values({ user_id: id });
  return id;
}

/** A person's own profile. It holds their email, which only the owner's role can read. */
export async function findProfile(tx: Queryable, id: string): Promise<Profile | undefined> {
  const [profile] = await tx
    .select({ ...account, epoch: serverState.epoch, therapist: ownDetailColumns })
    .from(profiles)
    .crossJoin(serverState)
    .leftJoin(therapistProfiles, eq(user_id, profiles.id))
    .where(eq(profiles.id, id));
  if (!profile) return undefined;
  return { ...profile, reminder_time: profile.reminder_time?.slice(0, 'HH:MM'.length) ?? null };
}

export async function readProfile(tx: Queryable, id: string): Promise<Profile> {
  const profile = await findProfile(tx, id);
  if (!profile) throw deleted();
  return profile;
}

/** Reads a profile and locks it, so that an edit and a review cannot overlap. */
export async function lockProfile(tx: Queryable, id: string): Promise<Profile> {
  await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.id, id))
    .for('no key update');
  await tx.select({ user_id }).from(therapistProfiles).where(eq(user_id, id)).for('no key update');
  return readProfile(tx, id);
}

export async function updateTherapist(
  tx: Queryable,
  id: string,
  changes: Partial<typeof therapistProfiles.$inferInsert>,
): Promise<void> {
  await tx.update(therapistProfiles).set(changes).where(eq(user_id, id));
}

/** Call it in a transaction, which a refusal undoes. */
export async function editProfile(tx: Queryable, id: string, edits: ProfileEdits) {
  const { therapist = {}, keep_verification, ...own } = edits;
  const before = await lockProfile(tx, id);
  if (Object.keys(own).length > 0) await tx.update(profiles).set(own).where(eq(profiles.id, id));
  if (Object.keys(therapist).length > 0) await updateTherapist(tx, id, therapist);
  const after = await readProfile(tx, id);
  if (!before.therapist || !after.therapist) return after;

  // An incomplete application is announced to nobody, so it would wait for ever.
  const wasMissing = before.therapist.missing_for_review;
  const emptied = after.therapist.missing_for_review.filter((name) => !wasMissing.includes(name));
  if (emptied.length > 0) {
    const problem = 'A review needs this. You can change it, but not leave it empty.';
    throw Refusal.ofFields(
      Object.fromEntries(emptied.map((name) => [`therapist.${name}`, problem])),
    );
  }

  const changed = changedCredentials(
    credentialsOf(before.display_name, before.therapist),
    credentialsOf(after.display_name, after.therapist),
  );
  if (changed.length === 0 || before.therapist.verification !== 'verified') return after;
  if (keep_verification) throw new Refusal('needs_review', 'This change needs a new review.');
  await updateTherapist(tx, id, { verification: 'pending' });
  return readProfile(tx, id);
}

export async function resubmit(tx: Queryable, id: string): Promise<Profile> {
  const { therapist } = await lockProfile(tx, id);
  if (therapist?.verification !== 'rejected') {
    throw new Refusal('wrong_state', `Your profile is already ${therapist?.verification}.`);
  }
  await updateTherapist(tx, id, { verification: 'pending' });
  return readProfile(tx, id);
}
