import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';

import { PALETTES } from './src/constants/theme';

// Text is sized in rem, so it follows the reader's setting. Space is in px, so it leaves text room.
const text = (size: number, line: number, letterSpacing = '0px') =>
  [`${size / 16}rem`, { lineHeight: `${line / 16}rem`, letterSpacing }] as const;
const spacing = Object.fromEntries(
  Object.keys(defaultTheme.spacing).map((step) => [step, `${step === 'px' ? 1 : +step * 4}px`]),
);

export default {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  // Words in the source that Tailwind would take for classes, and that differ on a phone.
  blocklist: ['tabular-nums', 'transform', 'visible'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it ships no module types
  presets: [require('nativewind/preset')],
  // Otherwise a browser sets 50 variables on every element, for classes that the app doesn't use.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    spacing,
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    borderRadius: {
      none: '0',
      xs: '4px',
      sm: '8px',
      md: '12px',
      lg: '16px',
      xl: '24px',
      full: '9999px',
    },
    fontSize: {
      display: [...text(32, 40, '-0.8px')],
      title: [...text(24, 30, '-0.4px')],
      heading: [...text(18, 24, '-0.2px')],
      body: [...text(16, 24)],
      caption: [...text(14, 20)],
      small: [...text(12, 16)],
    },
    extend: { letterSpacing: { wide: '0.3px' }, maxWidth: { column: '560px' } },
  },
} satisfies Config;
