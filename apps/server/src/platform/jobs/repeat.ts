import { Mutex } from 'async-mutex';

import type { Log } from '../log';

export interface Routine {
  /** Runs it once more, after any run under way. Never rejects. */
  runNow(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

/** Runs `task` again and again, resting in between. A run of failures is logged once. */
export function repeat(
  name: string,
  restMs: number,
  log: Log,
  task: (stopped: AbortSignal) => Promise<unknown>,
): Routine {
  const turns = new Mutex();
  const stopping = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let isFailing = false;

  const runNow = () =>
    turns.runExclusive(async () => {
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
    if (!stopping.signal.aborted) timer = setTimeout(() => runNow().then(start), restMs);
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
