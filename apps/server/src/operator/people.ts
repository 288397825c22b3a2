import {
  emailSchema,
  isListed,
  lineOfText,
  missingForReview,
  TEXT_LIMITS,
} from '@therapist-finder/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { sessions } from '../areas/auth/schema';
import { endConnectionsOf } from '../areas/connections/lifecycle';
import { connections } from '../areas/connections/schema';
import { NOW } from '../platform/database/columns';
import type { Queryable } from '../platform/database/database';
import { OperatorError } from '../platform/operator-error';
import { findAccount, lockProfile, readProfile, updateTherapist } from '../areas/profiles/queries';
import { profiles, therapistProfiles } from '../areas/profiles/schema';
import { parseArgument, type Command } from '../platform/commands/command';
import { counted, formatRecords } from '../platform/commands/terminal';

const reasonSchema = lineOfText(TEXT_LIMITS.profileEssay).min(1, 'Say why, for the therapist.');

async function accountAt(tx: Queryable, typed: string) {
  const email = parseArgument('EMAIL', emailSchema, typed);
  const account = await findAccount(tx, email);
  if (!account) throw new OperatorError(`No account has the address ${email}.`);
  return account;
}

async function therapistAt(tx: Queryable, typed: string) {
  const account = await accountAt(tx, typed);
  const { therapist, display_name, email, id } = await lockProfile(tx, account.id);
  if (!therapist) throw new OperatorError(`${email} is a client, not a therapist.`);
  return { ...therapist, display_name, email, id, isSuspended: account.suspended_at !== null };
}

export const pendingCommand: Command = {
  usage: '',
  summary: 'List the therapists who are waiting for review',
  takes: [0, 0],
  async run({ db, print }) {
    const { title, credentials, licence_region, verification, user_id } = therapistProfiles;
    const waiting = await db.owner
      .select({
        email: profiles.email,
        name: profiles.display_name,
        title,
        credentials,
        licence_region,
        joined: profiles.created_at,
        // Made before a change of credentials. None can be accepted until the operator decides.
        requests: db.owner.$count(
          connections,
          and(eq(connections.therapist_id, user_id), eq(connections.status, 'pending')),
        ),
      })
      .from(therapistProfiles)
      .innerJoin(profiles, eq(profiles.id, user_id))
      .where(and(eq(verification, 'pending'), isNull(profiles.suspended_at)))
      .orderBy(sql`awaits_review(${therapistProfiles}) desc`, profiles.created_at);
    const records = waiting.map(({ requests, ...row }) => {
      const { email, name } = row;
      const missing = missingForReview(row).join(', ');
      return {
        ...(missing ? { email, name, incomplete: `no ${missing} yet` } : row),
        ...(requests > 0 && { waiting: `${counted(requests, 'client')}, until you decide` }),
      };
    });
    if (records.length > 0) print(`${formatRecords(records)}\n`);
    print(`${counted(records.length, 'therapist')} pending`);
  },
};

export const verifyCommand: Command = {
  usage: 'EMAIL',
  summary: 'Confirm a therapist’s credentials, which lists them in Find',
  takes: [1, 1],
  async run({ db, print }, address) {
    const therapist = await db.transaction(async (tx) => {
      const found = await therapistAt(tx, address);
      await updateTherapist(tx, found.id, { verification: 'verified' });
      return found;
    });
    // Shown again, since the therapist may have edited them after the operator last looked.
    const { display_name: name, title, credentials, licence_region } = therapist;
    print(`Verified ${therapist.email} as:\n`);
    print(formatRecords([{ name, title, credentials, licence_region }]));
    const missing = missingForReview(therapist).join(', ');
    if (missing) print(`\nFilling in ${missing} will return them to pending.`);
    if (therapist.specialties.length === 0)
      print('\nThey appear in Find once they add a specialty.');
    if (therapist.isSuspended) print('\nThey are suspended, so they do not appear in Find.');
  },
};

export const rejectCommand: Command = {
  usage: 'EMAIL REASON',
  summary: 'Refuse or delist a therapist, who is told why and can resubmit',
  takes: [2, Infinity],
  async run({ db, print }, address, ...words) {
    const rejection_reason = parseArgument('REASON', reasonSchema, words.join(' '));
    const email = await db.transaction(async (tx) => {
      const found = await therapistAt(tx, address);
      await updateTherapist(tx, found.id, { verification: 'rejected', rejection_reason });
      return found.email;
    });
    print(`Rejected ${email}. Requests to them have ended, and their active chats go on.`);
  },
};

export const suspendCommand: Command = {
  usage: 'EMAIL',
  summary: 'End a person’s connections and stop them signing in',
  takes: [1, 1],
  async run({ db, print }, address) {
    const { id, email } = await accountAt(db.owner, address);
    await db.transaction(async (tx) => {
      await endConnectionsOf(tx, id);
      await tx.update(profiles).set({ suspended_at: NOW }).where(eq(profiles.id, id));
    });
    print(`Suspended ${email}.`);
  },
};

export const reinstateCommand: Command = {
  usage: 'EMAIL',
  summary: 'Lift a suspension',
  takes: [1, 1],
  async run({ db, print }, address) {
    const { id, email, suspended_at } = await accountAt(db.owner, address);
    if (!suspended_at) throw new OperatorError(`${email} is not suspended.`);
    await db.transaction(async (tx) => {
      await tx.update(profiles).set({ suspended_at: null }).where(eq(profiles.id, id));
      // A suspended person could not sign out, so their old tokens must not come back to life.
      await tx.delete(sessions).where(eq(sessions.user_id, id));
    });
    print(`${email} can sign in again.`);
    const { therapist } = await readProfile(db.owner, id);
    if (therapist && isListed(therapist))
      print('They are back in Find. To delist them, use reject.');
  },
};
