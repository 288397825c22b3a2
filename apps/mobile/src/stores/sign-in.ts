import { Refusal, type NewAccount } from '@therapist-finder/contract';

import { deviceLabel } from '@/lib/account/device-label';
import { revokeToken } from '@/lib/account/revoke-token';
import { askForCode } from '@/lib/account/sent-code';
import { connectApi } from '@/lib/backend';

import { deviceDatabase, signIn, wouldEraseOthersWork } from './session-lifecycle';
import { clearSignInProgress, saveSignInProgress, useSignInProgress } from './sign-in-progress';

export async function requestCode(email: string): Promise<void> {
  const sent = await askForCode(connectApi(), email);
  await saveSignInProgress(deviceDatabase(), { email, sent });
}

export async function verify(attempt: { code: string } & Partial<NewAccount>): Promise<void> {
  const { email } = useSignInProgress.getState();
  const body = { email, ...attempt, device_label: deviceLabel() };
  const session = await connectApi().signIn({ body });
  if (!(await wouldEraseOthersWork(session))) return signIn(session);
  await clearSignInProgress(deviceDatabase());
  useSignInProgress.setState({ heldSession: session });
}

export async function submitCode(code: string): Promise<'accepted' | 'new-address'> {
  try {
    await verify({ code });
    return 'accepted';
  } catch (error) {
    if (!(error instanceof Refusal && error.detail.fields?.role)) throw error;
    useSignInProgress.setState({ code });
    return 'new-address';
  }
}

export function abandonHeldSession(): void {
  const { heldSession } = useSignInProgress.getState();
  if (!heldSession) return;
  useSignInProgress.setState({ heldSession: undefined });
  void revokeToken(heldSession.token);
}
