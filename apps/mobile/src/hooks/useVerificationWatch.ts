import { useEffect } from 'react';

import { refreshProfile } from '@/stores/profile';

import { useOnScreen } from './useOnScreen';

const LOOK_AGAIN_MS = 10_000;

/** The operator decides outside the app, possibly in plain SQL, so a screen has to keep looking. */
export function useVerificationWatch(enabled = true): void {
  const watching = useOnScreen() && enabled;
  useEffect(() => {
    if (!watching) return;
    void refreshProfile();
    const timer = setInterval(refreshProfile, LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [watching]);
}
