import type { Profile } from '@therapist-finder/contract';
import { createContext, use } from 'react';

import type { Account } from '@/lib/account/account';

/** A context, not a store selector, so screens keep their account until they have unmounted. */
export const SignedInContext = createContext<{ account: Account; profile: Profile } | null>(null);

function useSignedIn() {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error('This screen needs a signed-in account.');
  return signedIn;
}

export const useAccount = () => useSignedIn().account;
export const useProfile = () => useSignedIn().profile;
