import { Refusal, type NewAccount, type Session } from '@therapist-finder/contract';
import { create } from 'zustand';

import { connectApi } from '@/lib/backend';

import { signIn, wouldEraseOthersWork } from './session-lifecycle';

interface SignInProgress {
  email: string;
  codeSentAt: number;
  code: string;
  /** Kept so that an expired code doesn't cost what was typed. */
  newAccount?: NewAccount;
  /** Signed in on the server, but waiting for leave to erase another account's unsent writing. */
  heldSession?: Session;
}

export const useSignInProgress = create<SignInProgress>(() => ({
  email: '',
  codeSentAt: 0,
  code: '',
}));

export async function requestCode(email: string): Promise<void> {
  await connectApi().requestCode({ body: { email } });
  useSignInProgress.setState({ email, codeSentAt: Date.now() });
}

export async function finishSignIn(session: Session): Promise<void> {
  await signIn(session);
  useSignInProgress.setState(useSignInProgress.getInitialState(), true);
}

async function verify(newAccount?: NewAccount): Promise<void> {
  const { email, code } = useSignInProgress.getState();
  const session = await connectApi().signIn({ body: { email, code, ...newAccount } });
  if (await wouldEraseOthersWork(session)) useSignInProgress.setState({ heldSession: session });
  else await finishSignIn(session);
}

export async function submitCode(code: string): Promise<'accepted' | 'new-address'> {
  useSignInProgress.setState({ code });
  try {
    await verify();
    return 'accepted';
  } catch (error) {
    if (error instanceof Refusal && error.detail.fields?.role) return 'new-address';
    throw error;
  }
}

export function createAccount(newAccount: NewAccount): Promise<void> {
  useSignInProgress.setState({ newAccount });
  return verify(newAccount);
}

export function abandonHeldSession(): void {
  const { heldSession } = useSignInProgress.getState();
  if (!heldSession) return;
  useSignInProgress.setState({ heldSession: undefined });
  const api = connectApi({ token: heldSession.token, onRejected() {} });
  // If this fails, nobody holds the token and it expires.
  api.signOut().catch(() => undefined);
}
