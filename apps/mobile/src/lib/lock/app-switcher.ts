import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const STRONGEST_BLUR = 1;

let calls = 0;

/** Hides the app in the app switcher, and returns how to stop. Android then allows no screenshots. */
export function hideInAppSwitcher(): () => void {
  if (Platform.OS === 'ios') {
    void enableAppSwitcherProtectionAsync(STRONGEST_BLUR);
    return () => void disableAppSwitcherProtectionAsync();
  }
  // A key that is in use is ignored, and Android may open a new window before the old one has gone.
  const key = `app-lock-${++calls}`;
  void preventScreenCaptureAsync(key);
  // This rejects if the window has already gone, and its flag with it.
  return () => void allowScreenCaptureAsync(key).catch(() => undefined);
}
