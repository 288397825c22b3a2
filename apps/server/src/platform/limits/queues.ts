import { CONCURRENCY_LIMITS } from '@therapist-finder/contract';
import { Semaphore } from 'async-mutex';

import type { Settings } from '../settings';
import { tooMany } from './limits';

/** A queue for each key. `running` tasks go at once, and those past `total` are refused. */
export function createQueues(running: number, total = Infinity) {
  const queues = new Map<string, { semaphore: Semaphore; size: number }>();

  /** Resolves with the function that frees the place. Call that once. */
  async function acquire(key: string): Promise<() => void> {
    const queue = queues.get(key) ?? { semaphore: new Semaphore(running), size: 0 };
    if (queue.size >= total) throw tooMany('requests at once', 1000);
    queues.set(key, queue);
    queue.size++;
    const [, release] = await queue.semaphore.acquire();
    return () => {
      release();
      if (--queue.size === 0) queues.delete(key);
    };
  }

  return {
    acquire,
    async run<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
      const release = await acquire(key);
      try {
        return await task();
      } finally {
        release();
      }
    },
  };
}

/** The database serves in order of arrival, so a flood waits here, behind itself only. */
export function createRequestQueues({ rateLimitScale }: Settings) {
  const { running, inFlight, runningPerNetwork } = CONCURRENCY_LIMITS;
  const total = inFlight * Math.max(1, rateLimitScale);
  return {
    byPerson: createQueues(running, total),
    /** For checking a token, when the person is not yet known. */
    byToken: createQueues(running, total),
    /** These never refuse, since people share a network. */
    byNetwork: createQueues(runningPerNetwork),
  };
}

export type RequestQueues = ReturnType<typeof createRequestQueues>;
