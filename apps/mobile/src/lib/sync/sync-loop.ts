import type { Account } from '../account/account';
import { hasReturned } from '../conditions/conditions';
import { createJob } from '../jobs';

const AFTER_EDIT_MS = 1500;

const backoffMs = (failures: number) => Math.min(1000 * 2 ** failures, 60_000);

export type SyncLoop = ReturnType<typeof startSyncLoop>;

/** Runs `round` at the start, after edits and when the person or the network comes or goes. */
export function startSyncLoop(
  { conditions, signal }: Pick<Account, 'conditions' | 'signal'>,
  round: () => Promise<void>,
  onSettled: (error: unknown) => void,
) {
  let afterEdit: ReturnType<typeof setTimeout> | undefined;
  let failure: unknown;

  async function attempt() {
    clearTimeout(afterEdit);
    afterEdit = undefined;
    if (!conditions.getState().online) return;
    failure = await round().then(
      () => undefined,
      (error: unknown) => error,
    );
    if (!signal.aborted) onSettled(failure);
    if (failure) throw failure;
  }

  const isForeground = () => conditions.getState().foreground;
  const job = createJob({ signal, backoffMs }, attempt, isForeground);
  const now = () => job.request();

  const stopListening = conditions.subscribe((current, before) => {
    // A phone may suspend the app before a waiting timer fires.
    const isLastChance = before.foreground && !current.foreground && (afterEdit || failure);
    if (isLastChance || hasReturned(current, before)) void now();
  });
  signal.addEventListener('abort', stopListening);
  void now();

  return {
    /** Syncs in a moment, so that a run of keystrokes makes one request. */
    soon: () => void (afterEdit ??= setTimeout(now, AFTER_EDIT_MS)),
    now,
  };
}
