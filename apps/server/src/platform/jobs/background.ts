import type { Database } from '../database/database';
import { vacuumAndCheckpoint } from '../database/embedded/vacuum';
import { deleteExpiredHits } from '../limits/limits';
import type { Log } from '../log';
import { isRefusedAddress } from '../mail';
import type { WriteGuard } from '../write-guard';
import { claimJob, finishJob, postponeJob } from './queries';
import { createRepeatingTask } from './repeating-task';

type Handlers = Map<string, (subjectId: string) => Promise<void>>;

const POLL_MS = 1000;
const UPKEEP_MS = 600_000;
// The wait doubles up to ten minutes, so the last attempt comes after about three days.
const LONGEST_RETRY_MS = 600_000;
const MOST_ATTEMPTS = 450;

async function runJobs(db: Database, log: Log, handlers: Handlers, stopped: AbortSignal) {
  while (!stopped.aborted) {
    const job = await claimJob(db.owner, [...handlers.keys()]);
    if (!job) return;
    try {
      await handlers.get(job.kind)!(job.subject_id);
    } catch (error) {
      log.failure(`job ${job.kind}`, error);
      if (job.attempts < MOST_ATTEMPTS && !isRefusedAddress(error)) {
        return postponeJob(db.owner, job, Math.min(POLL_MS * 2 ** job.attempts, LONGEST_RETRY_MS));
      }
    }
    await finishJob(db.owner, job);
  }
}

/** Job queues and timed tasks. Every process runs all of them, and each job is taken by one. */
export function createBackground(db: Database, log: Log, writeGuard: WriteGuard) {
  const tasks = new Map<string, ReturnType<typeof createRepeatingTask>>();
  const queues = new Map<string, Handlers>();
  const upkeep: (() => Promise<unknown>)[] = [() => deleteExpiredHits(db.owner)];

  /** Runs a task repeatedly, the first time `intervalMs` after the server starts. */
  function every(
    name: string,
    intervalMs: number,
    task: (stopped: AbortSignal) => Promise<unknown>,
  ) {
    tasks.set(name, createRepeatingTask(name, intervalMs, log, task));
  }

  every('write guard', POLL_MS, writeGuard.check);
  every('upkeep', UPKEEP_MS, async () => {
    if (!writeGuard.isWritable()) return;
    for (const task of upkeep) await task();
    if (db.isEmbedded) await vacuumAndCheckpoint(db.owner);
  });

  return {
    every,

    /** Handles the jobs of one kind. A slow job delays only the others in its queue. */
    handle(queue: string, kind: string, handler: (subjectId: string) => Promise<void>): void {
      const handlers: Handlers = queues.get(queue) ?? new Map();
      queues.set(queue, handlers.set(kind, handler));
      every(queue, POLL_MS, (stopped) => runJobs(db, log, handlers, stopped));
    },

    /** Adds to the clean-up that runs every ten minutes. */
    addUpkeep: (task: () => Promise<unknown>) => void upkeep.push(task),

    /** Runs a queue or task without waiting for its timer. Never rejects. */
    runNow: (name: string) => tasks.get(name)!.runNow(),
    stop: (name: string) => tasks.get(name)!.stop(),

    startAll: () => tasks.forEach((task) => task.start()),
    stopAll: () => Promise.all([...tasks.values()].map((task) => task.stop())),
  };
}

export type Background = ReturnType<typeof createBackground>;
