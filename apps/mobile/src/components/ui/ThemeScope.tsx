import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTES, type Scheme } from '@/constants/theme';
import { SchemeContext } from '@/hooks/usePalette';

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Fills its parent, and gives every colour class inside it the values of one scheme. */
export function ThemeScope({ scheme, children }: { scheme: Scheme; children: ReactNode }) {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
