import { createContext, use } from 'react';

import { PALETTES, type Palette, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

/** For props that take a colour rather than a class. */
export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}
