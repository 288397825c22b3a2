import { clsx } from 'clsx';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { LockStatusContext } from '@/hooks/useLockStatus';
import { discardOfferedFiles } from '@/lib/export/export-file';
import { hideInAppSwitcher } from '@/lib/lock/app-switcher';
import { LockScreen } from '@/screens/lock/LockScreen';
import { useAppLock } from '@/stores/app-lock';

import { holdLinks } from './held-link';

/**
 * Shows the lock's screen in place of `children`. They first mount when the lock opens, and after
 * that are only hidden, so that locking costs nobody their place or what they were typing.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const status = useAppLock((state) => state.status);
  const hasLock = useAppLock((state) => state.lock !== undefined);
  const isLocked = status === 'locked';
  const [hasOpened, setOpened] = useState(false);
  if (status === 'open' && !hasOpened) setOpened(true);

  useEffect(holdLinks, []);
  useEffect(() => (hasLock ? hideInAppSwitcher() : undefined), [hasLock]);
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    // The share sheet stays above the lock there, and could still hand over an export.
    if (Platform.OS === 'ios') void discardOfferedFiles();
  }, [isLocked]);

  return (
    <View className="flex-1">
      <View
        aria-hidden={isLocked}
        // Otherwise a phone would add this view only when it hides, and rebuild all that it holds.
        collapsable={false}
        className={clsx('flex-1', isLocked && 'web:invisible')}
        style={{ opacity: status === 'open' ? 1 : 0, pointerEvents: isLocked ? 'none' : 'auto' }}
      >
        <LockStatusContext value={status}>{hasOpened && children}</LockStatusContext>
      </View>
      {isLocked && (
        <View className="absolute inset-0">
          <LockScreen />
        </View>
      )}
    </View>
  );
}
