import { Refusal, type Profile, type ProfileEdits } from '@therapist-finder/contract';

import type { AccountService } from '@/lib/account/account';
import type { Api } from '@/lib/api/api';
import { onReturn } from '@/lib/conditions/conditions';
import { storedValue } from '@/lib/database/stored-value';

import { currentAccount, setSession, useSession } from './session';

/** The account that the device's data belongs to. It lets the app open offline. */
export const deviceOwner = storedValue<Profile>('profile');

let changesMade = 0;

async function adopt(profile: Profile): Promise<void> {
  const session = useSession.getState();
  if (session.status !== 'signed-in' || session.profile.id !== profile.id) return;
  if (JSON.stringify(profile) === JSON.stringify(session.profile)) return;
  setSession({ ...session, profile });
  await deviceOwner.write(session.account.db, profile);
}

/** Makes a call that changes the profile, and shows its result everywhere. */
export async function changeProfile(call: (api: Api) => Promise<Profile>): Promise<Profile> {
  const profile = await call(currentAccount().api);
  changesMade += 1;
  await adopt(profile);
  return profile;
}

export function updateProfile(edits: ProfileEdits): Promise<Profile> {
  return changeProfile((api) => api.updateMe({ body: edits }));
}

/** Picks up what the operator or another device changed. On failure the cached profile stands. */
export async function refreshProfile(): Promise<void> {
  const changesBefore = changesMade;
  try {
    const profile = await currentAccount().api.getMe();
    if (changesMade === changesBefore) await adopt(profile);
  } catch {}
}

export async function askForAnotherReview(): Promise<void> {
  try {
    await changeProfile((api) => api.resubmit());
  } catch (error) {
    // Already asked, by another device or by an attempt whose reply was lost.
    if (!(error instanceof Refusal && error.detail.code === 'wrong_state')) throw error;
    await refreshProfile();
  }
}

export const profileService: AccountService = {
  start({ conditions }) {
    queueMicrotask(refreshProfile);
    return onReturn(conditions, refreshProfile);
  },
};
