import { isOpen } from '@therapist-finder/contract';
import { and, eq, isNotNull, isNull, notInArray } from 'drizzle-orm';

import { deleteAccount } from '../../areas/account/deletion';
import { sessions, signInCodes } from '../../areas/auth/schema';
import { endConnectionsOf, IS_OPEN } from '../../areas/connections/lifecycle';
import { connections } from '../../areas/connections/schema';
import { profiles, reviews, therapistProfiles } from '../../areas/profiles/schema';
import { addBlock } from '../../areas/safety/blocking';
import { inheritBlocksAndReports } from '../../areas/safety/rejoining';
import { blocks, reports } from '../../areas/safety/schema';
import type { Cipher } from '../../platform/cipher';
import { counted } from '../../platform/commands/terminal';
import type { Queryable } from '../../platform/database/database';
import { IS_EMAIL } from '../../platform/jobs/queries';
import { jobs } from '../../platform/jobs/schema';
import { deletedAccounts } from './schema';

// Going back in time must not put anyone back in touch with a person whom they left, blocked or
// reported, or back in Find. Where the two states disagree, the one that allows less stands.
// Each step returns how many changes it made.

/** Read from the data that is about to be replaced. */
export async function readDecisions(tx: Queryable) {
  return {
    accounts: await tx.select().from(profiles),
    therapists: await tx.select().from(therapistProfiles),
    reviews: await tx.select().from(reviews).where(isNotNull(reviews.last_rejection)),
    connections: await tx.select().from(connections),
    blocks: await tx.select().from(blocks),
    reports: await tx.select().from(reports),
    deletions: await tx.select().from(deletedAccounts),
    // These tell a revoked device, or a deleted account's, to erase its data.
    erasingSessions: await tx.select().from(sessions).where(isNull(sessions.user_id)),
  };
}

type Decisions = Awaited<ReturnType<typeof readDecisions>>;

async function readAccounts(tx: Queryable) {
  return new Map((await tx.select().from(profiles)).map((account) => [account.id, account]));
}

async function describeLosses(tx: Queryable, decisions: Decisions): Promise<string> {
  const rows = await tx.select({ id: connections.id, seq: connections.last_seq }).from(connections);
  const restored = new Map(rows.map(({ id, seq }) => [id, seq]));
  let [lostConnections, lostMessages] = [0, 0];
  for (const { id, last_seq } of decisions.connections) {
    if (!restored.has(id)) lostConnections++;
    lostMessages += Math.max(0, last_seq - (restored.get(id) ?? 0));
  }
  return `${counted(lostConnections, 'connection')} and ${counted(lostMessages, 'message')}`;
}

async function closeAgain(tx: Queryable, decisions: Decisions) {
  const rows = await tx.select({ id: connections.id }).from(connections).where(IS_OPEN);
  const open = new Set(rows.map(({ id }) => id));
  const closed = decisions.connections.filter((row) => open.has(row.id) && !isOpen(row));
  for (const row of closed) {
    const { status, accepted_at, ended_by, note, referral, note_unseen, updated_at } = row;
    await tx
      .update(connections)
      .set({ status, accepted_at, ended_by, note, referral, note_unseen, updated_at })
      .where(eq(connections.id, row.id));
  }
  return closed.length;
}

async function deleteAgain(tx: Queryable, cipher: Cipher, decisions: Decisions) {
  const restored = await readAccounts(tx);
  const back = decisions.deletions.filter(({ id }) => restored.has(id));
  for (const { id } of back) await deleteAccount(tx, cipher, id);
  for (const row of decisions.deletions) {
    await tx.insert(deletedAccounts).values(row).onConflictDoNothing();
  }
  for (const row of decisions.erasingSessions) {
    await tx
      .insert(sessions)
      .values(row)
      .onConflictDoUpdate({ target: sessions.token_hash, set: row });
  }
  return back.length;
}

/**
 * With the same id, their devices keep their data, and they cannot shed a suspension or a block by
 * joining again. Like every verification since the backup, a therapist's has to be repeated.
 */
async function keepNewAccounts(tx: Queryable, cipher: Cipher, decisions: Decisions) {
  const restored = await readAccounts(tx);
  const deleted = new Set((await tx.select().from(deletedAccounts)).map(({ id }) => id));
  let count = 0;
  for (const account of decisions.accounts) {
    if (restored.has(account.id) || deleted.has(account.id)) continue;
    const unsuspended = { ...account, suspended_at: null };
    if (!(await tx.insert(profiles).values(unsuspended).onConflictDoNothing()).rowCount) continue;
    const therapist = decisions.therapists.find(({ user_id }) => user_id === account.id);
    if (therapist) {
      await tx
        .insert(therapistProfiles)
        .values({ ...therapist, verification: 'pending', photo_url: null });
    }
    await inheritBlocksAndReports(tx, cipher, account);
    count++;
  }
  return count;
}

