import { createHash, randomBytes } from 'node:crypto';

import { Refusal, SIGN_IN_LIMITS, type Role } from '@therapist-finder/contract';
import { eq } from 'drizzle-orm';

import type { Caller } from '../../platform/caller';
import { NOW } from '../../platform/database/columns';
import type { Queryable } from '../../platform/database/database';
import { profiles } from '../profiles/schema';
import { sessions } from './schema';

/** Use is recorded this often at most, to keep reads from becoming writes. */
const TOUCH_AFTER_MS = 3_600_000;

const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

const signedOut = () => new Refusal('unauthorized', 'Sign in to continue.');
export const deleted = () => new Refusal('account_deleted', 'This account has been deleted.');
export const suspended = () => new Refusal('account_suspended', 'This account is suspended.');

export async function startSession(tx: Queryable, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.insert(sessions).values({ token_hash: hashOf(token), user_id: userId });
  return token;
}

export async function endSession(tx: Queryable, { tokenHash }: Caller): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.token_hash, tokenHash));
}

export async function authenticate(tx: Queryable, token: unknown): Promise<Caller> {
  if (typeof token !== 'string') throw signedOut();
  const tokenHash = hashOf(token);
  const isThisSession = eq(sessions.token_hash, tokenHash);
  const [session] = await tx
    .select({
      lastUsedAt: sessions.last_used_at,
      user: { id: profiles.id, role: profiles.role, suspendedAt: profiles.suspended_at },
    })
    .from(sessions)
    .leftJoin(profiles, eq(profiles.id, sessions.user_id))
    .where(isThisSession);

  if (!session) throw signedOut();
  if (!session.user) throw deleted();
  const idleMs = Date.now() - Date.parse(session.lastUsedAt);
  if (idleMs > SIGN_IN_LIMITS.tokenIdleMs) throw signedOut();
  if (session.user.suspendedAt) throw suspended();
  if (idleMs > TOUCH_AFTER_MS) {
    await tx.update(sessions).set({ last_used_at: NOW }).where(isThisSession);
  }
  return { id: session.user.id, role: session.user.role, tokenHash };
}

export function requireRole({ role }: Caller, needed: Role): void {
  if (role !== needed) throw new Refusal('wrong_role', `Only a ${needed} can do this.`);
}
