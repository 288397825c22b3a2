import { useIsFocused } from '@react-navigation/native';
import type { Connection } from '@therapist-finder/contract';
import { useEffect } from 'react';

import { chat } from '@/stores/chat';

import { useForeground } from './useConditions';

/** Whether the person can see this screen now. */
export function useOnScreen(): boolean {
  const focused = useIsFocused();
  const foreground = useForeground();
  return focused && foreground;
}

/** Tells the server that this request, or its answer, has been seen, once it really has. */
export function useMarkSeen(connection: Connection | undefined, inView = true): void {
  const seen = useOnScreen() && inView;
  useEffect(() => {
    if (seen && connection) chat().markSeen(connection);
  }, [seen, connection]);
}
