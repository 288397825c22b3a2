import type { Claim } from './sole-instance';

const NAME = 'therapist-finder-data';
// Long enough for the page that a reload replaces to close.
const RELOAD_WAIT_MS = 1000;
const TAKE_OVER_WAIT_MS = 10_000;

let held = false;

/** Resolves to whether the lock was granted. It is then held until the page closes. */
function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(NAME, options, (lock) => lock && new Promise<never>(() => resolve(true)))
      .catch(() => undefined)
      .then(() => resolve(false));
  });
}

/** A browser's database opens in one tab at a time, so tabs pass a lock between them. */
export async function claimDevice({ takeOver, beforeLettingGo }: Claim): Promise<boolean> {
  if (held) return true;
  if (!window.isSecureContext) {
    throw new Error('A browser keeps this app’s data only on an https address or on localhost.');
  }

  const otherTabs = new BroadcastChannel(NAME);
  if (takeOver) otherTabs.postMessage('let go');
  const waitMs = takeOver ? TAKE_OVER_WAIT_MS : RELOAD_WAIT_MS;
  // A free lock is taken with no time limit, which a slow start could use up by itself.
  held =
    (await requestLock({ ifAvailable: true })) ||
    (await requestLock({ signal: AbortSignal.timeout(waitMs) }));
  // Reloading frees the lock and the database files, and then shows that the app is open elsewhere.
  if (held) otherTabs.onmessage = () => void beforeLettingGo().finally(() => location.reload());
  else otherTabs.close();
  return held;
}
