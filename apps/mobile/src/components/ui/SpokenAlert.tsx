import { useEffect } from 'react';
import { Platform } from 'react-native';

import { announce } from '@/lib/announce';

/** A browser reads out whatever appears with the role `alert`. A phone has to be told to. */
export function SpokenAlert({ text }: { text: string }) {
  useEffect(() => {
    if (Platform.OS !== 'web') announce(text);
  }, [text]);
  return null;
}
