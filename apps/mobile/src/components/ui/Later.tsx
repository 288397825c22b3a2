import { useDeferredValue, type ReactNode } from 'react';

/** False for a screen's first frame. What waits for it is drawn next, and yields to touches. */
export const useIsLater = () => useDeferredValue(true, false);

/** For what starts out of view. */
export function Later({ children }: { children: ReactNode }) {
  return useIsLater() ? children : null;
}
