import { Mutex } from 'async-mutex';

import type { Log } from '../log';

/** Runs `task` with `intervalMs` between runs. A run of failures is logged once. */
export function createRepeatingTask(
  name: string,
  intervalMs: number,
  log: Log,
  task: (stopped: AbortSignal) => Promise<unknown>,
) {
  const mutex = new Mutex();
  const stopping = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let isFailing = false;

  /** Runs it once more, after any run under way. Never rejects. */
  const runNow = () =>
    mutex.runExclusive(async () => {
      if (stopping.signal.aborted) return;
      try {
        await task(stopping.signal);
        isFailing = false;
      } catch (error) {
        if (!isFailing) log.failure(name, error);
        isFailing = true;
      }
    });

  function start(): void {
    if (!stopping.signal.aborted) timer = setTimeout(() => runNow().then(start), intervalMs);
  }

  return {
    runNow,
    start,
    stop() {
      stopping.abort();
      clearTimeout(timer);
      return runNow();
    },
  };
}
