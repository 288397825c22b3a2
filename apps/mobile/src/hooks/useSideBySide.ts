import { useWindowDimensions } from 'react-native';

import { useSession } from '@/stores/session';

const NARROWEST = 900;

/** Whether a therapist's window has room for their clients and a thread at once. */
export function useSideBySide(): boolean {
  const isTherapist = useSession(
    (session) => session.status === 'signed-in' && session.account.role === 'therapist',
  );
  return useWindowDimensions().width >= NARROWEST && isTherapist;
}
