import { useEffect, useState } from 'react';

import { localDay } from '@/lib/dates';

import { useForeground } from './useConditions';

const CHECK_EVERY_MS = 10_000;

/** The local date. It follows midnight, and a change of clock or time zone. */
export function useToday(): string {
  const [today, setToday] = useState(() => localDay(new Date()));
  const isForeground = useForeground();

  useEffect(() => {
    if (!isForeground) return;
    const check = () => setToday(localDay(new Date()));
    const timer = setInterval(check, CHECK_EVERY_MS);
    check();
    return () => clearInterval(timer);
  }, [isForeground]);

  return today;
}