async function suspendAgain(tx: Queryable, { accounts }: Decisions) {
  let count = 0;
  for (const { id, suspended_at } of accounts) {
    if (!suspended_at) continue;
    const isUnsuspended = and(eq(profiles.id, id), isNull(profiles.suspended_at));
    if (!(await tx.update(profiles).set({ suspended_at }).where(isUnsuspended)).rowCount) continue;
    await endConnectionsOf(tx, id);
    count++;
  }
  return count;
}

/** A therapist who is pending may have been rejected and resubmitted, or changed credentials. */
async function delistAgain(tx: Queryable, decisions: Decisions) {
  let count = 0;
  for (const { user_id, verification, rejection_reason } of decisions.therapists) {
    if (verification === 'verified') continue;
    const allowsMore = notInArray(therapistProfiles.verification, [verification, 'rejected']);
    const { rowCount } = await tx
      .update(therapistProfiles)
      .set({ verification, rejection_reason })
      .where(and(eq(therapistProfiles.user_id, user_id), allowsMore));
    count += rowCount!;
  }
  const present = await readAccounts(tx);
  for (const { user_id, last_rejection } of decisions.reviews) {
    if (!present.has(user_id)) continue;
    await tx
      .insert(reviews)
      .values({ user_id, last_rejection })
      .onConflictDoUpdate({ target: reviews.user_id, set: { last_rejection } });
  }
  return count;
}

async function blockAgain(tx: Queryable, decisions: Decisions) {
  const present = await readAccounts(tx);
  let count = 0;
  for (const block of decisions.blocks) {
    const blocker = present.get(block.blocker_id);
    if (!blocker) continue;
    const blocked_id = present.get(block.blocked_id ?? '')?.id ?? null;
    const { rowCount } = await tx
      .insert(blocks)
      .values({ ...block, blocked_id })
      .onConflictDoNothing();
    count += rowCount!;
    // This closes any connection that the backup has between the two.
    if (rowCount && blocked_id === block.peer_id) await addBlock(tx, blocker, blocked_id);
  }
  return count;
}

async function reportAgain(tx: Queryable, decisions: Decisions) {
  const present = await readAccounts(tx);
  const ifPresent = (id: string | null) => (id && present.has(id) ? id : null);
  let count = 0;
  for (const report of decisions.reports) {
    const { id, reporter_id, reported_id, resolved_at } = report;
    const { rowCount } = await tx
      .insert(reports)
      .values({
        ...report,
        reporter_id: ifPresent(reporter_id),
        reported_id: ifPresent(reported_id),
      })
      .onConflictDoNothing();
    count += rowCount!;
    if (resolved_at) await tx.update(reports).set({ resolved_at }).where(eq(reports.id, id));
  }
  return count;
}

/** Applies to the restored data those that it lacks. Returns what to tell the operator. */
export async function reapplyDecisions(tx: Queryable, cipher: Cipher, decisions: Decisions) {
  const queued = (await tx.select().from(jobs)).map(({ id }) => id);
  const losses = await describeLosses(tx, decisions);
  const kept = [
    counted(await closeAgain(tx, decisions), 'ended or declined connection'),
    counted(await deleteAgain(tx, cipher, decisions), 'account deletion'),
    counted(await keepNewAccounts(tx, cipher, decisions), 'new account'),
    counted(await suspendAgain(tx, decisions), 'suspension'),
    counted(await delistAgain(tx, decisions), 'delisting'),
    counted(await blockAgain(tx, decisions), 'block'),
    counted(await reportAgain(tx, decisions), 'report'),
  ];
  // Everyone was emailed about these the first time.
  await tx.delete(jobs).where(and(IS_EMAIL, notInArray(jobs.id, queued)));
  return [
    `Kept from since then: ${kept.join(', ')}.`,
    `Lost from the server: ${losses}. Devices that have those messages keep them, marked.`,
    'Repeat any verify, reinstate or publish since then. "pending" lists the therapists to review.',
  ];
}

/** The backup cannot know which tokens were revoked, or which codes used, after it was made. */
export async function signEveryoneOut(tx: Queryable): Promise<void> {
  await tx.delete(sessions).where(isNotNull(sessions.user_id));
  await tx.delete(signInCodes);
}
