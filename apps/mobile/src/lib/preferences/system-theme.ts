import { Appearance } from 'react-native';

import type { ThemeChoice } from '@/constants/theme';

/** Makes what the system draws, such as the keyboard and pickers, follow the app's theme. */
export function applySystemTheme(theme: ThemeChoice): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
}
