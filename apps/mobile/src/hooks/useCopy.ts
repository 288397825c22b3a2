import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';

import { tapHaptic } from '@/lib/haptics';

const SHOWN_FOR_MS = 2000;
/** Keeps it off the person's other Apple devices, and out of Android's preview. */
const PRIVATELY = { ios: { localOnly: true }, android: { isSensitive: true } };

/** Copies `text` to the clipboard. `isCopied` is true for a moment afterwards. */
export function useCopy(text: string) {
  const [copied, setCopied] = useState<string>();
  useEffect(() => {
    if (copied === undefined) return undefined;
    const timer = setTimeout(setCopied, SHOWN_FOR_MS, undefined);
    return () => clearTimeout(timer);
  }, [copied]);

  async function copy() {
    if (!(await setStringAsync(text, PRIVATELY))) return;
    tapHaptic();
    setCopied(text);
  }
  return { isCopied: copied === text, copy };
}
