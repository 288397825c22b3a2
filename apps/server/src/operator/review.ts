import { changedCredentials, credentialsOf, type Credentials } from '@therapist-finder/contract';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { connections } from '../areas/connections/schema';
import { ownDetailColumns, updateTherapist } from '../areas/profiles/queries';
import { profiles, reviews, therapistProfiles } from '../areas/profiles/schema';
import type { Command } from '../platform/commands/command';
import { counted, formatRecords } from '../platform/commands/terminal';
import type { Queryable } from '../platform/database/database';
import { OperatorError } from '../platform/operator-error';
import { therapistAt } from './people';

async function readApplications(tx: Queryable, where: SQL | undefined) {
  const rows = await tx
    .select({
      ...ownDetailColumns,
      person: profiles,
      shown: reviews.shown_credentials,
      lastRejection: reviews.last_rejection,
      // Made before a change of credentials. None can be accepted until the operator decides.
      requests: tx.$count(
        connections,
        and(eq(connections.therapist_id, profiles.id), eq(connections.status, 'pending')),
      ),
    })
    .from(therapistProfiles)
    .innerJoin(profiles, eq(profiles.id, therapistProfiles.user_id))
    .leftJoin(reviews, eq(reviews.user_id, profiles.id))
    .where(where)
    .orderBy(sql`awaits_review(${therapistProfiles}) desc`, profiles.created_at);
  return rows.map((row) => ({ ...row, current: credentialsOf(row.person.display_name, row) }));
}

type Application = Awaited<ReturnType<typeof readApplications>>[number];

/** Empty unless they differ from what the operator last saw. */
function describeChanges({ shown, current }: Application): string {
  const describe = (field: keyof Credentials) =>
    `${field} was ${JSON.stringify(shown?.[field])}, and is now ${JSON.stringify(current[field])}`;
  return shown ? changedCredentials(shown, current).map(describe).join('\n') : '';
}

const withoutBlanks = (record: object) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value));

function recordOf(application: Application, publicUrl?: string) {
  const { person, current, bio, photo_url, missing_for_review: missing, requests } = application;
  return withoutBlanks({
    email: person.email,
    ...current,
    incomplete: missing.length > 0 && `no ${missing.join(', ')} yet`,
    changed: describeChanges(application),
    rejected_before: application.lastRejection,
    bio,
    photo: photo_url && publicUrl ? new URL(photo_url, publicUrl).href : photo_url,
    joined: person.created_at,
    waiting: requests > 0 && `${counted(requests, 'client')}, until you decide`,
  });
}

async function recordAsShown(tx: Queryable, applications: Application[]): Promise<void> {
  const shown = Object.fromEntries(applications.map(({ person, current }) => [person.id, current]));
  await tx.execute(sql`
    insert into ${reviews} (user_id, shown_credentials)
    select id, value from jsonb_each(${JSON.stringify(shown)}) join ${profiles} on id = key::uuid
    on conflict (user_id) do update set shown_credentials = excluded.shown_credentials`);
}

export const pendingCommand: Command = {
  usage: '[EMAIL]',
  summary: 'List the therapists who are waiting for review, or show any one therapist',
  async run({ db, settings, print }, address?: string) {
    const applications = await readApplications(
      db.owner,
      address
        ? eq(profiles.id, (await therapistAt(db.owner, address)).id)
        : and(eq(therapistProfiles.verification, 'pending'), isNull(profiles.suspended_at)),
    );
    const records = applications.map((application) => recordOf(application, settings.publicUrl));
    if (records.length > 0) print(`${formatRecords(records)}\n`);
    print(
      address
        ? `They are ${applications[0]?.verification}.`
        : `${counted(records.length, 'therapist')} pending`,
    );
    await recordAsShown(db.owner, applications);
  },
};

export const verifyCommand: Command = {
  usage: 'EMAIL',
  summary: 'Confirm the credentials that "pending" showed, which lists a therapist in Find',
  async run({ db, print }, address) {
    const { person, current, specialties, missing_for_review } = await db.transaction(
      async (tx) => {
        const { id, email } = await therapistAt(tx, address);
        const application = (await readApplications(tx, eq(profiles.id, id)))[0]!;
        const changes = describeChanges(application);
        if (changes) {
          throw new OperatorError(
            `Not verified: these have changed since "pending" showed them.\n\n${changes}\n\n` +
              `Run "pending ${email}", check what it shows, and verify again.`,
          );
        }
        await updateTherapist(tx, id, { verification: 'verified' });
        return application;
      },
    );
    print(`Verified ${person.email} as:\n`);
    print(formatRecords([withoutBlanks(current)]));
    const missing = missing_for_review.join(', ');
    if (missing) print(`\nFilling in ${missing} will return them to pending.`);
    if (specialties.length === 0) print('\nThey appear in Find once they add a specialty.');
    if (person.suspended_at) print('\nThey are suspended, so they do not appear in Find.');
  },
};
