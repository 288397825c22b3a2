import { and, eq, inArray, lte, sql } from 'drizzle-orm';

import { fromNow, NOW } from '../database/columns';
import type { Queryable } from '../database/database';
import { jobs } from './schema';

export type Job = typeof jobs.$inferSelect;

/** After this long, a job whose process died is taken by another. */
const LEASE_MS = 120_000;

/** The kind of every job that sends an email begins with `mail_`. */
export const IS_EMAIL = sql`starts_with(${jobs.kind}, 'mail_')`;

export async function enqueueJob(tx: Queryable, kind: string, subjectId: string): Promise<void> {
  await tx.execute(sql`select enqueue_job(${kind}, ${subjectId})`);
}

export async function hasJob(tx: Queryable, kind: string, subjectId: string): Promise<boolean> {
  return (await tx.$count(jobs, and(eq(jobs.kind, kind), eq(jobs.subject_id, subjectId)))) > 0;
}

export async function claimJob(tx: Queryable, kinds: string[]): Promise<Job | undefined> {
  const next = tx
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(inArray(jobs.kind, kinds), lte(jobs.run_at, NOW)))
    .orderBy(jobs.run_at)
    .limit(1)
    .for('update', { skipLocked: true });
  const [job] = await tx
    .update(jobs)
    .set({ attempts: sql`${jobs.attempts} + 1`, run_at: fromNow(LEASE_MS) })
    .where(eq(jobs.id, next))
    .returning();
  return job;
}

export async function finishJob(tx: Queryable, { id }: Job): Promise<void> {
  await tx.delete(jobs).where(eq(jobs.id, id));
}

export async function postponeJob(tx: Queryable, { id }: Job, delayMs: number): Promise<void> {
  await tx
    .update(jobs)
    .set({ run_at: fromNow(delayMs) })
    .where(eq(jobs.id, id));
}
