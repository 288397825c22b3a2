import type { ThemeChoice } from '@/constants/theme';

/** The page's own styles read this. public/theme.js sets it too, before the first paint. */
export function applySystemTheme(theme: ThemeChoice): void {
  document.documentElement.dataset.theme = theme;
}
