import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/constants/theme';

import { KeyboardAwareScrollView, type KeyboardAwareScrollViewProps } from './keyboard';

/** The ground of every screen: a column, clear of the status bar. */
export function Page({ children }: { children: ReactNode }) {
  return (
    <View
      className="w-full max-w-column flex-1 self-center bg-page"
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      {children}
    </View>
  );
}

/** A scrolling column inside the page margin, which keeps the focused field above the keyboard. */
export function PageScroll({
  bottomInset = 0,
  ...props
}: KeyboardAwareScrollViewProps & { bottomInset?: number }) {
  return (
    <KeyboardAwareScrollView
      // Leaves room for the field's hint, and for a button or footer under that.
      bottomOffset={112}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      style={{ flex: 1 }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 16,
        paddingHorizontal: PAGE_MARGIN,
        paddingBottom: PAGE_MARGIN + bottomInset,
      }}
      {...props}
    />
  );
}

/** Holds a screen's main action in view, under its scrolling content. */
export function PageFooter({
  bottomInset = 0,
  children,
}: {
  bottomInset?: number;
  children: ReactNode;
}) {
  return (
    <View
      className="gap-2 border-t border-divider bg-card px-6 pt-3"
      style={{ paddingBottom: bottomInset + 12 }}
    >
      {children}
    </View>
  );
}
