import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { Platform, type Role } from 'react-native';

import { useLockStatus } from '@/hooks/useLockStatus';
import { announce } from '@/lib/announce';

export const isSpokenRole = (role?: Role) => role === 'alert' || role === 'status';

/**
 * A browser reads out alerts, statuses and live regions by itself. A phone has to be told to, which
 * this does for the screen in front.
 */
export function Spoken({ text, onlyChanges }: { text: string; onlyChanges?: boolean }) {
  const navigation = use(NavigationContext);
  const isCovered = useLockStatus() !== 'open';
  const last = useRef(onlyChanges ? text : '');
  useEffect(() => {
    const hasChanged = text !== '' && text !== last.current;
    last.current = text;
    if (isCovered) return;
    if (hasChanged && Platform.OS !== 'web' && navigation?.isFocused() !== false) announce(text);
  }, [navigation, isCovered, text]);
  return null;
}
