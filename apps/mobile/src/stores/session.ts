import type { Profile } from '@therapist-finder/contract';
import { create } from 'zustand';

import type { Account } from '@/lib/account/account';

type SessionState =
  | { status: 'starting' }
  | { status: 'open-elsewhere' }
  | { status: 'failed'; error: unknown }
  /** `notice` says why, when the person did not ask to leave. */
  | { status: 'signed-out'; notice?: string }
  | { status: 'signed-in'; account: Account; profile: Profile };

export const useSession = create<SessionState>(() => ({ status: 'starting' }));

export function setSession(state: SessionState): void {
  useSession.setState(state, true);
}

/** For actions that only a signed-in screen offers. */
export function currentAccount(): Account {
  const session = useSession.getState();
  if (session.status !== 'signed-in') throw new Error('Sign in first.');
  return session.account;
}
