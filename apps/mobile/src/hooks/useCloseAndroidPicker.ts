import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useLockStatus } from './useLockStatus';

/** Closes Android's dialog when the app locks or the caller unmounts. It would stay above the lock. */
export function useCloseAndroidPicker(mode: 'date' | 'time'): void {
  const isLocked = useLockStatus() === 'locked';
  useEffect(() => {
    if (Platform.OS !== 'android' || isLocked) return undefined;
    // This rejects if the window has already gone, and the dialog with it.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [mode, isLocked]);
}
