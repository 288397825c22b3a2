// Every colour, once. Each name is also a class: `bg-card`, `text-quiet`, `border-divider`.
const light = {
  page: '#FAFAF8',
  card: '#FFFFFF',
  raised: '#F0F2F5',
  divider: '#E8E6E1',
  outline: '#D6D4CE',
  main: '#1F2421',
  second: '#4A5568',
  quiet: '#5F6C80',
  action: '#4A7860',
  'on-action': '#FFFFFF',
  'sage-wash': '#E8F2ED',
  sage: '#3D6B54',
  'caution-wash': '#FDF4EB',
  caution: '#8A5420',
  'error-wash': '#FBEAE6',
  error: '#B04632',
  decoration: '#5B8A72',
  bubble: '#E5E8E3',
  'own-bubble': '#4A7860',
  'on-own-bubble': '#FFFFFF',
  'mood-1': '#F2D4D4',
  'mood-2': '#E8D5C4',
  'mood-3': '#D4E0D9',
  'mood-4': '#C5DDD3',
  'mood-5': '#A8D4C2',
  'on-mood': '#2F3B35',
  scrim: '#14181673',
  night: '#1C2140',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#141816',
  card: '#1E2320',
  raised: '#2A302C',
  divider: '#2A302C',
  outline: '#3E4742',
  main: '#F5F5F3',
  second: '#C4C7C5',
  quiet: '#9CA19E',
  action: '#7BA393',
  'on-action': '#141816',
  'sage-wash': '#1A2C24',
  sage: '#A8D4C2',
  'caution-wash': '#2C2418',
  caution: '#E8B480',
  'error-wash': '#3D2420',
  error: '#E8A090',
  decoration: '#7BA393',
  bubble: '#2A302C',
  'own-bubble': '#2D5040',
  'on-own-bubble': '#E8F2ED',
  'mood-1': '#E8B4B4',
  'mood-2': '#D4C4A8',
  'mood-3': '#B8D4C4',
  'mood-4': '#A8D4C2',
  'mood-5': '#8AC4AE',
  'on-mood': '#1F2421',
  scrim: '#000000A6',
  night: '#1C2140',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(31, 36, 33, 0.05)' },
  floating: { boxShadow: '0 4px 12px rgba(31, 36, 33, 0.12)' },
};

export const PAGE_MARGIN = 24;
