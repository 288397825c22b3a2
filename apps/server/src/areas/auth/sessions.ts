import { createHash, randomBytes } from 'node:crypto';

import { Refusal, SIGN_IN_LIMITS, type Role } from '@therapist-finder/contract';
import { and, desc, eq, gte, lt, ne, sql } from 'drizzle-orm';

import type { Caller } from '../../platform/caller';
import { fromNow, NOW } from '../../platform/database/columns';
import { isOutage, type Queryable } from '../../platform/database/database';
import { profiles } from '../profiles/schema';
import { sessions } from './schema';

/** Use is recorded this often at most, to keep reads from becoming writes. */
const TOUCH_AFTER_MS = 3_600_000;

const OLDEST_LIVE_USE = fromNow(-SIGN_IN_LIMITS.tokenIdleMs);
const isLive = gte(sessions.last_used_at, OLDEST_LIVE_USE);
const hasTokenIn = (hashes: string[]) => sql`${sessions.token_hash} = any(${sql.param(hashes)})`;

const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

const signedOut = () => new Refusal('unauthorized', 'Sign in to continue.');
// Not a code of its own, which installed apps would fail to read as a sign-out.
const revoked = () =>
  new Refusal('unauthorized', 'This device was signed out from another one.', { erase: true });
export const deleted = () => new Refusal('account_deleted', 'This account has been deleted.');
export const suspended = () => new Refusal('account_suspended', 'This account is suspended.');

export async function startSession(tx: Queryable, userId: string, label?: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.insert(sessions).values({ token_hash: hashOf(token), user_id: userId, label });
  return token;
}

/** Returns whose it was, if anyone's. */
export async function endSession(tx: Queryable, tokenHash: string) {
  const [ended] = await tx.delete(sessions).where(eq(sessions.token_hash, tokenHash)).returning();
  return ended?.user_id;
}

export function listSessions(
  tx: Queryable,
  { id, tokenHash = '' }: { id: string; tokenHash?: string },
) {
  return tx
    .select({
      id: sessions.id,
      label: sql<string>`coalesce(${sessions.label}, 'Unknown device')`,
      created_at: sessions.created_at,
      last_used_at: sessions.last_used_at,
      current: sql<boolean>`${sessions.token_hash} = ${tokenHash}`,
    })
    .from(sessions)
    .where(and(eq(sessions.user_id, id), isLive))
    .orderBy(desc(sessions.last_used_at));
}

/** Revokes the session with this id, or all but the caller's. Returns their tokens' hashes. */
export async function revokeSessions(tx: Queryable, caller: Caller, id?: string) {
  const which = id ? eq(sessions.id, id) : ne(sessions.token_hash, caller.tokenHash);
  const rows = await tx
    .update(sessions)
    .set({ user_id: null, revoked: true, label: null })
    .where(and(eq(sessions.user_id, caller.id), which))
    .returning({ tokenHash: sessions.token_hash });
  return rows.map(({ tokenHash }) => tokenHash);
}

export async function forgetDeviceLabels(tx: Queryable, userId: string): Promise<void> {
  await tx.update(sessions).set({ label: null }).where(eq(sessions.user_id, userId));
}

export async function findExpired(tx: Queryable, tokenHashes: string[]): Promise<Set<string>> {
  const rows = await tx
    .select({ tokenHash: sessions.token_hash })
    .from(sessions)
    .where(and(lt(sessions.last_used_at, OLDEST_LIVE_USE), hasTokenIn(tokenHashes)));
  return new Set(rows.map(({ tokenHash }) => tokenHash));
}

export async function recordUse(tx: Queryable, tokenHashes: string[]): Promise<void> {
  const isDue = lt(sessions.last_used_at, fromNow(-TOUCH_AFTER_MS));
  await tx
    .update(sessions)
    .set({ last_used_at: NOW })
    .where(and(hasTokenIn(tokenHashes), isLive, isDue));
}

export async function authenticate(tx: Queryable, token: unknown): Promise<Caller> {
  if (typeof token !== 'string') throw signedOut();
  const tokenHash = hashOf(token);
  const [session] = await tx
    .select({
      lastUsedAt: sessions.last_used_at,
      isRevoked: sessions.revoked,
      user: { id: profiles.id, role: profiles.role, suspendedAt: profiles.suspended_at },
    })
    .from(sessions)
    .leftJoin(profiles, eq(profiles.id, sessions.user_id))
    .where(eq(sessions.token_hash, tokenHash));

  if (!session) throw signedOut();
  if (session.isRevoked) throw revoked();
  if (!session.user) throw deleted();
  const idleMs = Date.now() - Date.parse(session.lastUsedAt);
  if (idleMs > SIGN_IN_LIMITS.tokenIdleMs) throw signedOut();
  if (session.user.suspendedAt) throw suspended();
  // A database that cannot write can still be read from. The next request tries again.
  if (idleMs > TOUCH_AFTER_MS) {
    await recordUse(tx, [tokenHash]).catch((error: unknown) => {
      if (!isOutage(error)) throw error;
    });
  }
  return { id: session.user.id, role: session.user.role, tokenHash };
}

export function requireRole({ role }: Caller, needed: Role): void {
  if (role !== needed) throw new Refusal('wrong_role', `Only a ${needed} can do this.`);
}
