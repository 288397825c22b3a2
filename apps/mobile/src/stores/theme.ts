import { create } from 'zustand';

import { THEME_CHOICES, type ThemeChoice } from '@/constants/theme';
import { preferences } from '@/lib/preferences/storage';
import { applySystemTheme } from '@/lib/preferences/system-theme';

const KEY = 'theme';
const saved = preferences.getItem(KEY);

/** It belongs to the device, and so outlasts signing out. */
export const useThemeChoice = create<ThemeChoice>(
  () => THEME_CHOICES.find((choice) => choice === saved) ?? 'system',
);
applySystemTheme(useThemeChoice.getState());

export function chooseTheme(theme: ThemeChoice): void {
  applySystemTheme(theme);
  useThemeChoice.setState(theme, true);
  preferences.setItem(KEY, theme);
}
