import {
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactNode } from 'react';

import type { StackParams } from '@/constants/routes';
import { APP_NAME } from '@/constants/wording';
import { SchemeContext, usePalette } from '@/hooks/usePalette';

export const Stack = createNativeStackNavigator<StackParams>();

// The browser's history records the title, so it never says which screen was open.
const DOCUMENT_TITLE = { formatter: () => APP_NAME };

const font = (fontWeight: Theme['fonts']['regular']['fontWeight']) => ({
  fontFamily: 'System',
  fontWeight,
});

export function Container({
  links,
  initialState,
  children,
}: {
  links: LinkingOptions<StackParams>;
  initialState?: InitialState;
  children: ReactNode;
}) {
  const palette = usePalette();
  const theme = {
    // The navigator's own text would otherwise take another font than ours in a browser.
    fonts: { regular: font('400'), medium: font('500'), bold: font('600'), heavy: font('700') },
    dark: use(SchemeContext) === 'dark',
    colors: {
      primary: palette.action,
      background: palette.page,
      card: palette.card,
      text: palette.main,
      border: palette.divider,
      notification: palette.action,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      linking={links}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
    >
      {children}
    </NavigationContainer>
  );
}
