import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

/** What this phone calls its biometrics, or null if none are set up. */
export async function findBiometrics(): Promise<string | null> {
  if (!(await isEnrolledAsync())) return null;
  if (Platform.OS === 'android') return 'fingerprint or face';
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'Face ID' : 'Touch ID';
}

export async function passesBiometrics(): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage: 'Unlock',
    cancelLabel: 'Use PIN',
    // Whoever shares the phone knows its passcode.
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
  return success;
}
