import type { Claim } from './sole-instance';

const NAME = 'therapist-finder-data';
// Long enough for the page that a reload replaces to close.
const RELOAD_WAIT_MS = 1000;
const TAKE_OVER_WAIT_MS = 10_000;

let held = false;

/** A browser's database opens in one tab at a time, so tabs pass a lock between them. */
export async function claimDevice({ takeOver, beforeLettingGo }: Claim): Promise<boolean> {
  if (held) return true;
  if (!window.isSecureContext) {
    throw new Error('A browser keeps this app’s data only on an https address or on localhost.');
  }

  const otherTabs = new BroadcastChannel(NAME);
  const signal = AbortSignal.timeout(takeOver ? TAKE_OVER_WAIT_MS : RELOAD_WAIT_MS);
  const granted = new Promise<boolean>((resolve) => {
    const holdUntilPageCloses = () => new Promise<never>(() => resolve(true));
    navigator.locks.request(NAME, { signal }, holdUntilPageCloses).catch(() => resolve(false));
  });
  if (takeOver) otherTabs.postMessage('let go');

  held = await granted;
  // Reloading frees the lock and the database files, and then shows that the app is open elsewhere.
  if (held) otherTabs.onmessage = () => void beforeLettingGo().finally(() => location.reload());
  else otherTabs.close();
  return held;
}
