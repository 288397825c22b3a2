import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
// Readable while the phone is locked, for background audio, and never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  /** The iOS keychain keeps a token after the app and its data have been removed. */
  outlivesTheApp: true,
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
