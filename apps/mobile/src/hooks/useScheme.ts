import { useColorScheme } from 'react-native';

import type { Scheme } from '@/constants/theme';
import { useThemeChoice } from '@/stores/theme';

/** The theme chosen in Settings, or else the system's. */
export function useScheme(): Scheme {
  const choice = useThemeChoice();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return choice === 'system' ? system : choice;
}
