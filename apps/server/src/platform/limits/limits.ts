import { Refusal } from '@therapist-finder/contract';
import { and, desc, eq, gt, lt } from 'drizzle-orm';

import { fromNow, msUntil, NOW } from '../database/columns';
import { lockNames, type Queryable } from '../database/database';
import type { Settings } from '../settings';
import type { Store } from '../store/store';
import { limitHits } from './schema';

export interface Limit {
  max: number;
  windowMs: number;
}

export function scaled({ max, windowMs }: Limit, { rateLimitScale }: Settings): Limit {
  return { max: Math.min(Math.ceil(max * rateLimitScale), 2 ** 48), windowMs };
}

const relative = new Intl.RelativeTimeFormat('en');

function inWords(seconds: number): string {
  if (seconds > 5400) return relative.format(Math.ceil(seconds / 3600), 'hour');
  if (seconds > 90) return relative.format(Math.ceil(seconds / 60), 'minute');
  return relative.format(seconds, 'second');
}

export function tooMany(wording: string, waitMs: number): Refusal {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new Refusal('rate_limited', `Too many ${wording}. Try again ${inWords(seconds)}.`, {
    retry_after: seconds,
  });
}

/**
 * Uses a limit that is counted in the database, and so holds across processes and restarts. Resolves
 * with the refusal if it is reached. Others wait on this limit until the transaction ends.
 */
export async function spendStoredLimit(tx: Queryable, wording: string, key: string, limit: Limit) {
  await lockNames(tx, key);
  const [blocking] = await tx
    .select({ waitMs: msUntil(limitHits.expires_at) })
    .from(limitHits)
    .where(and(eq(limitHits.key, key), gt(limitHits.expires_at, NOW)))
    .orderBy(desc(limitHits.expires_at))
    .offset(limit.max - 1)
    .limit(1);
  if (blocking) return tooMany(wording, blocking.waitMs);
  await tx.insert(limitHits).values({ key, expires_at: fromNow(limit.windowMs) });
  return undefined;
}

/** Gives the latest use back. */
export async function refundStoredLimit(tx: Queryable, key: string): Promise<void> {
  const latest = tx
    .select({ id: limitHits.id })
    .from(limitHits)
    .where(eq(limitHits.key, key))
    .orderBy(desc(limitHits.expires_at))
    .limit(1);
  await tx.delete(limitHits).where(eq(limitHits.id, latest));
}

/** A stored limit on what one person does. Changing its `key` resets everyone's count. */
export function createPersonalLimit(
  { cipher, settings }: Store & { settings: Settings },
  { key, wording }: { key: string; wording: string },
  limit: Limit,
) {
  return async (tx: Queryable, userId: string): Promise<void> => {
    const ownKey = cipher.keyedHash(key, userId);
    const refusal = await spendStoredLimit(tx, wording, ownKey, scaled(limit, settings));
    if (refusal) throw refusal;
  };
}

export async function deleteExpiredHits(tx: Queryable): Promise<void> {
  await tx.delete(limitHits).where(lt(limitHits.expires_at, NOW));
}

/** A limit that each process counts for itself, for what is too frequent to store. */
export function createMemoryLimit(wording: string, { max, windowMs }: Limit) {
  // Oldest first, since every window is equally long.
  const windows = new Map<string, { endsAt: number; used: number }>();
  return (key: string, cost = 1): void => {
    const now = Date.now();
    let window = windows.get(key);
    if (!window || window.endsAt <= now) {
      for (const [other, { endsAt }] of windows) {
        if (endsAt > now) break;
        windows.delete(other);
      }
      window = { endsAt: now + windowMs, used: 0 };
      windows.set(key, window);
    }
    if (window.used + cost > max) throw tooMany(wording, window.endsAt - now);
    window.used += cost;
  };
}
