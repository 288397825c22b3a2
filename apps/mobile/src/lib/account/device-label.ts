import { Platform } from 'react-native';

/** What the list of signed-in devices calls this one. The server labels a browser by itself. */
export function deviceLabel(): string | undefined {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  if (Platform.OS === 'android')
    return `Android ${Platform.constants.Model ?? 'phone'}`.slice(0, 40);
  return undefined;
}
