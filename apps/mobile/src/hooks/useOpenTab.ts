import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabParams } from '@/constants/routes';

/** Goes to a tab, closing any screens that are over it. */
export function useOpenTab(): (tab: keyof TabParams) => void {
  const navigation = useNavigation();
  return useCallback(
    (screen) => navigation.navigate('Tabs', { screen }, { pop: true }),
    [navigation],
  );
}
