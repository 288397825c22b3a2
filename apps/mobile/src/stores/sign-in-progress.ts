import type { Session } from '@therapist-finder/contract';
import { create } from 'zustand';

import type { SentCode } from '@/lib/account/sent-code';
import type { Queries } from '@/lib/database/device-database';
import { storedValue } from '@/lib/database/stored-value';

interface AwaitedCode {
  email: string;
  sent: SentCode;
}

interface SignInProgress {
  email: string;
  sent?: SentCode;
  /** The server took this code, and is waiting for a role and a name. */
  code: string;
  /** Signed in on the server, but waiting for leave to erase another account's unsent writing. */
  heldSession?: Session;
}

// On the device, since a phone may restart the app while its owner reads their mail.
const awaitedCode = storedValue<AwaitedCode>('awaited-code');

export const useSignInProgress = create<SignInProgress>(() => ({ email: '', code: '' }));

export async function saveSignInProgress(db: Queries, awaited: AwaitedCode): Promise<void> {
  await awaitedCode.write(db, awaited);
  useSignInProgress.setState(awaited);
}

export async function clearSignInProgress(db: Queries): Promise<void> {
  await awaitedCode.remove(db);
  useSignInProgress.setState({ heldSession: undefined });
}

/** Starts afresh, unless a code that was asked for can still be used. */
export async function loadSignInProgress(db: Queries): Promise<void> {
  const awaited = await awaitedCode.read(db);
  const isUsable = awaited && awaited.sent.expiresAt > Date.now();
  if (awaited && !isUsable) await clearSignInProgress(db);
  useSignInProgress.setState({ email: '', code: '', ...(isUsable && awaited) }, true);
}
