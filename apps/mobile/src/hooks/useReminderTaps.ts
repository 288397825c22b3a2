import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { onReminderTapped } from '@/lib/reminder/daily-reminder';

/** Takes a tap on the daily reminder to today's mood. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  useEffect(
    () => onReminderTapped(() => navigation.navigate('Tabs', { screen: 'Mood' }, { pop: true })),
    [navigation],
  );
}
