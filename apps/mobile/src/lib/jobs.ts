import { isWorthRetrying } from './api/describe-error';
import { retryDelayMs } from './api/retry-delay';
import { reportIfBug } from './bugs';
import { startTimer } from './timers';

export interface JobContext {
  /** Once it aborts, nothing more is run. */
  signal: AbortSignal;
  /** How long to wait after this many failures in a row. */
  backoffMs?(failures: number): number;
}

/** Doubles from half a second to half a minute, spread so that devices don't return together. */
export function jitteredBackoff(failures: number): number {
  return Math.min(500 * 2 ** failures, 30_000) * (0.5 + Math.random() / 2);
}

/** Resolves after `ms`, or as soon as `signal` aborts. */
export function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const cancel = startTimer(end, ms);
    signal.addEventListener('abort', end);
    if (signal.aborted) end();
    function end() {
      cancel();
      signal.removeEventListener('abort', end);
      resolve();
    }
  });
}

/**
 * Work that brings something up to date. For each key it runs one at a time, and any number of
 * requests during a run cause one more. A failure is retried with backoff while `worthRetrying`,
 * but a programming error is logged instead.
 */
export function createJob(
  { signal, backoffMs = jitteredBackoff }: JobContext,
  run: (key: string) => Promise<unknown>,
  worthRetrying: () => boolean = () => true,
) {
  const running = new Map<string, Promise<void>>();
  const requested = new Set<string>();
  const failures = new Map<string, number>();

  async function retryLater(key: string, error: unknown) {
    const count = (failures.get(key) ?? 0) + 1;
    failures.set(key, count);
    if (reportIfBug(error) || !isWorthRetrying(error)) return;
    await pause(retryDelayMs(error, backoffMs(count)), signal);
    // A later run has succeeded, or has failed and is waiting in its turn.
    if (failures.get(key) === count && worthRetrying()) void request(key);
  }

  async function work(key: string) {
    // Lets `request` record this run first, and gathers the requests of one tick.
    await Promise.resolve();
    while (requested.delete(key) && !signal.aborted) {
      await run(key).then(
        () => failures.delete(key),
        (error: unknown) => void retryLater(key, error),
      );
    }
    running.delete(key);
  }

  /** Settles, never with an error, once a run that began after this call has ended. */
  function request(key = ''): Promise<void> {
    requested.add(key);
    if (!running.has(key)) running.set(key, work(key));
    return running.get(key)!;
  }

  return { request, idle: () => Promise.all(running.values()) };
}
