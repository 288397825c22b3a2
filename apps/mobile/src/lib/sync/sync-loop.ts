import { retryDelayMs } from '../api/retry-delay';
import { onReturn, type Conditions } from '../conditions/conditions';

const AFTER_EDIT_MS = 1500;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

export interface SyncLoop {
  /** Syncs in a moment, so that a run of keystrokes makes one request. */
  soon(): void;
  /** Resolves, and never rejects, once a round that began after this call has ended. */
  now(): Promise<void>;
  stop(): void;
}

/** Runs `round` at the start, after edits and when the person or the network comes or goes. */
export function startSyncLoop(
  conditions: Conditions,
  round: () => Promise<void>,
  onSettled: (error: unknown) => void,
): SyncLoop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest = Promise.resolve();
  let isQueued = false;
  let isStopped = false;
  let failures = 0;

  function schedule(delayMs: number) {
    if (!isStopped) timer ??= setTimeout(now, delayMs);
  }

  async function attempt() {
    isQueued = false;
    clearTimeout(timer);
    timer = undefined;
    if (isStopped || !conditions.getState().online) return;
    let failure: unknown;
    try {
      await round();
      failures = 0;
    } catch (error) {
      failure = error;
      const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      if (conditions.getState().foreground) schedule(retryDelayMs(error, backoffMs));
    }
    if (!isStopped) onSettled(failure);
  }

  function now() {
    if (!isQueued) latest = latest.then(attempt);
    isQueued = true;
    return latest;
  }

  const stopOnReturn = onReturn(conditions, now);
  // A phone may suspend the app before a waiting timer fires.
  const stopOnLeaving = conditions.subscribe(({ foreground }) => {
    if (!foreground && timer) void now();
  });
  void now();

  return {
    soon: () => schedule(AFTER_EDIT_MS),
    now,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      stopOnReturn();
      stopOnLeaving();
    },
  };
}
