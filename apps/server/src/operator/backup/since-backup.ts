import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';

import { deleteAccount } from '../../areas/account/deletion';
import { sessions, signInCodes } from '../../areas/auth/schema';
import { endConnectionsOf } from '../../areas/connections/lifecycle';
import type { Cipher } from '../../platform/cipher';
import type { Queryable } from '../../platform/database/database';
import { counted } from '../../platform/commands/terminal';
import { profiles } from '../../areas/profiles/schema';
import { addBlock } from '../../areas/safety/blocking';
import { blocks } from '../../areas/safety/schema';
import { deletedAccounts } from './schema';

/** What going back in time must not undo, read from the data that is about to be replaced. */
export async function readDecisions(tx: Queryable) {
  return {
    deletions: await tx.select().from(deletedAccounts),
    // These tell a deleted account's devices, and those that were revoked, to wipe themselves.
    deletedSessions: await tx.select().from(sessions).where(isNull(sessions.user_id)),
    suspensions: await tx
      .select({ id: profiles.id, suspended_at: profiles.suspended_at })
      .from(profiles)
      .where(isNotNull(profiles.suspended_at)),
    blocks: await tx.select().from(blocks),
  };
}

type Decisions = Awaited<ReturnType<typeof readDecisions>>;

async function deleteAgain(
  tx: Queryable,
  cipher: Cipher,
  { deletions, deletedSessions }: Decisions,
) {
  let count = 0;
  for (const { id } of deletions) {
    await tx.insert(deletedAccounts).values({ id }).onConflictDoNothing();
    if ((await tx.$count(profiles, eq(profiles.id, id))) === 0) continue;
    await deleteAccount(tx, cipher, id);
    count++;
  }
  for (const session of deletedSessions) {
    await tx
      .insert(sessions)
      .values(session)
      .onConflictDoUpdate({ target: sessions.token_hash, set: session });
  }
  return count;
}

async function suspendAgain(tx: Queryable, { suspensions }: Decisions) {
  let count = 0;
  for (const { id, suspended_at } of suspensions) {
    const isAtLarge = and(eq(profiles.id, id), isNull(profiles.suspended_at));
    if (!(await tx.update(profiles).set({ suspended_at }).where(isAtLarge)).rowCount) continue;
    await endConnectionsOf(tx, id);
    count++;
  }
  return count;
}

async function blockAgain(tx: Queryable, decisions: Decisions) {
  let count = 0;
  for (const block of decisions.blocks) {
    const { blocker_id, peer_id, blocked_id, address_hash } = block;
    const present = await tx
      .select()
      .from(profiles)
      .where(inArray(profiles.id, [blocker_id, peer_id, blocked_id ?? peer_id]));
    const account = (wanted: string | null) => present.find(({ id }) => id === wanted);
    const blocker = account(blocker_id);
    if (!blocker) continue;
    if (account(peer_id)) {
      if ((await addBlock(tx, blocker, peer_id)).isNew) count++;
    } else if (address_hash) {
      const kept = { ...block, blocked_id: account(blocked_id)?.id ?? null };
      count += (await tx.insert(blocks).values(kept).onConflictDoNothing()).rowCount!;
    }
  }
  return count;
}

/** Applies to the restored data those that it lacks, and says how many there were. */
export async function reapplyDecisions(
  tx: Queryable,
  cipher: Cipher,
  decisions: Decisions,
): Promise<string> {
  return [
    counted(await deleteAgain(tx, cipher, decisions), 'account deletion'),
    counted(await suspendAgain(tx, decisions), 'suspension'),
    counted(await blockAgain(tx, decisions), 'block'),
  ].join(', ');
}

/** The backup cannot know which tokens were revoked, or which codes used, after it was made. */
export async function signEveryoneOut(tx: Queryable): Promise<void> {
  await tx.delete(sessions).where(isNotNull(sessions.user_id));
  await tx.delete(signInCodes);
}
