// Android fires no JavaScript timer while the app is in the background, but it does deliver an
// audio player's status events. Each of those runs the timers here that are overdue.

const waiting = new Set<{ dueAt: number; fire(): void }>();

/** Like `setTimeout`, and also works behind a locked screen while audio plays. Returns `cancel`. */
export function startTimer(callback: () => void, ms: number): () => void {
  const timer = { dueAt: Date.now() + ms, fire };
  const timeout = setTimeout(fire, ms);
  waiting.add(timer);

  function cancel() {
    clearTimeout(timeout);
    waiting.delete(timer);
  }
  function fire() {
    cancel();
    callback();
  }
  return cancel;
}

export function runOverdueTimers(): void {
  for (const timer of [...waiting]) {
    if (timer.dueAt <= Date.now() && waiting.has(timer)) timer.fire();
  }
}
