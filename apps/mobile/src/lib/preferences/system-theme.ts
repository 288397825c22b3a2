import { Appearance, AppState } from 'react-native';

import type { ThemeChoice } from '@/constants/theme';

let applied: ThemeChoice = 'system';

/** Makes what the system draws, such as the keyboard and pickers, follow the app's theme. */
export function applySystemTheme(theme: ThemeChoice): void {
  applied = theme;
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
}

// expo-system-ui goes back to the phone's theme whenever Android rebuilds the app's window.
AppState.addEventListener('change', (state) => {
  if (state === 'active' && applied !== 'system') applySystemTheme(applied);
});
