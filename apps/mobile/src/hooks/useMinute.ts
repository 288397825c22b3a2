import { useSyncExternalStore } from 'react';

import { deviceConditions } from '@/lib/conditions/device-conditions';

const MINUTE_MS = 60_000;

function subscribe(onChange: () => void) {
  const timer = setInterval(onChange, MINUTE_MS / 4);
  const stopListening = deviceConditions.subscribe(onChange);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

/** The start of the current minute, so that "Today" and "2 hours ago" stay true on an open screen. */
export function useMinute(): number {
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}
