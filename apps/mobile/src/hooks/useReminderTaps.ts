import { useEffect } from 'react';

import { onReminderTapped } from '@/lib/reminder/daily-reminder';

import { useOpenTab } from './useOpenTab';

/** Takes a tap on the daily reminder to today's mood. */
export function useReminderTaps(): void {
  const openTab = useOpenTab();
  useEffect(() => onReminderTapped(() => openTab('Mood')), [openTab]);
}
